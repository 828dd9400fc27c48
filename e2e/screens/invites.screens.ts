import { createUniqueEmail } from '../../dev/backend/BackendClient';
import { expect, test } from '../support/fixtures';
import {
  approveInviteRequest,
  declineInviteRequest,
  fillInviteRequest,
  openInviteRequest,
  sendInviteRequest,
} from '../support/inviteSteps';

test('Skip The Line with no fair', async ({ device, page, captureScreen }) => {
  await device.launch();
  await openInviteRequest(page);
  await expect(page.getByText('No fair takes requests')).toBeVisible();
  await captureScreen('invite-request-empty');
});

test('Skip The Line', async ({ api, device, page, captureScreen }) => {
  const fair = await api.createFair({ name: 'Spring Educator Fair' });
  await api.createFair({ name: 'Rural Schools Hiring Day' });
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  const email = createUniqueEmail('dana');
  const sendButton = page.getByRole('button', { name: 'Send request' });
  await device.launch();
  await openInviteRequest(page);
  await expect(sendButton).toBeVisible();
  await captureScreen('invite-request');

  await fillInviteRequest(page, 'bad@');
  await sendButton.click();
  await expect(page.getByText('Choose a fair.')).toBeVisible();
  await captureScreen('invite-request-invalid');

  await fillInviteRequest(page, email);
  await page.getByRole('radio', { name: fair.name }).click();
  await sendButton.click();
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen('invite-request-pending');

  await approveInviteRequest(api, email, exhibitor!.id);
  await page.getByRole('button', { name: 'Check status' }).click();
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
  await captureScreen('invite-request-approved');
});

test('Skip The Line offline and declined', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  await api.createFair({ name: 'Spring Educator Fair' });
  const email = createUniqueEmail('dana');
  await device.launch();
  await openInviteRequest(page);
  await expect(page.getByRole('radio')).toBeChecked();
  await device.setOffline(true);
  await sendInviteRequest(page, email);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('invite-request-offline');

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Pending')).toBeVisible();
  await declineInviteRequest(api, email);
  await page.getByRole('button', { name: 'Check status' }).click();
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await captureScreen('invite-request-declined');
});

test('Invite Code', async ({ api, device, page, captureScreen }) => {
  const fair = await api.createFair({
    name: 'Spring Educator Fair',
    published: false,
  });
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge Independent School District' },
  ]);
  const seeker = await api.createSeeker();
  await api.createInviteCode(exhibitor!, { email: seeker.email });
  await device.signIn(seeker);
  await page.getByRole('button', { name: 'My account' }).click();
  await page.getByRole('button', { name: /Enter an invite code/ }).click();
  await expect(page.getByText('You’re invited')).toBeVisible();
  await captureScreen('invite-code');

  await page
    .getByRole('textbox', { name: 'Invite code' })
    .fill('AAAA-BBBB-CCCC');
  await page.getByRole('button', { name: 'Use invite code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('invite-code-error');

  await page.getByRole('button', { name: 'Join this booth' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('invite-code-confirmation');

  await page.getByRole('button', { name: 'Accept invite' }).click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'isn’t open yet' }),
  ).toBeVisible();
  await captureScreen('invite-code-unpublished');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Switch to job seeker/ }).click();
  await page.getByRole('button', { name: 'Become a job seeker' }).click();
  await expect(page.getByText(/You can switch to job seeker/)).toBeVisible();
  await captureScreen('become-seeker-refused');
});
