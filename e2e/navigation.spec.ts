import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { dragFinger, getCenter } from './support/floorPlan';
import { buildBooths, createHall } from './support/hall';
import { openFromMe } from './support/seekerSteps';

function getSheetTitle(page: Page) {
  return page.getByRole('heading', { name: 'Sort by' });
}

async function openSheet(page: Page) {
  await page.getByRole('button', { name: /^Sort by/ }).click();
  return getCenter(getSheetTitle(page));
}

test.beforeEach(async ({ api, device }) => {
  const { fair } = await createHall(api, buildBooths(6, 10));
  await device.signIn(await api.createSeeker({ displayName: 'Maya' }), fair);
});

test('a long swipe down dismisses a sheet', async ({ page }) => {
  const start = await openSheet(page);

  await dragFinger(page, start, { x: start.x, y: start.y + 160 });

  await expect(getSheetTitle(page)).toBeHidden();
});

test('a sheet returns to its position after a short swipe', async ({
  page,
}) => {
  const start = await openSheet(page);

  await dragFinger(page, start, { x: start.x, y: start.y + 40 });

  expect(await getCenter(getSheetTitle(page))).toEqual(start);
});

test('a sheet reopens at its position after a swipe dismissed it', async ({
  page,
}) => {
  const start = await openSheet(page);
  await dragFinger(page, start, { x: start.x, y: start.y + 160 });

  expect(await openSheet(page)).toEqual(start);
});

test('the active tab scrolls its list to the top', async ({ device, page }) => {
  const firstRow = page.getByRole('button', { name: /^School 1\b/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).not.toBeInViewport();

  await device.openTab('Exhibitors');

  await expect(firstRow).toBeInViewport();
});

test('the active tab scrolls its page to the top', async ({ device, page }) => {
  const name = page.getByRole('heading', { name: 'Maya' });
  await device.openTab('Me');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await expect(name).not.toBeInViewport();

  await device.openTab('Me');

  await expect(name).toBeInViewport();
});

test('an empty list of notes leads to the exhibitors', async ({
  device,
  page,
}) => {
  await openFromMe(device, 'My notes');

  await page.getByRole('button', { name: 'Browse exhibitors' }).click();

  await expect(page.getByText('60 exhibitors')).toBeVisible();
});
