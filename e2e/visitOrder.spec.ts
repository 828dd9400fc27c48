import { starExhibitors } from './support/exhibitors';
import { expect, test } from './support/fixtures';
import { getPin } from './support/floorPlan';
import { createHall } from './support/hall';

test('six stops walked offline reach a second device with their notes', async ({
  api,
  createDevice,
  device,
  page,
}) => {
  test.slow();
  const { fair } = await createHall(api);
  const seeker = await api.createSeeker();
  await device.signIn(seeker, fair);
  await starExhibitors(
    page,
    [2, 3, 4, 6, 7, 9].map(number => `School ${number}`),
  );
  await device.openTab('Floor Plan');
  await page.getByRole('radio', { name: 'Favorites only' }).click();
  await expect(getPin(page, 'B9')).toHaveAccessibleName(/stop 1/);

  await device.setOffline(true);
  await page.getByRole('button', { name: 'Add note' }).click();
  await page
    .getByRole('textbox', { name: 'My notes' })
    .fill('Ask for Ms. Ruiz');
  await page.getByRole('button', { name: 'Done' }).click();
  for (let stopNumber = 1; stopNumber <= 6; stopNumber++) {
    await expect(page.getByText(`Stop ${stopNumber} of 6`)).toBeVisible();
    await page.getByRole('button', { name: 'Visited', exact: true }).click();
    await expect(page.getByText(`${stopNumber} of 6 visited`)).toBeVisible();
  }
  await device.setOffline(false);
  const client = api.createUserClient(seeker.token);
  await expect
    .poll(async () => (await client.GET('/visits')).data?.items)
    .toHaveLength(6);
  await expect
    .poll(async () => (await client.GET('/notes')).data?.items)
    .toHaveLength(1);

  const secondDevice = await createDevice();
  await secondDevice.signIn(seeker, fair);
  await secondDevice.openTab('Floor Plan');
  const secondPage = secondDevice.page;
  await secondPage.getByRole('radio', { name: 'Favorites only' }).click();
  await expect(secondPage.getByText('6 of 6 visited')).toBeVisible();
  await expect(getPin(secondPage, 'B9')).toHaveAccessibleName(
    'Booth B9, stop 1, visited',
  );
  await secondPage.getByRole('button', { name: 'Show booth list' }).click();
  await secondPage.getByRole('button', { name: 'School 9' }).click();
  await expect(
    secondPage.getByRole('textbox', { name: 'My notes' }),
  ).toHaveValue('Ask for Ms. Ruiz');
});
