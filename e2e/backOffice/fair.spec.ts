import { randomUUID } from 'node:crypto';

import { PNG } from 'pngjs';
import decodeQR from 'qr/decode.js';

import {
  FAIR_HOURS,
  fillNewFair,
  findFairs,
  getFairParams,
  listNotifications,
} from './support/fairSteps';
import { expect, test } from './support/fixtures';

test('creates a fair in the local time of its venue', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.open();
  await fillNewFair(page, 'Hill Country Teacher Fair');
  await captureScreen('new-fair');

  await page.getByRole('button', { name: 'Create fair' }).dblclick();

  await expect(page.getByText('Before you publish')).toBeVisible();
  await captureScreen('overview-draft');
  expect(await findFairs(api, 'Hill Country Teacher Fair')).toMatchObject([
    { startsAt: '2040-04-12T14:00:00Z', published: false },
  ]);
});

test('creates one fair, with the latest edits, after a lost response', async ({
  api,
  office,
  page,
}) => {
  await office.open();
  await fillNewFair(page, 'Retried Fair');
  await office.dropWriteResponses('/admin/fairs');
  await page.getByRole('button', { name: 'Create fair' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");

  await office.restoreNetwork();
  await page.getByLabel('Venue').fill('Hall C');
  await page.getByRole('button', { name: 'Create fair' }).click();

  await expect(page.getByText('Before you publish')).toBeVisible();
  expect(await findFairs(api, 'Retried Fair')).toMatchObject([
    { venue: 'Hall C' },
  ]);
});

test('names what is missing before it publishes', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair({ published: false });
  await api.importExhibitors(fair.id, [{ name: 'Cedar Ridge' }]);
  await office.openFair(fair);

  await page.getByRole('button', { name: 'Publish fair' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'No booth for Cedar Ridge.',
  );
  await captureScreen('publish');
  await page.getByRole('button', { name: 'Publish anyway' }).click();

  await expect(page.getByText('Published', { exact: true })).toBeVisible();
});

test('shows a refused time beside its field', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(await api.createFair(FAIR_HOURS), 'details');

  await page.getByLabel('Closes').fill('08:00');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByLabel('Closes')).toHaveAccessibleDescription(
    'The fair must end after it starts.',
  );
  await captureScreen('details-error');
});

test('previews the description without running its HTML', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(await api.createFair(FAIR_HOURS), 'details');

  await page
    .getByLabel('Text')
    .fill('## Parking\n\nUse the **north** garage. <b>Free</b>');

  const preview = page.getByRole('group', { name: 'Preview on a phone' });
  await expect(preview).toContainText('Use the north garage. <b>Free</b>');
  await page.getByLabel('Interviews have their own hours').check();
  await captureScreen('details-about');
});

test('moves scheduled notifications with the date', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair(FAIR_HOURS);
  await api.admin.POST('/admin/fairs/{fair_id}/notifications', {
    params: getFairParams(fair),
    body: {
      title: 'Last call',
      body: '30 minutes left',
      sendAt: '2040-04-12T14:30',
    },
  });
  await office.openFair(fair, 'details');

  await page.getByLabel('Date', { exact: true }).fill('2040-04-19');
  await expect(
    page.getByText('Last call · Apr 12, 2040, 2:30 PM'),
  ).toBeVisible();
  await captureScreen('details-moved');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await listNotifications(api, fair)).toMatchObject([
    { sendAt: '2040-04-19T19:30:00Z' },
  ]);
});

test('asks before a new date cancels booked interviews', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair(FAIR_HOURS);
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  const { token } = await api.createRecruiter(exhibitor!);
  await api.createUserClient(token).PUT('/interviews', {
    body: {
      items: [
        {
          id: randomUUID(),
          exhibitorId: exhibitor!.id,
          walkUpName: 'Sam Rivera',
          startsAt: fair.startsAt,
          location: 'Booth',
          status: 'offered',
          updatedAt: new Date().toISOString(),
        },
      ],
    },
  });
  await office.openFair(fair, 'details');
  await page.getByLabel('Date', { exact: true }).fill('2040-04-19');

  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('dialog')).toContainText('Booked interviews: 1');
  await captureScreen('details-interviews');
  await page
    .getByRole('button', { name: 'Save and cancel interviews' })
    .click();

  await expect(page.getByText('Details saved')).toBeVisible();
});

test('keeps what another tab changed in other fields', async ({
  api,
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'details');
  await page.getByLabel('City').fill('Salem');
  await api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: getFairParams(fair),
    body: { venue: 'Hall C' },
  });

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByLabel('Venue')).toHaveValue('Hall C');
  expect(await findFairs(api, fair.name)).toMatchObject([
    { city: 'Salem', venue: 'Hall C' },
  ]);
});

test('asks before it overwrites what another tab changed', async ({
  api,
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'details');
  await page.getByLabel('Venue').fill('Hall A');
  await api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: getFairParams(fair),
    body: { venue: 'Hall C' },
  });

  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Save mine' }).click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await findFairs(api, fair.name)).toMatchObject([{ venue: 'Hall A' }]);
});

test('asks before it leaves unsaved changes', async ({
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'details');
  await page.getByLabel('Venue').fill('Hall A');

  await page.getByRole('link', { name: 'Tips' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Venue')).toHaveValue('Hall A');
});

test('keeps an edit while a rejected token is replaced', async ({
  api,
  fair,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(fair, 'details');
  await page.getByLabel('Venue').fill('Hall A');
  await office.rejectToken();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByLabel('Admin token').fill(api.connection.adminToken);
  await captureScreen('token-rejected');

  await office.restoreNetwork();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Details saved')).toBeVisible();
  expect(await findFairs(api, fair.name)).toMatchObject([{ venue: 'Hall A' }]);
});

test("prints a poster whose QR code is the app's download link", async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(
    await api.createFair({
      ...FAIR_HOURS,
      name: 'Hill Country Spring Teacher Hiring Fair',
    }),
  );
  await page.getByRole('link', { name: 'Poster' }).click();
  await expect(page.getByText('Scan to get the app')).toBeVisible();
  await captureScreen('poster');

  await page.emulateMedia({ media: 'print' });

  const image = PNG.sync.read(await page.getByAltText('QR code').screenshot());
  expect(decodeQR(image)).toBe('https://example.org/fair-planner');
  await expect(page.getByRole('navigation')).toBeHidden();
});
