import { createCandidate } from './support/assessments';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  getNoteInput,
  openExhibitorDetail,
  openFromMe,
  startSeeker,
} from './support/seekerSteps';

test('shows the profile code after a name is entered offline', async ({
  api,
  device,
  page,
}) => {
  const seeker = await api.createSeeker({ displayName: '' });
  await device.signIn(seeker, await api.createFair());
  await device.openTab('Me');
  await device.setOffline(true);

  await page.getByRole('textbox', { name: 'Full name' }).fill('José Nguyễn');
  await page.getByRole('button', { name: 'Show my code' }).click();

  await expect(page.getByText(seeker.user.profile!.profileCode)).toBeVisible();
});

test('saves the profile to the server', async ({ api, device, page }) => {
  const { seeker } = await startSeeker(api, device);
  await openFromMe(device, 'Edit profile');

  await page.getByRole('textbox', { name: 'Certification area' }).fill('Math');
  await page.getByRole('checkbox', { name: 'Middle' }).click();
  await page
    .getByRole('textbox', { name: 'Résumé link' })
    .fill('example.org/cv');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Math · Middle')).toBeVisible();
  const client = api.createUserClient(seeker.token);
  await expect
    .poll(async () => (await client.GET('/me')).data?.profile)
    .toMatchObject({
      certArea: 'Math',
      gradePrefs: ['Middle'],
      resumeUrl: 'https://example.org/cv',
    });
});

test('asks before discarding profile edits', async ({ api, device, page }) => {
  await startSeeker(api, device);
  await openFromMe(device, 'Edit profile');
  const nameInput = page.getByRole('textbox', { name: 'Full name' });
  await nameInput.fill('Maya R. Ortiz');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(nameInput).toHaveValue('Maya R. Ortiz');
});

test('sends feedback from Login after a retry', async ({
  api,
  device,
  page,
}) => {
  await device.launch();
  await page.getByRole('button', { name: 'Contact Us' }).click();
  await device.setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('No code arrives.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Message sent')).toBeVisible();
  const { data: feedback } = await api.admin.GET('/admin/feedback');
  expect(feedback).toContainEqual(
    expect.objectContaining({ message: 'No code arrives.' }),
  );
});

test('keeps an unsent note through sign-out', async ({ api, device, page }) => {
  const { seeker } = await startSeeker(api, device);
  await openExhibitorDetail(page);
  await device.setOffline(true);
  await getNoteInput(page).fill('Not sent yet');
  await pressButton(page, 'Back');
  await openFromMe(device, 'Sign out');
  await expect(page.getByText('1 unsent change')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(
    page.getByRole('button', { name: 'Send my code' }),
  ).toBeVisible();

  await device.setOffline(false);
  await device.signIn(seeker);

  const client = api.createUserClient(seeker.token);
  await expect
    .poll(async () => (await client.GET('/notes')).data?.items)
    .toMatchObject([{ text: 'Not sent yet' }]);
});

test('signs the other phone out when the account is deleted', async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const { fair, seeker } = await startSeeker(api, device);
  const secondDevice = await createDevice();
  await secondDevice.signIn(seeker, fair);

  await openFromMe(device, 'Delete account');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(
    page.getByRole('button', { name: 'Send my code' }),
  ).toBeVisible();
  await secondDevice.restart();
  await expect(
    secondDevice.page.getByRole('button', { name: 'Send my code' }),
  ).toBeVisible();
});

test('opens the résumé from the profile card', async ({
  api,
  device,
  page,
}) => {
  const seeker = await createCandidate(api);
  await device.signIn(seeker, await api.createFair());
  await device.openTab('Me');

  await page.getByRole('button', { name: 'My résumé' }).click();

  await expect
    .poll(() => device.getOpenedUrls())
    .toEqual([seeker.user.profile!.resumeUrl]);
});
