import type { BackendClient } from '../../dev/backend/BackendClient';
import {
  buildCandidateLink,
  createBooth,
  createCandidate,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  type RecruitingBooth,
  startWalkUp,
  syncOnServer,
} from '../support/assessments';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Maximiliana Featherstonehaugh-Villanueva de la Santísima Trinidad Okonkwo-Abernathy';
const LONG_EXHIBITOR_NAME =
  'Consolidated Independent School District of the Upper Willamette and McKenzie River Valleys';

async function seedAssessments(api: BackendClient, booth: RecruitingBooth) {
  const seeker = await createCandidate(api);
  const items = [
    {
      seekerCode: getProfileCode(seeker),
      overall: 5,
      communication: 4,
      knowledge: 5,
      followUp: 'interview' as const,
      comment: 'Strong on small-group work. Coaches track.',
    },
    { walkUpName: 'Sam Okafor', overall: 4, followUp: 'maybe' as const },
    {
      walkUpName: 'Mei Larsen',
      seekerCode: 'ZZZZZZ',
      overall: 4,
      followUp: 'interview' as const,
    },
    { walkUpName: 'Taylor Brooks', overall: 3 },
    { walkUpName: 'Amira Haddad', overall: 4, followUp: 'maybe' as const },
  ];
  await syncOnServer(
    api,
    booth,
    items.map((item, index) => ({
      ...item,
      createdAt: new Date(Date.now() - index * 420_000).toISOString(),
    })),
  );
}

test('assessment list and export', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createBooth(api);
  await seedAssessments(api, booth);
  await device.signIn(booth.recruiter, booth.fair);
  await expect(getAssessmentRows(page, 'Jordan Rivera')).toBeVisible();
  await captureScreen('assessments');

  await pressButton(page, 'Search');
  await page.getByLabel('Search assessments').fill('zebra');
  await expect(page.getByText('No assessments match.')).toBeVisible();
  await captureScreen('assessments-no-match');
  await pressButton(page, 'Close search');

  await device.openTab('Export');
  await expect(page.getByText('5 assessments', { exact: true })).toBeVisible();
  await captureScreen('export');

  await device.setOffline(true);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('export-offline');

  await device.openTab('Assessments');
  await startWalkUp(page, 'Noor Rahman');
  await rateAndSave(page);
  await startWalkUp(page, 'Luis Ortega');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Unfinished/ })).toBeVisible();
  await captureScreen('assessments-offline');

  await getAssessmentRows(page, 'Noor Rahman').click();
  await pressButton(page, 'Delete assessment');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('assessments-undo');
});

test('new assessment and editor', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createBooth(api);
  const seeker = await createCandidate(api);
  await device.signIn(booth.recruiter, booth.fair);
  await expect(page.getByText('No assessments yet.')).toBeVisible();
  await captureScreen('assessments-empty');

  await device.openTab('Export');
  await expect(page.getByText('Nothing to export.')).toBeVisible();
  await captureScreen('export-empty');

  await device.openTab('Assessments');
  await enterCode(page, 'K7M');
  await captureScreen('new-assessment');

  await device.stallRequests('**/seekers/*');
  await page.getByRole('textbox', { name: 'Profile code' }).fill('ZZZZZZ');
  await expect(page.getByText('Looking up the code…')).toBeVisible();
  await captureScreen('new-assessment-loading');

  await device.restoreRequests();
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen('new-assessment-not-found');

  await pressButton(page, 'Continue as walk-up');
  await pressButton(page, 'Start assessment');
  await expect(page.getByText('Enter the candidate’s name.')).toBeVisible();
  await captureScreen('new-assessment-walk-up-error');

  await device.openDeepLink(buildCandidateLink(seeker, booth.fair));
  await expect(page.getByRole('button', { name: 'Résumé' })).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('assessment-editor-error');

  await selectOption(page, 'Overall 5 of 5');
  await selectOption(page, 'Interview');
  await captureScreen('assessment-editor');

  await selectOption(page, 'Communication 4 of 5');
  await page
    .getByRole('textbox', { name: 'Comment' })
    .fill('Strong on small-group work. Coaches track.');
  await captureScreen('assessment-editor-comment');

  await device.setOffline(true);
  await pressButton(page, 'Save and next');
  await page.getByRole('textbox', { name: 'Profile code' }).fill('K7MQ4X');
  await expect(
    page.getByRole('textbox', { name: 'Candidate’s name' }),
  ).toBeVisible();
  await captureScreen('new-assessment-offline');
});

test("long names and a colleague's assessments", async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createBooth(api, LONG_EXHIBITOR_NAME);
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Priyadarshini Venkataraman-Nair',
  });
  const otherFair = await api.createFair();
  await seedAssessments(api, { ...booth, recruiter: colleague });
  await syncOnServer(api, booth, [
    {
      walkUpName: LONG_NAME,
      walkUpContact: 'maximiliana.featherstonehaugh@students.example.edu',
      followUp: 'interview',
    },
  ]);
  await device.signIn(booth.recruiter, booth.fair);
  await selectOption(page, 'Whole team');
  await expect(getAssessmentRows(page, 'Jordan Rivera')).toBeVisible();
  await captureScreen('assessments-long-names');

  await getAssessmentRows(page, LONG_NAME).click();
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await captureScreen('candidate-long-names');

  await pressButton(page, 'Edit my assessment');
  await pressButton(page, 'Edit candidate details');
  await captureScreen('assessment-editor-long-names');

  await device.openDeepLink(
    buildCandidateLink(await createCandidate(api), otherFair),
  );
  await expect(page.getByText('This code is from another fair.')).toBeVisible();
  await captureScreen('new-assessment-other-fair');
});

test('revoked membership', async ({ api, device, page, captureScreen }) => {
  const booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
  await device.setOffline(true);
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await api.revokeMembership(booth.recruiter);
  await device.setOffline(false);
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await captureScreen('assessments-no-membership');

  await pressButton(page, 'Review');
  await expect(getAssessmentRows(page)).toHaveText(/Not synced/);
  await captureScreen('fair-assessments-revoked');

  await getAssessmentRows(page).click();
  await expect(page.getByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
  await captureScreen('assessment-editor-rejected');

  await pressButton(page, 'Back');
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Share CSV' })).toBeVisible();
  await captureScreen('fair-assessments-export');
});

test('first download', async ({ api, device, page, captureScreen }) => {
  const booth = await createBooth(api);
  await device.failRequests('**/assessments/sync');
  await device.signIn(booth.recruiter, booth.fair);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('assessments-error');

  await device.stallRequests('**/assessments/sync');
  await pressButton(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('assessments-loading');
});

test('QR link opened by a seeker', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair();
  const seeker = await createCandidate(api);
  await device.signIn(seeker, fair);
  await device.openDeepLink(buildCandidateLink(seeker, fair));
  await expect(page.getByText('This link is for recruiters.')).toBeVisible();
  await captureScreen('new-assessment-seeker');
});
