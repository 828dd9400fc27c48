import {
  createBooth,
  getAssessmentRows,
  parseSharedCsv,
  rateAndSave,
  type RecruitingBooth,
  startWalkUp,
  syncOnServer,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';

let booth: RecruitingBooth;

test.beforeEach(async ({ api, device }) => {
  booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
});

function getNames([, ...records]: string[][]) {
  return records.map(([name]) => name);
}

test('exports a header and two rows of three assessments with one deleted', async ({
  device,
  page,
}) => {
  for (const name of ['José Nguyễn', 'Sam Okafor', '李明']) {
    await startWalkUp(page, name);
    await rateAndSave(page);
  }
  await getAssessmentRows(page, 'Sam Okafor').click();
  await pressButton(page, 'Delete assessment');

  await device.openTab('Export');
  await expect(page.getByText('2 assessments', { exact: true })).toBeVisible();
  await pressButton(page, 'Share CSV');

  const records = await parseSharedCsv(device);
  expect(records[0]).toEqual([
    'Seeker name',
    'Code',
    'Communication',
    'Content knowledge',
    'Professionalism',
    'Overall',
    'Follow-up',
    'Comment',
    'Time',
  ]);
  expect(getNames(records)).toEqual(['José Nguyễn', '李明']);
});

test('shows "Nothing to export." when no assessment is flagged', async ({
  device,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await device.openTab('Export');

  await selectOption(page, 'Flagged only');

  await expect(page.getByText('Nothing to export.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
});

test("syncs first, so a team export has a colleague's latest assessment", async ({
  api,
  device,
  page,
}) => {
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Priya Nair',
  });
  const colleagueBooth = { ...booth, recruiter: colleague };
  await syncOnServer(api, colleagueBooth, [{ walkUpName: 'Mei Larsen' }]);
  await device.openTab('Export');
  await selectOption(page, 'Whole team');
  await page.getByRole('switch', { name: /Add contact details/ }).click();
  await expect(page.getByText('1 assessment', { exact: true })).toBeVisible();
  await syncOnServer(api, colleagueBooth, [{ walkUpName: 'Amira Haddad' }]);

  await pressButton(page, 'Share CSV');

  const records = await parseSharedCsv(device);
  expect(getNames(records)).toEqual(['Mei Larsen', 'Amira Haddad']);
  expect(records.map(record => record.at(-1))).toEqual([
    'Recruiter',
    'Priya Nair',
    'Priya Nair',
  ]);
});

test('shows "Needs connection" offline and exports the rows on this phone', async ({
  device,
  page,
}) => {
  await device.setOffline(true);
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await device.openTab('Export');
  await expect(page.getByText('Needs connection')).toBeVisible();

  await pressButton(page, 'Share 1 saved row');

  expect(getNames(await parseSharedCsv(device))).toEqual(['Sam Okafor']);
});

test('shares the file on Retry after a failed sync', async ({
  device,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await expect(getAssessmentRows(page)).toHaveText(/Synced/);
  await device.openTab('Export');
  await device.failRequests('**/notifications*');
  await pressButton(page, 'Share CSV');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await device.restoreRequests();

  await pressButton(page, 'Retry');

  expect(getNames(await parseSharedCsv(device))).toEqual(['Sam Okafor']);
});

test('offers "Share CSV" again after a later sync succeeds', async ({
  device,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await device.openTab('Export');
  await device.setOffline(true);
  await pressButton(page, 'Retry');

  await device.setOffline(false);

  await expect(page.getByRole('button', { name: 'Share CSV' })).toBeVisible();
});

test('exports from Me after the fair is unpublished', async ({
  api,
  device,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await api.unpublishAllFairs();

  await pressButton(page, 'My account');
  await page.getByRole('button', { name: booth.fair.name }).click();
  await pressButton(page, 'Export');
  await pressButton(page, 'Share CSV');

  expect(getNames(await parseSharedCsv(device))).toEqual(['Sam Okafor']);
});
