import {
  assessAsColleagues,
  createBooth,
  createCandidate,
  createEndedBooth,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  showQrCode,
  startWalkUp,
  syncOnServer,
} from '../support/assessments';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';

test("a team's candidates", async ({ api, device, page, captureScreen }) => {
  const booth = await createBooth(api);
  const seeker = await createCandidate(api);
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Tom Weiss',
  });
  await syncOnServer(api, { ...booth, recruiter: colleague }, [
    { walkUpName: 'Sam Okafor', followUp: 'maybe' },
    { walkUpName: 'Mei Larsen', overall: 5, followUp: 'interview' },
    { walkUpName: 'Taylor Brooks', createdAt: '2020-03-04T18:00:00Z' },
    { walkUpName: 'Amira Haddad', overall: 3 },
  ]);
  await assessAsColleagues(api, booth, seeker);
  await device.signIn(booth.recruiter, booth.fair);
  await expect(page.getByText('Your team has met 5 candidates.')).toBeVisible();
  await captureScreen('assessments-only-team');

  await enterCode(page, getProfileCode(seeker));
  await expect(page.getByText('Met by Priya Nair')).toBeVisible();
  await captureScreen('assessment-editor-colleagues');

  await rateAndSave(page);
  await enterCode(page, getProfileCode(seeker));
  await expect(page.getByText(/You already met/)).toBeVisible();
  await captureScreen('assessment-editor-reopened');

  await pressButton(page, 'Back');
  await selectOption(page, 'Whole team');
  await captureScreen('assessments-team');

  await page.getByRole('button', { name: /Sort and filter/ }).click();
  await expect(page.getByText('Certification area')).toBeVisible();
  await captureScreen('assessments-filter');

  await pressButton(page, 'Show 5 candidates');
  await pressButton(page, 'Search');
  await page.getByLabel('Search assessments').fill('track');
  await expect(getAssessmentRows(page)).toHaveCount(1);
  await captureScreen('assessments-search');

  await getAssessmentRows(page).click();
  await expect(page.getByText('Average')).toBeVisible();
  await captureScreen('candidate');

  await page.getByText('Thin on assessment data.').scrollIntoViewIfNeeded();
  await captureScreen('candidate-ratings');

  await pressButton(page, 'Back');
  await device.openTab('Export');
  await expect(page.getByText(/Leaves out/)).toBeVisible();
  await captureScreen('export-mine');

  await device.openTab('Assessments');
  await startWalkUp(page, 'Luis Ortega');
  await pressButton(page, 'Back');
  await device.openTab('Export');
  await selectOption(page, 'Candidates · Excel');
  await captureScreen('export-candidates');

  await device.openTab('Me');
  await pressButton(page, 'Delete account');
  await expect(page.getByText(/which will be lost/)).toBeVisible();
  await captureScreen('delete-account-recruiter');
});

test('scanner', async ({ api, device, page, captureScreen }) => {
  const booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
  await pressButton(page, 'New assessment');
  await expect(
    page.getByText('Point at the candidate’s QR code'),
  ).toBeVisible();
  await captureScreen('scanner');

  await page.getByRole('checkbox', { name: 'Flashlight' }).click();
  await showQrCode(device, 'https://example.org');
  await expect(page.getByText('That is not a profile code')).toBeVisible();
  await captureScreen('scanner-other-code');

  for (const [access, title] of [
    ['undetermined', 'Scan profile codes'],
    ['denied', 'Camera access is off.'],
    ['missing', 'No camera found.'],
  ] as const) {
    await pressButton(page, 'Back');
    await device.setCameraAccess(access);
    await pressButton(page, 'New assessment');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(`scanner-${access}`);
  }
});

test('an ended fair', async ({ api, device, page, captureScreen }) => {
  const { endedBooth } = await createEndedBooth(api);
  await syncOnServer(api, endedBooth, [{ walkUpName: 'Sam Okafor' }]);
  await device.signIn(endedBooth.recruiter, endedBooth.fair);
  await pressButton(page, 'New assessment');
  await expect(page.getByText('Your fair has ended.')).toBeVisible();
  await captureScreen('new-assessment-fair-ended');

  await pressButton(page, 'Stay at this fair');
  await api.admin.DELETE('/admin/exhibitors/{exhibitor_id}', {
    params: { path: { exhibitor_id: endedBooth.exhibitor.id } },
  });
  await page.getByRole('textbox', { name: 'Profile code' }).fill('K7MQ4X');
  await expect(
    page.getByText('Codes no longer work at this fair'),
  ).toBeVisible();
  await captureScreen('new-assessment-access-ended');

  await pressButton(page, 'Back');
  await getAssessmentRows(page).click();
  await pressButton(page, 'Move to another fair');
  await captureScreen('assessment-move');
});
