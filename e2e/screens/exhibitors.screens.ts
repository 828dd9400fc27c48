import {
  openExhibitor,
  searchExhibitors,
  starExhibitors,
} from '../support/exhibitors';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Confederated Tribes and Upper Columbia Intermediate Educational Service District No. 171';

test('exhibitors: list, filters and detail', async ({
  captureScreen,
  demo,
  device,
  page,
}) => {
  const exhibitor = demo.exhibitors.find(
    ({ subjects, incentives, boothId }) =>
      subjects.includes('Math') && incentives.length > 0 && boothId,
  );
  await device.signIn(demo.seeker, demo.fair);

  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await expect(page.getByText('No favorites yet.')).toBeVisible();
  await captureScreen('exhibitors-no-favorites');
  await page.getByRole('button', { name: 'Show all exhibitors' }).click();
  await starExhibitors(page, [
    demo.exhibitors[0].name,
    demo.exhibitors[2].name,
  ]);
  await captureScreen('exhibitors');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: /^District/ }).click();
  await captureScreen('exhibitors-filter-sheet');
  await page.getByRole('button', { name: /^Show \d+ exhibitors/ }).click();
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await captureScreen('exhibitors-sort-sheet');
  await page.getByRole('radio', { name: 'Starting salary' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('exhibitors-filtered');

  await searchExhibitors(page, 'underwater');
  await expect(page.getByText('No exhibitors match.')).toBeVisible();
  await captureScreen('exhibitors-no-results');
  await page.getByRole('button', { name: 'Clear search and filters' }).click();

  await openExhibitor(page, exhibitor.name);
  await captureScreen('exhibitor-detail');
  await page
    .getByRole('textbox', { name: 'My notes' })
    .fill('Ask about the 7th grade opening.');
  await captureScreen('exhibitor-detail-notes');
  await page.getByRole('button', { name: 'Back' }).click();

  await searchExhibitors(page, '');
  await device.setOffline(true);
  await expect(
    page.getByText('Offline — showing saved data.').last(),
  ).toBeVisible();
  await captureScreen('exhibitors-offline');
});

test('exhibitors: subjects of a new seeker, and a typo', async ({
  api,
  captureScreen,
  demo,
  device,
  page,
}) => {
  await device.signIn(await api.createSeeker(), demo.fair);
  const prompt = page.getByRole('button', { name: 'What do you teach?' });
  await expect(prompt).toBeVisible();
  await captureScreen('exhibitors-subject-prompt');

  await prompt.click();
  await page.getByRole('checkbox', { name: 'Math', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Special education' }).click();
  await captureScreen('exhibitors-subject-sheet');
  await page.getByRole('button', { name: 'Show my matches' }).click();
  await expect(
    page.getByRole('button', { name: 'Sort by Best match' }),
  ).toBeVisible();
  await captureScreen('exhibitors-best-match');

  await searchExhibitors(page, 'sped acadmy');
  await expect(page.getByText('similar spellings')).toBeVisible();
  await captureScreen('exhibitors-near-spelling');
});

test('exhibitors: loading, error and empty', async ({
  api,
  captureScreen,
  device,
  page,
}) => {
  const fair = await api.createFair();
  await device.stallRequests('**/exhibitors*');
  await device.signIn(await api.createSeeker(), fair);
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScreen('exhibitors-loading');
  await device.openTab('Floor Plan');
  await captureScreen('floor-plan-loading');

  await device.failRequests('**/exhibitors*');
  await device.restart();
  await expect(
    page.getByRole('button', { name: /retry|try again/i }),
  ).toBeVisible();
  await captureScreen('exhibitors-error');

  await device.restart();
  await device.restoreRequests();
  await expect(page.getByText('No exhibitors yet.')).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen('exhibitors-empty');
});

test('exhibitors: long, sparse and withdrawn', async ({
  api,
  captureScreen,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const [, sparseExhibitor] = await api.importExhibitors(fair.id, [
    {
      name: LONG_NAME,
      type: 'district',
      city: 'Confluence of the Wenatchee and Columbia Rivers',
      state: 'WA',
      boothLabel: 'North Annex D1-B-13',
      subjects: [
        'Career Technical Education in Agricultural Mechanics and Welding',
      ],
      openPositions: 1250,
      startingSalary: 104_500,
      website: 'https://example.org',
    },
    { name: 'Pine School' },
  ]);
  await device.signIn(await api.createSeeker(), fair);
  await expect(page.getByText('2 exhibitors')).toBeVisible();
  await captureScreen('exhibitors-long-names');

  await openExhibitor(page, LONG_NAME);
  await captureScreen('exhibitor-detail-long-names');
  await page.getByRole('button', { name: 'Back' }).click();
  await openExhibitor(page, 'Pine School');
  await captureScreen('exhibitor-detail-sparse');

  await api.withdrawExhibitor(sparseExhibitor.id);
  await expect(page.getByText('Exhibitor no longer listed')).toBeVisible({
    timeout: 45_000,
  });
  await captureScreen('exhibitor-detail-withdrawn');
});
