import { expect, test } from './support/fixtures';

test('keeps the active fair after a restart', async ({ api, device, page }) => {
  await api.createFair();
  const fair = await api.createFair();
  await device.signIn(await api.createSeeker(), fair);

  await device.restart();

  await expect(page.getByRole('button', { name: 'switch fair' })).toContainText(
    fair.name,
  );
});

test('switches fair from the header and clears the search', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const otherFair = await api.createFair();
  await api.importExhibitors(fair.id, [{ name: 'Cedar Ridge' }]);
  await api.importExhibitors(otherFair.id, [{ name: 'Dunmore Preparatory' }]);
  await device.signIn(await api.createSeeker(), fair);
  await page.getByRole('searchbox').fill('cedar');

  await page.getByRole('button', { name: 'switch fair' }).click();
  await device.selectFair(otherFair);

  await expect(page.getByText('Dunmore Preparatory')).toBeVisible();
  await expect(page.getByText('Cedar Ridge')).toHaveCount(0);
});

test('returns to Fair Picker when the active fair is unpublished', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  await api.importExhibitors(fair.id, [{ name: 'Cedar Ridge' }]);
  await device.signIn(await api.createSeeker(), fair);
  await page.getByText('Cedar Ridge').click();

  await api.unpublishAllFairs();

  await expect(page.getByText('Fair no longer available')).toBeVisible();
  await expect(page.getByText('No upcoming fairs yet.')).toBeVisible();
});

test('says so when switching offline to a fair that was never downloaded', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const otherFair = await api.createFair();
  await api.importExhibitors(fair.id, [{ name: 'Cedar Ridge' }]);
  await api.importExhibitors(otherFair.id, [{ name: 'Dunmore Preparatory' }]);
  await device.signIn(await api.createSeeker(), fair);
  await expect(page.getByText('Cedar Ridge')).toBeVisible();

  await device.setOffline(true);
  await page.getByRole('button', { name: 'switch fair' }).click();
  await device.selectFair(otherFair);

  await expect(page.getByText('Not downloaded yet')).toBeVisible();
  await expect(page.getByText('Cedar Ridge')).toHaveCount(0);
  await device.setOffline(false);
  await expect(page.getByText('Dunmore Preparatory')).toBeVisible();
});

test('opens the account from Fair Picker when there is no fair', async ({
  api,
  device,
  page,
}) => {
  await device.signIn(await api.createSeeker());

  await page.getByRole('button', { name: 'My account' }).click();

  await expect(page.getByRole('button', { name: /sign out/i })).toBeVisible();
});
