import {
  createBooth,
  getAssessmentRows,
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

test.describe('with four assessments', () => {
  test.beforeEach(async ({ api, device }) => {
    await syncOnServer(api, booth, [
      { walkUpName: 'Mei Larsen', overall: 2, followUp: 'maybe' },
      {
        walkUpName: 'Mei Okafor',
        overall: 5,
        followUp: 'maybe',
        createdAt: '2020-01-01T00:00:00Z',
      },
      { walkUpName: 'Mei Brooks' },
      { walkUpName: 'Amira Haddad', followUp: 'maybe' },
    ]);
    await device.restart();
  });

  test('combines a search and a follow-up filter', async ({ page }) => {
    await pressButton(page, 'Search');
    await page.getByLabel('Search assessments').fill('mei');
    await page.getByRole('checkbox', { name: 'Maybe' }).click();

    await expect(getAssessmentRows(page)).toHaveCount(2);
    await expect(getAssessmentRows(page, 'Mei Larsen')).toBeVisible();
    await expect(getAssessmentRows(page, 'Mei Okafor')).toBeVisible();
  });

  test('sorts by rating', async ({ page }) => {
    await page.getByRole('button', { name: /Sort and filter/ }).click();
    await selectOption(page, 'Top rated');
    await pressButton(page, 'Show 4 candidates');

    await expect
      .poll(async () => {
        const topRow = await getAssessmentRows(
          page,
          'Mei Okafor',
        ).boundingBox();
        const bottomRow = await getAssessmentRows(
          page,
          'Mei Larsen',
        ).boundingBox();
        return bottomRow!.y - topRow!.y;
      })
      .toBeGreaterThan(0);
  });
});

test("keeps a revoked recruiter's unsent assessment with the reason", async ({
  api,
  device,
  page,
}) => {
  await device.setOffline(true);
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await api.revokeMembership(booth.recruiter);

  await device.setOffline(false);

  await expect(
    page.getByRole('heading', { name: 'Join your booth' }),
  ).toBeVisible();
  await pressButton(page, 'Review');
  await expect(getAssessmentRows(page)).toHaveText(
    /Sam Okafor.*Not synced.*access/,
  );
});
