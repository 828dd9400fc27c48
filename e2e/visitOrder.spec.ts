import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import type { Device } from './support/Device';
import { starExhibitors } from './support/exhibitors';
import { expect, test } from './support/fixtures';
import { getPin } from './support/floorPlan';
import { createHall } from './support/hall';

let signInDevice: (device: Device) => Promise<void>;

async function openRoute(device: Device) {
  await device.openTab('Floor Plan');
  await device.page.getByRole('radio', { name: 'Favorites only' }).click();
}

function getCard(page: Page) {
  return page.getByTestId('booth-card');
}

// The walking order is School 9, School 7, School 3.
test.beforeEach(async ({ api, device, page }) => {
  const { fair } = await createHall(api);
  const seeker = await api.createSeeker();
  signInDevice = target => target.signIn(seeker, fair);
  await signInDevice(device);
  await starExhibitors(page, ['School 3', 'School 7', 'School 9']);
  await openRoute(device);
  await expect(getCard(page)).toContainText('School 9');
});

test('a stop visited offline reaches a second device', async ({
  createDevice,
  device,
  page,
}) => {
  await device.setOffline(true);
  await pressButton(page, 'Mark visited');
  await expect(getCard(page)).toContainText('School 7');

  await device.setOffline(false);

  const secondDevice = await createDevice();
  await signInDevice(secondDevice);
  await openRoute(secondDevice);
  await expect(getPin(secondDevice.page, 'B9')).toHaveAccessibleName(
    'Booth B9, stop 1, visited',
  );
});

test('a top choice is the first stop on a second device', async ({
  createDevice,
  page,
}) => {
  await pressButton(page, 'Show booth list');

  await page.getByRole('checkbox', { name: 'Top choice School 3' }).click();

  const secondDevice = await createDevice();
  await signInDevice(secondDevice);
  await openRoute(secondDevice);
  await expect(getPin(secondDevice.page, 'B3')).toHaveAccessibleName(
    'Booth B3, stop 1, top choice',
  );
});

test('"Add note" writes a note on the current stop', async ({ page }) => {
  const noteField = page.getByRole('textbox', { name: 'My notes' });

  await pressButton(page, 'Add note');
  await noteField.fill('Ask for Ms. Ruiz');
  await pressButton(page, 'Done');

  await getCard(page).getByRole('button', { name: 'School 9' }).click();
  await expect(noteField).toHaveValue('Ask for Ms. Ruiz');
});

test('a double tap on "Mark visited" marks one stop', async ({ page }) => {
  await page
    .getByRole('button', { name: 'Mark visited' })
    .dblclick({ delay: 60 });

  await pressButton(page, 'Next stop');
  await expect(getCard(page)).toContainText('1 of 3 visited');
});

test('a double tap on the star removes one stop', async ({ page }) => {
  await getCard(page)
    .getByRole('checkbox', { name: /^Favorite/ })
    .dblclick({ delay: 60 });

  await pressButton(page, 'Next stop');
  await expect(getCard(page)).toContainText('Stop 2 of 2');
});

test('Undo returns to the stop that was marked visited', async ({ page }) => {
  await pressButton(page, 'Mark visited');
  await expect(getCard(page)).toContainText('School 7');

  await pressButton(page, 'Undo');

  await expect(getCard(page)).toContainText('0 of 3 visited');
  await expect(getCard(page)).toContainText('School 9');
});
