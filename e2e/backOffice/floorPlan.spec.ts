import type { Page } from '@playwright/test';

import type { BackendClient, Fair } from '../../dev/backend/BackendClient';
import { drawBlockHall } from '../support/blockHall';
import { expect, test } from './support/fixtures';
import {
  clickPlan,
  getLayout,
  getPlanPoint,
  pinBlockHall,
  savePins,
  uploadPlan,
} from './support/floorPlanSteps';

const HALL = drawBlockHall();
const LEFT = { x: 0.2, y: 0.4 };
const RIGHT = { x: 0.8, y: 0.4 };
const TWO_PAGE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 600 400]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R>> endobj
4 0 obj <</Type/Page/Parent 2 0 R>> endobj
trailer <</Root 1 0 R>>`);

function matchPosition({ x, y }: { x: number; y: number }) {
  return { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) };
}

async function createFair(api: BackendClient) {
  const fair = await api.createFair();
  await api.importExhibitors(
    fair.id,
    HALL.booths.map(({ label }) => ({
      name: `School ${label}`,
      boothLabel: label,
    })),
  );
  return fair;
}

async function getFirstPosition(api: BackendClient, fair: Fair) {
  return (await getLayout(api, fair)).booths[0]!.position;
}

function pressSave(page: Page) {
  return page.getByRole('button', { name: 'Save pins' }).click();
}

test('pins a hall of 64 booths block by block', async ({
  api,
  captureScreen,
  office,
  page,
}) => {
  const fair = await createFair(api);
  await office.openFair(fair, 'floor-plan');
  await expect(page.getByText("Drop the venue's floor plan")).toBeVisible();
  await captureScreen('floor-plan-empty');

  await uploadPlan(page, 'hall.png', HALL.png);
  await pinBlockHall(page, HALL);
  await savePins(page);

  const { booths, plan } = await getLayout(api, fair);
  expect(booths.map(({ position }) => position)).toEqual(
    HALL.booths.map(matchPosition),
  );
  expect(plan?.entrancePosition).toEqual(matchPosition(HALL.entrance));
  await captureScreen('floor-plan');
});

test('stacks the chosen pages of a PDF', async ({
  api,
  fair,
  captureScreen,
  office,
  page,
}) => {
  await office.openFair(fair, 'floor-plan');
  await uploadPlan(page, 'rooms.pdf', TWO_PAGE_PDF);

  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await captureScreen('floor-plan-pages');
  await page.getByRole('button', { name: 'Use 2 pages' }).click();

  await expect(page.getByText('Plan uploaded')).toBeVisible();
  const { plan } = await getLayout(api, fair);
  expect(plan!.heightPx / plan!.widthPx).toBeCloseTo(800 / 600);
});

test('says why a file is no plan', async ({ fair, office, page }) => {
  await office.openFair(fair, 'floor-plan');

  await uploadPlan(page, 'hall.png', Buffer.from('not an image'));

  await expect(page.getByRole('alert')).toContainText('PDF, PNG or JPEG');
});

test.describe('with a plan and one pin', () => {
  let fair: Fair;

  test.beforeEach(async ({ api, office }) => {
    fair = await createFair(api);
    await api.uploadFloorPlan(
      fair.id,
      HALL.booths.slice(-1),
      undefined,
      HALL.png,
    );
    await office.openFair(fair, 'floor-plan');
  });

  test('fills a row of odd numbers', async ({ api, captureScreen, page }) => {
    await page.getByText('Row', { exact: true }).click();
    await page.getByLabel('Last booth').fill('107');
    await page.getByLabel('Only odd or only even').check();

    await clickPlan(page, 'booth 101', HALL.booths[0]!);
    await clickPlan(page, 'booth 107', HALL.booths[6]!);
    await captureScreen('floor-plan-row');
    await savePins(page);

    const { booths } = await getLayout(api, fair);
    expect(booths.slice(1, 3).map(({ position }) => position)).toEqual([
      null,
      matchPosition(HALL.booths[2]!),
    ]);
  });

  test('Undo asks for the booth again', async ({ page }) => {
    await clickPlan(page, 'booth 101', LEFT);
    await expect(page.getByText('Click booth 102')).toBeVisible();

    await page.keyboard.press('Control+Z');

    await expect(page.getByText('Click booth 101')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save pins' })).toBeHidden();
  });

  test('drags a pin on a zoomed plan', async ({ api, page }) => {
    const target = { x: 0.55, y: 0.45 };
    await clickPlan(page, 'booth 101', { x: 0.5, y: 0.5 });
    await page.getByRole('button', { name: 'Zoom in' }).click();
    const from = await getPlanPoint(page, { x: 0.5, y: 0.5 });
    const to = await getPlanPoint(page, target);

    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 4 });
    await page.mouse.up();
    await savePins(page);

    expect(await getFirstPosition(api, fair)).toEqual(matchPosition(target));
  });

  test('sets a pin with the keyboard', async ({ api, page }) => {
    await page.getByRole('application').focus();

    await page.keyboard.press('Shift+ArrowLeft');
    await page.keyboard.press('Enter');
    await savePins(page);

    const position = await getFirstPosition(api, fair);
    expect(position?.x).toBeLessThan(0.48);
    expect(position?.y).toBe(0.5);
  });

  test('keeps the edits of a failed save', async ({
    api,
    captureScreen,
    office,
    page,
  }) => {
    await clickPlan(page, 'booth 101', LEFT);
    await office.failCalls('/admin/**');
    await pressSave(page);
    await expect(page.getByText('Your changes are still here.')).toBeVisible();
    await captureScreen('floor-plan-save-error');

    await office.restoreNetwork();
    await savePins(page);

    expect(await getFirstPosition(api, fair)).toEqual(matchPosition(LEFT));
  });

  test('asks before replacing a pin that another tab saved', async ({
    api,
    page,
  }) => {
    await clickPlan(page, 'booth 101', LEFT);
    await api.uploadFloorPlan(
      fair.id,
      [{ label: '101', ...RIGHT }],
      undefined,
      HALL.png,
    );
    await pressSave(page);
    await expect(page.getByText('Moved in the meantime: 101.')).toBeVisible();

    await page.getByRole('button', { name: 'Save mine anyway' }).click();

    await expect(page.getByText('Pins saved')).toBeVisible();
    expect(await getFirstPosition(api, fair)).toEqual(matchPosition(LEFT));
  });
});
