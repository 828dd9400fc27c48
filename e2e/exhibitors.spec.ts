import { pressButton } from './support/controls';
import {
  getStar,
  getStars,
  openExhibitor,
  searchExhibitors,
} from './support/exhibitors';
import { expect, test } from './support/fixtures';
import { getSettledBox } from './support/floorPlan';
import { getNoteInput, sendNotification } from './support/seekerSteps';

const EXHIBITORS = [
  {
    name: 'Alder District',
    type: 'district',
    subjects: ['Math'],
    boothLabel: '104',
    website: 'https://alder.example.org',
  },
  {
    name: 'Brightwater Academy',
    type: 'charter',
    subjects: ['Math', 'Art'],
    boothLabel: '212',
  },
  { name: 'Cedar Academy', type: 'charter', subjects: ['Art'] },
];

function buildNumberedExhibitors(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `School ${index + 1}`,
  }));
}

test.describe('with three exhibitors', () => {
  test.beforeEach(async ({ api, device }) => {
    const fair = await api.createFair();
    await api.importExhibitors(fair.id, EXHIBITORS);
    await device.signIn(await api.createSeeker(), fair);
  });

  test('a type filter and a search combine', async ({ page }) => {
    await page.getByRole('button', { name: 'Type' }).click();
    await page.getByRole('checkbox', { name: 'Charter, 2 exhibitors' }).click();
    await page.getByRole('button', { name: 'Show 2 exhibitors' }).click();

    await searchExhibitors(page, 'math');

    await expect(page.getByText('1 of 3 exhibitors')).toBeVisible();
    await expect(getStars(page)).toHaveCount(1);
    await expect(getStar(page, 'Brightwater Academy')).toBeVisible();
  });

  test('a star is under the favorites filter after a restart', async ({
    device,
    page,
  }) => {
    await expect(getStars(page)).toHaveCount(3);
    await device.setOffline(true);
    await getStar(page, 'Cedar Academy').click();
    await expect(getStar(page, 'Cedar Academy')).toBeChecked();

    await device.restart();
    await page.getByRole('checkbox', { name: 'Favorites' }).click();

    await expect(getStars(page)).toHaveCount(1);
    await expect(getStar(page, 'Cedar Academy')).toBeChecked();
  });

  test('the detail opens the website', async ({ device, page }) => {
    await openExhibitor(page, 'Alder District');

    await page.getByRole('button', { name: 'Website' }).click();

    await expect
      .poll(() => device.getOpenedUrls())
      .toEqual([expect.stringContaining('https://alder.example.org')]);
  });
});

test('a banner opens its exhibitor above the detail that is open', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const [alder, brightwater] = await api.importExhibitors(fair.id, EXHIBITORS);
  await device.signIn(await api.createSeeker(), fair);
  await openExhibitor(page, alder.name);
  await getNoteInput(page).fill('Note on Alder');

  await sendNotification(api, fair.id, {
    title: 'New booth',
    body: 'Find them by the stage.',
    targetType: 'exhibitor',
    targetId: brightwater.id,
  });
  await page.getByRole('alert').getByText('Find them by the stage.').click();

  await expect(
    page.getByRole('heading', { name: brightwater.name }),
  ).toBeInViewport();
  await pressButton(page, 'Back');
  await expect(getNoteInput(page)).toHaveValue('Note on Alder');
});

test.describe('with 1,000 exhibitors', () => {
  test.beforeEach(async ({ api, device, page }) => {
    const fair = await api.createFair();
    await api.importExhibitors(fair.id, buildNumberedExhibitors(1000));
    await device.signIn(await api.createSeeker(), fair);
    await expect(page.getByText('1,000 exhibitors')).toBeVisible();
  });

  test('the list reaches its last row with a bounded number of rows mounted', async ({
    page,
  }) => {
    await expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 100_000);
      await expect(getStar(page, 'School 1000')).toBeInViewport({
        timeout: 500,
      });
    }).toPass({ intervals: [100], timeout: 60_000 });

    expect(await getStars(page).count()).toBeLessThan(40);
  });

  test('starring keeps the scroll offset', async ({ page }) => {
    const star = getStar(page, 'School 12');
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 900);
    await expect(star).toBeInViewport();
    const row = page.getByRole('button', { name: 'School 12' });
    const boxBefore = await getSettledBox(row);

    await star.click();
    await expect(star).toBeChecked();

    expect((await getSettledBox(row)).y).toBe(boxBefore.y);
  });
});
