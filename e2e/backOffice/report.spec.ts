import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

const CERTIFICATION_AREAS = [
  'Math',
  'Math, Science',
  'Elementary',
  'Special education',
  'Math',
];

test('charts and exports the totals', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair({ name: 'Northwest Educator Fair' });
  const exhibitors = await api.importExhibitors(
    fair.id,
    [
      'Alder Valley School District',
      'Brightwater Charter Academy',
      'Cedar Ridge High School',
      'Dunmore Preparatory',
      'Eastlake Unified',
    ].map(name => ({ name })),
  );
  await Promise.all(
    CERTIFICATION_AREAS.map(async (certArea, index) => {
      const { token } = await api.createSeeker({ profile: { certArea } });
      const items = exhibitors.slice(0, index + 1).map(({ id }) => ({
        exhibitorId: id,
        isFavorite: true,
        updatedAt: new Date().toISOString(),
      }));
      await api.createUserClient(token).PUT('/favorites', { body: { items } });
    }),
  );
  await office.openFair(fair, 'report');

  await expect(page.getByRole('group', { name: 'Job seekers' })).toHaveText(
    /^5/,
  );
  await expect(page.getByRole('listitem').first()).toHaveText('Math3');
  await captureScreen('report');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Totals by exhibitor' }).click();
  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain(
    '"Alder Valley School District",5,0,0',
  );
});

test('explains an empty report', async ({
  fair,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(fair, 'report');

  await expect(page.getByText('Nothing to report yet')).toBeVisible();
  await captureScreen('report-empty');
});
