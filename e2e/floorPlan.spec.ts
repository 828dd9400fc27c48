import type { Page } from '@playwright/test';

import { openExhibitor, starExhibitors } from './support/exhibitors';
import { expect, test } from './support/fixtures';
import {
  dragFinger,
  getCenter,
  getHallImage,
  getPin,
  getPins,
  getPlanPosition,
  getSettledBox,
  pinchOut,
  type Point,
  tapPin,
  waitForMap,
} from './support/floorPlan';
import { buildBooths, createHall, TEN_BOOTHS } from './support/hall';
import { countCommits, installCommitCounter } from './support/reactCommits';

function buildPositionMatcher({ x, y }: Point) {
  return { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) };
}

function getDistance(first: Point, second: Point) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The center of the part of the map that the booth card leaves uncovered. */
async function getVisibleCenter(page: Page) {
  const map = await getSettledBox(page.getByTestId('hall-map'));
  const card = await getSettledBox(page.getByTestId('booth-card'));
  return { x: map.x + map.width / 2, y: (map.y + card.y) / 2 };
}

test.describe('with ten booths', () => {
  test.beforeEach(async ({ api, device }) => {
    const { fair } = await createHall(api);
    await device.signIn(await api.createSeeker(), fair);
  });

  test('"Favorites only" shows exactly the two favorite pins at their booths', async ({
    device,
    page,
  }) => {
    await starExhibitors(page, ['School 3', 'School 8']);
    await device.openTab('Floor Plan');
    await expect(getPins(page)).toHaveCount(10);

    await page.getByRole('radio', { name: 'Favorites only' }).click();

    await expect(getPins(page)).toHaveCount(2);
    expect(await getPlanPosition(getPin(page, 'B3'))).toEqual(
      buildPositionMatcher(TEN_BOOTHS[2]),
    );
    expect(await getPlanPosition(getPin(page, 'B8'))).toEqual(
      buildPositionMatcher(TEN_BOOTHS[7]),
    );
  });

  test('the card steps through the stops, starting nearest the entrance', async ({
    device,
    page,
  }) => {
    const card = page.getByTestId('booth-card');
    await starExhibitors(page, ['School 2', 'School 9']);
    await device.openTab('Floor Plan');
    await page.getByRole('radio', { name: 'Favorites only' }).click();
    await expect(card).toContainText('School 9');

    await card.getByRole('button', { name: 'Next stop' }).click();

    await expect(card).toContainText('Stop 2 of 2');
    await expect(card).toContainText('School 2');
  });

  test('a pinch zooms about its focal point and pins keep their size', async ({
    device,
    page,
  }) => {
    await device.openTab('Floor Plan');
    await waitForMap(page);
    const pin = getPin(page, 'B5');
    const imageBefore = await getSettledBox(getHallImage(page));
    const pinBefore = await getSettledBox(pin);
    const focalPoint = await getCenter(pin);

    await pinchOut(page, focalPoint);

    const imageAfter = await getSettledBox(getHallImage(page));
    expect(imageAfter.width).toBeGreaterThan(imageBefore.width * 2);
    expect(getDistance(await getCenter(pin), focalPoint)).toBeLessThan(15);
    expect((await getSettledBox(pin)).width).toBeCloseTo(pinBefore.width, 1);
    expect(await getPlanPosition(pin)).toEqual(
      buildPositionMatcher(TEN_BOOTHS[4]),
    );
  });

  test('a double tap zooms in', async ({ device, page }) => {
    await device.openTab('Floor Plan');
    await waitForMap(page);
    const image = getHallImage(page);
    const { width } = await getSettledBox(image);
    const { x, y } = await getCenter(image);

    await page.mouse.dblclick(x, y);

    await expect
      .poll(async () => (await getSettledBox(image)).width)
      .toBeGreaterThan(width * 2);
  });

  test('dragging a zoomed plan reaches every corner booth', async ({
    device,
    page,
  }) => {
    await device.openTab('Floor Plan');
    await waitForMap(page);
    const center = await getCenter(getHallImage(page));
    await page.getByRole('button', { name: 'Zoom in' }).click();

    for (const [label, signX, signY] of [
      ['B1', 1, 1],
      ['B2', -1, 1],
      ['B10', -1, -1],
      ['B9', 1, -1],
    ] as const) {
      const from = { x: center.x - 150 * signX, y: center.y - 130 * signY };
      const to = { x: center.x + 150 * signX, y: center.y + 130 * signY };
      for (let dragCount = 0; dragCount < 6; dragCount++) {
        await dragFinger(page, from, to);
      }
      const pinCenter = await getCenter(getPin(page, label));
      expect(getDistance(pinCenter, center), label).toBeLessThan(100);
    }
  });

  test('a tap on the head of a badge opens its own booth', async ({
    device,
    page,
  }) => {
    await starExhibitors(page, ['School 2', 'School 9']);
    await device.openTab('Floor Plan');
    await page.getByRole('radio', { name: 'Favorites only' }).click();
    await waitForMap(page);
    const { x, y } = await getCenter(
      getPin(page, 'B2').getByText('2', { exact: true }),
    );

    await page.touchscreen.tap(x, y - 8);

    await expect(page.getByTestId('booth-card')).toContainText('School 2');
  });

  test('a search result opens its booth, which shows the name', async ({
    device,
    page,
  }) => {
    await device.openTab('Floor Plan');
    await page.getByRole('button', { name: 'Search the map' }).click();
    await page.getByLabel('Search booths').fill('b7');

    await page.getByRole('button', { name: /School 7/ }).click();

    await expect(page.getByRole('heading', { name: 'Booth B7' })).toBeVisible();
    await expect(getPin(page, 'B7')).toContainText('School 7');
  });

  test('"Show on map" centers on the booth each time', async ({ page }) => {
    const pin = getPin(page, 'B2');
    const getOffset = async () =>
      getDistance(await getCenter(pin), await getVisibleCenter(page));
    await openExhibitor(page, 'School 2');
    await page.getByRole('button', { name: 'Show on map' }).click();
    await expect.poll(getOffset).toBeLessThan(2);
    await dragFinger(page, { x: 60, y: 500 }, { x: 320, y: 300 });
    expect(await getOffset()).toBeGreaterThan(100);

    await page
      .getByTestId('booth-card')
      .getByRole('button', { name: 'School 2' })
      .click();
    await page.getByRole('button', { name: 'Show on map' }).click();

    await expect.poll(getOffset).toBeLessThan(2);
  });
});

