import {
  type BackendClient,
  createUniqueEmail,
} from '../../dev/backend/BackendClient';
import { expect, test } from './support/fixtures';
import {
  chooseRecruiterList,
  getRecruiterRow,
  sendInvites,
} from './support/recruiterSteps';

const ALDER = 'Alder Valley School District';
const BIRCH = 'Birch Hollow Academy of Arts and Sciences';

async function createFair(api: BackendClient) {
  const fair = await api.createFair();
  const [alder] = await api.importExhibitors(fair.id, [
    { name: ALDER },
    { name: BIRCH },
  ]);
  return { fair, alder: alder! };
}

async function requestInvite(
  api: BackendClient,
  fairId: string,
  name: string,
  organization: string,
) {
  const email = `${name.split(' ')[0]!.toLowerCase()}@example.org`;
  await api.admin.POST('/invite-requests', {
    body: { fairId, name, email, organization },
  });
}

test('invites a list after an unknown exhibitor is settled', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair((await createFair(api)).fair, 'recruiters');
  await expect(page.getByText('No recruiters yet')).toBeVisible();
  await captureScreen('recruiters-empty');
  await chooseRecruiterList(
    page,
    [
      'Employer,Registrant Name,Registrant Email,Status',
      `${ALDER},Dana Whitfield,dana@example.org,Approved`,
      'Birch Hollow,Sam Lee,sam@example.org,Approved',
      `${ALDER},Ana Peña,ana@example,Approved`,
      'Cedar Ridge Schools,Kim Novak,kim@example.org,Canceled',
    ].join('\n'),
  );
  await expect(page.getByText(`Suggested: ${BIRCH}`)).toBeVisible();
  await captureScreen('recruiter-import-preview');

  await page.getByRole('button', { name: 'Use 1 suggestion' }).click();
  await expect(page.getByText('2 invites. Nothing is sent yet.')).toBeVisible();
  await sendInvites(page);

  await expect(getRecruiterRow(page, 'Sam Lee')).toContainText(
    `${BIRCH}Invited`,
  );
});

test('sending a list again after a lost response invites once', async ({
  api,
  office,
  page,
}) => {
  const email = createUniqueEmail();
  await office.openFair((await createFair(api)).fair, 'recruiters');
  await chooseRecruiterList(page, `Email,District\n${email},${ALDER}`);
  await expect(page.getByText('1 invite. Nothing is sent yet.')).toBeVisible();
  await office.dropWriteResponses('/admin/**');
  await page.getByRole('button', { name: 'Send invites' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await office.restoreNetwork();
  await page.getByRole('button', { name: 'Send invites' }).click();

  await expect(getRecruiterRow(page, email)).toContainText('Invited');
  expect(await api.inbox.listMessages(email)).toHaveLength(1);
});

test('corrects an address that bounced', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const { fair, alder } = await createFair(api);
  await api.createRecruiter(alder, { displayName: 'Dana Whitfield' });
  await api.createInviteCode(alder, {
    email: 'kim@example.org',
    displayName: 'Kim Novak',
  });
  await api.createInviteCode(alder, {
    email: 'bounce@example.org',
    displayName: 'Sam Lee',
  });
  await office.openFair(fair, 'recruiters');
  await expect(getRecruiterRow(page, 'Sam Lee')).toContainText(
    '550 No such user',
  );
  await captureScreen('recruiters');

  await page.getByRole('button', { name: 'Correct: Sam Lee' }).click();
  await page.getByLabel('E-mail').fill('sam@example');
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByText('Enter a valid e-mail address')).toBeVisible();
  await captureScreen('recruiter-invite-dialog');
  await page.getByLabel('E-mail').fill('sam@example.org');
  await page.getByRole('button', { name: 'Send invite' }).click();

  await expect(getRecruiterRow(page, 'sam@example.org')).toContainText(
    'Invited',
  );
  await expect(getRecruiterRow(page, 'bounce@example.org')).toContainText(
    'Revoked',
  );
});

test('finds a member and revokes their access', async ({
  api,
  office,
  page,
}) => {
  const { fair, alder } = await createFair(api);
  const member = await api.createRecruiter(alder, { displayName: 'Ana Peña' });
  await api.createInviteCode(alder, { displayName: 'Kim Novak' });
  await office.openFair(fair, 'recruiters');

  await page.getByRole('searchbox').fill('alder pena');
  await expect(getRecruiterRow(page, ALDER)).toHaveCount(1);
  await page.getByRole('button', { name: 'Revoke: Ana Peña' }).click();
  await page.getByRole('button', { name: 'Revoke access' }).click();

  await expect(getRecruiterRow(page, 'Ana Peña')).toContainText('Revoked');
  const { data: user } = await api.createUserClient(member.token).GET('/me');
  expect(user?.memberships).toEqual([]);
});

test('a double click approves one request, for the suggested exhibitor', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const { fair } = await createFair(api);
  await requestInvite(api, fair.id, 'Dana Whitfield', 'Alder Valley Schools');
  await requestInvite(api, fair.id, 'Sam Lee', 'Birch Hollow');
  await requestInvite(api, fair.id, 'Kim Novak', 'Granite Peak');
  await office.openFair(fair, 'recruiters');
  await expect(
    page.getByRole('combobox', { name: 'Exhibitor for Sam Lee' }),
  ).toHaveValue(BIRCH);
  await captureScreen('recruiter-requests');

  await page
    .getByRole('button', { name: 'Approve' })
    .first()
    .dblclick({ delay: 200 });

  await expect(getRecruiterRow(page, 'Dana Whitfield')).toContainText(
    `${ALDER}Invited`,
  );
  await expect(page.getByRole('group', { name: 'Sam Lee' })).toBeVisible();
});

test('declines a request', async ({ api, office, page }) => {
  const { fair } = await createFair(api);
  await requestInvite(api, fair.id, 'Kim Novak', 'Granite Peak');
  await office.openFair(fair, 'recruiters');

  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(
    page.getByText("Kim Novak's request is declined."),
  ).toBeVisible();
  await expect(page.getByText('Skip The Line requests')).toBeHidden();
});

test('offers a retry when the list does not load', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const { fair } = await createFair(api);
  await office.failCalls('/admin/fairs/*/recruiters');
  await office.openFair(fair, 'recruiters');
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen('recruiters-error');

  await office.restoreNetwork();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('No recruiters yet')).toBeVisible();
});
