import {
  type BackendClient,
  createUniqueEmail,
} from '../dev/backend/BackendClient';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  approveInviteRequest,
  declineInviteRequest,
  openInviteRequest,
  sendInviteRequest,
} from './support/inviteSteps';
import { enterSignInCode, requestSignInCode } from './support/signInSteps';

async function createExhibitor(api: BackendClient) {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  return exhibitor!;
}

test('the e-mail "bad@" shows a format error and sends nothing', async ({
  api,
  device,
  page,
}) => {
  await api.createFair();
  await device.launch();
  await openInviteRequest(page);
  const postedUrls: string[] = [];
  page.on(
    'request',
    request => request.method() === 'POST' && postedUrls.push(request.url()),
  );

  await sendInviteRequest(page, 'bad@');

  await expect(page.getByRole('alert')).toContainText(
    'Enter a valid e-mail address',
  );
  expect(postedUrls).toEqual([]);
});

test('an approved invite code at sign-in leads straight to the recruiter tabs', async ({
  api,
  device,
  page,
}) => {
  const exhibitor = await createExhibitor(api);
  const email = createUniqueEmail();
  await device.launch();
  await openInviteRequest(page);
  await sendInviteRequest(page, email);
  await expect(
    page.getByRole('heading', { name: 'Request received' }),
  ).toBeVisible();
  const inviteCode = await approveInviteRequest(api, email, exhibitor.id);
  await page.getByRole('button', { name: 'Back' }).click();

  await enterSignInCode(
    page,
    await requestSignInCode(page, api, email, inviteCode),
  );

  await expect(page.getByRole('tab')).toContainText([
    'Assessments',
    'Export',
    'Floor Plan',
    'Tips',
    'Me',
  ]);
});

test('shows the decision on a request after a restart', async ({
  api,
  device,
  page,
}) => {
  await api.createFair();
  const email = createUniqueEmail();
  await device.launch();
  await openInviteRequest(page);
  await sendInviteRequest(page, email);
  await expect(page.getByText('Pending')).toBeVisible();
  await declineInviteRequest(api, email);

  await device.restart();
  await openInviteRequest(page);

  await expect(
    page.getByRole('heading', { name: 'Request declined' }),
  ).toBeVisible();
});

test('sends the typed request on retry after "Needs connection"', async ({
  api,
  device,
  page,
}) => {
  await api.createFair();
  const email = createUniqueEmail();
  await device.launch();
  await openInviteRequest(page);
  await expect(page.getByRole('radio')).toBeChecked();
  await device.setOffline(true);
  await sendInviteRequest(page, email);
  await expect(page.getByText('Needs connection')).toBeVisible();

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(email)).toBeVisible();
});

test('lets a mistyped invite code be corrected without a new sign-in code', async ({
  api,
  device,
  page,
}) => {
  const inviteCode = await api.createInviteCode(await createExhibitor(api));
  await device.launch();
  await enterSignInCode(
    page,
    await requestSignInCode(page, api, createUniqueEmail(), 'AAAA-BBBB-CCCC'),
  );
  await expect(page.getByRole('alert')).toContainText(/invite code/i);

  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Assessments' })).toBeVisible();
});

test('accepts an invite code in Role Choice, in lower case and with spaces', async ({
  api,
  device,
  page,
}) => {
  const inviteCode = await api.createInviteCode(await createExhibitor(api));
  await device.signIn({ email: createUniqueEmail() });

  await page.getByRole('button', { name: /^Recruiter/ }).click();
  await page
    .getByRole('textbox', { name: 'Invite code' })
    .fill(inviteCode.toLowerCase().replaceAll('-', ' '));
  await page.getByRole('button', { name: 'Use invite code' }).click();

  await expect(page.getByRole('tab', { name: 'Assessments' })).toBeVisible();
});

test('takes a seeker who confirms the role change to the invited fair', async ({
  api,
  device,
  page,
}) => {
  const inviteCode = await api.createInviteCode(await createExhibitor(api));
  await device.signIn(await api.createSeeker(), await api.createFair());
  await device.openTab('Me');
  await page.getByRole('button', { name: /Enter an invite code/ }).click();

  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Use invite code' }).click();
  await page.getByRole('button', { name: 'Accept invite' }).click();

  await expect(
    page.getByRole('tab', { name: 'Assessments', selected: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'New assessment' }).first(),
  ).toBeVisible();
});

test('an invited address reaches its booth with no invite code', async ({
  api,
  device,
  page,
}) => {
  const email = createUniqueEmail();
  await api.createInviteCode(await createExhibitor(api), { email });

  await device.signIn({ email });

  await expect(page.getByRole('tab', { name: 'Assessments' })).toBeVisible();
});

test("a code on Login opens its own fair, not the recruiter's earliest", async ({
  api,
  device,
  page,
}) => {
  const { email } = await api.createRecruiter(await createExhibitor(api));
  const laterFair = await api.createFair({ name: 'Later Fair' });
  const [exhibitor] = await api.importExhibitors(laterFair.id, [
    { name: 'Lakeview' },
  ]);
  const inviteCode = await api.createInviteCode(exhibitor!);
  await device.launch();

  await enterSignInCode(
    page,
    await requestSignInCode(page, api, email, inviteCode),
  );

  await expect(page.getByText('Later Fair').first()).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Assessments' })).toBeVisible();
});

test('a seeker who declines a code on Login signs in as a seeker', async ({
  api,
  device,
  page,
}) => {
  const inviteCode = await api.createInviteCode(await createExhibitor(api));
  const { email } = await api.createSeeker();
  await device.launch();
  await enterSignInCode(
    page,
    await requestSignInCode(page, api, email, inviteCode),
  );

  await pressButton(page, 'Not now');
  await pressButton(page, 'Sign in without an invite');

  await expect(page.getByText('Choose your fair')).toBeVisible();
});

test('a Contact Us message outlives the unpublishing of the fair', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Me');
  await page.getByRole('button', { name: /Contact Us/ }).click();
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await messageField.fill('Where do I park?');

  await api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: { path: { fair_id: fair.id } },
    body: { published: false },
  });
  await page.getByRole('button', { name: 'My account' }).click();
  await page.getByRole('button', { name: /Contact Us/ }).click();

  await expect(messageField).toHaveValue('Where do I park?');
});