test('each of two adjacent pins among 300 opens its own card', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await createHall(api, buildBooths(20, 15));
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Floor Plan');
  await expect(getPins(page)).toHaveCount(300);

  for (const label of ['B150', 'B151']) {
    await tapPin(page, label);

    await expect(
      page.getByRole('heading', { name: `Booth ${label}` }),
    ).toBeVisible();
  }
});

test('pinching and panning cause no React render per frame', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await createHall(api);
  await installCommitCounter(page);
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Floor Plan');
  await waitForMap(page);
  const center = await getCenter(getHallImage(page));

  const commitCount = await countCommits(page, async () => {
    await pinchOut(page, center);
    await dragFinger(page, center, { x: 20, y: 250 });
  });

  // Background syncs may commit; one render per frame would give 24 or more.
  expect(commitCount).toBeLessThan(6);
});

test('the booth list replaces a plan whose image fails, until the download succeeds', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await createHall(api);
  await device.failRequests('**/media/*');
  await device.signIn(await api.createSeeker(), fair);

  await device.openTab('Floor Plan');

  const list = page.getByTestId('booth-list');
  await expect(list.getByText('Couldn’t load the map')).toBeVisible();
  await expect(list.getByRole('img', { name: 'Booth B2' })).toBeVisible();
  await device.restoreRequests();
  await device.setOffline(true);
  await device.setOffline(false);
  await expect(getPins(page)).toHaveCount(10);
});

test('a recruiter sees their own booth marked and can change nothing', async ({
  api,
  device,
  page,
}) => {
  const { fair, exhibitors } = await createHall(api);
  await device.signIn(await api.createRecruiter(exhibitors[3]), fair);
  await device.openTab('Floor Plan');
  await expect(getPin(page, 'B4')).toHaveAccessibleName('Booth B4, your booth');

  await tapPin(page, 'B5');
  await page.getByRole('button', { name: 'School 5' }).click();

  await expect(page.getByRole('heading', { name: 'School 5' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('"Show on map" scrolls the booth list when the image fails', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await createHall(api, buildBooths(6, 10));
  await device.failRequests('**/media/*');
  await device.signIn(await api.createSeeker(), fair);
  await openExhibitor(page, 'School 45');

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(
    page.getByTestId('booth-list').getByRole('img', { name: 'Booth B45' }),
  ).toBeInViewport();
});
