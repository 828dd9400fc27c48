import type { Page } from '@playwright/test';

import type { BackendClient, Fair } from '../../dev/backend/BackendClient';
import { drawLogo } from '../../dev/demo/logos';
import { drawBlockHall } from '../support/blockHall';
import {
  chooseLogos,
  clickRowAction,
  confirmLogos,
} from './support/exhibitorSteps';
import { getFairParams } from './support/fairSteps';
import { expect, test } from './support/fixtures';
import { getLayout, uploadPlan } from './support/floorPlanSteps';

const ALDER = 'Alder Valley School District';

async function getLogoUrl(api: BackendClient, fair: Fair) {
  const { data } = await api.admin.GET('/admin/fairs/{fair_id}/exhibitors', {
    params: getFairParams(fair),
  });
  return data![0]!.logoUrl;
}

function chooseLogo(page: Page) {
  return page.getByLabel('Logo file', { exact: true }).setInputFiles({
    name: 'alder.png',
    mimeType: 'image/png',
    buffer: drawLogo(0),
  });
}

test.describe('after another tab saved a logo', () => {
  let exhibitorId: string;
  let newerLogoUrl: string | null;

  test.beforeEach(async ({ api, fair, office, page }) => {
    const [exhibitor] = await api.importExhibitors(fair.id, [{ name: ALDER }]);
    exhibitorId = exhibitor!.id;
    await office.openFair(fair, 'exhibitors');
    await expect(page.getByText('No logo 1')).toBeVisible();
    await api.uploadLogo(exhibitorId, drawLogo(1));
    newerLogoUrl = await getLogoUrl(api, fair);
  });

  test('keeps that logo on request', async ({
    api,
    fair,
    page,
    captureScreen,
  }) => {
    await clickRowAction(page, 'Edit', ALDER);
    await chooseLogo(page);
    await expect(page.getByText('Replace a newer logo?')).toBeVisible();
    await captureScreen('exhibitor-logo-conflict');

    await page.getByRole('button', { name: 'Keep theirs' }).click();

    await expect(
      page.getByRole('button', { name: 'Replace logo' }),
    ).toBeVisible();
    expect(await getLogoUrl(api, fair)).toBe(newerLogoUrl);
  });

  test('replaces that logo on request', async ({ api, fair, page }) => {
    await clickRowAction(page, 'Edit', ALDER);
    await chooseLogo(page);

    await page.getByRole('button', { name: 'Use mine' }).click();

    await expect.poll(() => getLogoUrl(api, fair)).not.toBe(newerLogoUrl);
  });

  test('a change during the logo preview needs a second upload', async ({
    api,
    fair,
    page,
    captureScreen,
  }) => {
    await chooseLogos(page, ['alder-valley.png']);
    await expect(page.getByText('replaces its logo')).toBeVisible();
    await api.uploadLogo(exhibitorId, drawLogo(2));
    newerLogoUrl = await getLogoUrl(api, fair);
    await page.getByRole('button', { name: 'Upload 1 logo' }).click();
    await expect(page.getByText('Upload again to replace')).toBeVisible();
    await captureScreen('exhibitor-logos-conflict');

    await confirmLogos(page);

    expect(await getLogoUrl(api, fair)).not.toBe(newerLogoUrl);
  });
});

test.describe('after another tab saved a floor plan', () => {
  test.beforeEach(async ({ api, fair, office, page }) => {
    await office.openFair(fair, 'floor-plan');
    await expect(page.getByText("Drop the venue's floor plan")).toBeVisible();
    const hall = drawBlockHall();
    await api.uploadFloorPlan(
      fair.id,
      hall.booths.slice(-1),
      undefined,
      hall.png,
    );
    await uploadPlan(page, 'other.png', drawLogo(0));
    await expect(page.getByText('Replace a newer floor plan?')).toBeVisible();
  });

  test('keeps that plan on request', async ({
    api,
    fair,
    page,
    captureScreen,
  }) => {
    await captureScreen('floor-plan-conflict');

    await page.getByRole('button', { name: 'Keep theirs' }).click();

    await expect(page.getByRole('img', { name: 'Floor plan' })).toBeVisible();
    expect((await getLayout(api, fair)).plan?.version).toBe(1);
  });

  test('replaces that plan on request', async ({ api, fair, page }) => {
    await page.getByRole('button', { name: 'Use mine' }).click();

    await expect(page.getByText('Plan uploaded')).toBeVisible();
    expect((await getLayout(api, fair)).plan?.version).toBe(2);
  });
});
