import type { Page } from '@playwright/test';

import { FAIR_HOURS, listNotifications } from './support/fairSteps';
import { expect, test } from './support/fixtures';

async function fillNotification(page: Page, title: string) {
  await page.getByRole('button', { name: 'New notification' }).click();
  await page.getByLabel('Title').fill(title);
  await page
    .getByLabel('Message')
    .fill('Cedar Ridge is interviewing math teachers at booth 104 until 2:00.');
}

test('schedules a notification for an audience, with a target picked by name', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair(FAIR_HOURS);
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  await office.openFair(fair, 'notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen('notifications-empty');

  await fillNotification(page, 'Interviews on the spot');
  await page.getByText('Job seekers').click();
  await page.getByRole('combobox', { name: 'A tap opens' }).fill('cedar');
  await page.getByRole('option', { name: 'Cedar Ridge' }).click();
  await page.getByText('Later').click();
  await page.getByLabel('Send at (Central Time)').fill('2040-04-12T13:00');
  await captureScreen('notification-editor');
  await page.getByRole('button', { name: 'Schedule' }).click();

  await expect(page.getByRole('region', { name: 'Scheduled' })).toContainText(
    'Opens Cedar Ridge',
  );
  await captureScreen('notifications');
  expect(await listNotifications(api, fair)).toMatchObject([
    {
      audience: 'seekers',
      targetId: exhibitor!.id,
      sendAt: '2040-04-12T18:00:00Z',
    },
  ]);
});

test('sends once when the first response is lost', async ({
  api,
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'notifications');
  await fillNotification(page, 'Lunch');
  await office.dropWriteResponses('/admin/**');
  await page.getByRole('button', { name: 'Send now' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");

  await office.restoreNetwork();
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByText('Notification sent')).toBeVisible();
  expect(await listNotifications(api, fair)).toHaveLength(1);
});

test('sends a scheduled notification early, then deletes it', async ({
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'notifications');
  await fillNotification(page, 'Lunch');
  await page.getByText('Later').click();
  await page.getByRole('button', { name: 'Schedule' }).click();

  await page.getByRole('button', { name: 'Edit Lunch' }).click();
  await page.getByText('Now', { exact: true }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
  await page
    .getByRole('region', { name: 'Sent' })
    .getByRole('button', { name: 'Delete Lunch' })
    .click();
  await page.getByRole('button', { name: 'Delete notification' }).click();

  await expect(page.getByText('No notifications yet')).toBeVisible();
});

test('does not send when Enter is pressed in a field', async ({
  api,
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'notifications');
  await fillNotification(page, 'Lunch');

  await page.getByLabel('Title').press('Enter');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(
    page.getByRole('button', { name: 'New notification' }),
  ).toBeFocused();
  expect(await listNotifications(api, fair)).toEqual([]);
});

test('asks before Escape discards a typed notification', async ({
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'notifications');
  await fillNotification(page, 'Lunch');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Lunch');
});
