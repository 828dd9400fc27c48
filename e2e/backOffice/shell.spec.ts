import { expect, test } from './support/fixtures';

test('signs in only with the admin token', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.openSignedOut();
  await page.getByLabel('Admin token').fill('not-the-token');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(
    page.getByText("That isn't this server's admin token."),
  ).toBeVisible();
  await captureScreen('sign-in');

  await page.getByLabel('Admin token').fill(` ${api.connection.adminToken} `);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(
    page.getByRole('heading', { name: 'Fairs', exact: true }),
  ).toBeVisible();
});

test('forgets the token at sign-out', async ({ api, office, page }) => {
  await office.openSignedOut();
  await page.getByLabel('Admin token').fill(api.connection.adminToken);
  await page.getByLabel('Keep me signed in').check();
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.reload();

  await expect(page.getByLabel('Admin token')).toBeVisible();
});

test('switches between fairs', async ({ api, office, page, captureScreen }) => {
  const springFair = await api.createFair();
  const autumnFair = await api.createFair({ published: false });
  await office.open();
  await expect(page.getByText(springFair.name)).toBeVisible();
  await captureScreen('fairs');

  await page.getByText(springFair.name).click();
  await page.getByRole('button', { name: 'switch fair' }).click();
  await captureScreen('fair-switcher');
  await page.getByRole('menuitem', { name: autumnFair.name }).click();

  await expect(page.getByRole('button', { name: 'switch fair' })).toContainText(
    autumnFair.name,
  );
});

test('loads the fairs again after a failure', async ({
  fair,
  office,
  page,
  captureScreen,
}) => {
  await office.failCalls('/admin/fairs');
  await office.open();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await captureScreen('fairs-error');

  await office.restoreNetwork();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText(fair.name)).toBeVisible();
});

test('explains an empty list of fairs', async ({
  office,
  page,
  captureScreen,
}) => {
  // Fairs cannot be deleted, and the tests of a worker share a database.
  await page.route('**/admin/fairs', route => route.fulfill({ json: [] }));

  await office.open();

  await expect(page.getByText('No fairs yet')).toBeVisible();
  await captureScreen('fairs-empty');
});

test('shows the loading and error states of each page', async ({
  fair,
  office,
  page,
  captureScreen,
}) => {
  await office.stallCalls('/admin/fairs/*/**');
  await office.openFair(fair);
  await expect(page.getByRole('status', { name: 'Loading' })).toBeVisible();
  await captureScreen('loading');
  await office.failCalls('/admin/fairs/*/**');
  await office.failCalls('/admin/feedback');

  for (const pagePath of [
    'overview',
    'overview/poster',
    'notifications',
    'tips',
    'inbox',
    'report',
  ]) {
    await office.openFair(fair, pagePath);
    await expect(
      page.getByRole('button', { name: 'Try again' }),
      pagePath,
    ).toBeVisible();
  }
  await captureScreen('error');
});
