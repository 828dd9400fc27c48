import { expect, test } from './support/fixtures';
import {
  createTip,
  EXHIBITOR_NAME,
  sendNotification,
  startSeeker,
} from './support/seekerSteps';

const ANNOUNCEMENT = {
  title: 'Doors close soon',
  body: 'Thirty minutes left.',
};

test('opens the linked exhibitor, with its new booth, from a banner', async ({
  api,
  device,
  page,
}) => {
  const { fair, exhibitor } = await startSeeker(api, device);
  await api.admin.PATCH('/admin/exhibitors/{exhibitor_id}', {
    params: { path: { exhibitor_id: exhibitor.id } },
    body: { boothLabel: '415' },
  });

  await sendNotification(api, fair.id, {
    title: 'Cedar Ridge moved',
    body: 'Find them by the stage.',
    targetType: 'exhibitor',
    targetId: exhibitor.id,
  });
  await page.getByRole('alert').getByText('Find them by the stage.').click();

  await expect(
    page.getByRole('heading', { name: EXHIBITOR_NAME }),
  ).toBeVisible();
  await expect(page.getByText('415', { exact: true })).toBeVisible();
});

test('opens a tip published a moment ago from a banner', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await startSeeker(api, device);
  const tip = await createTip(api, fair.id, 'Coat check', 'By the north door.');

  await sendNotification(api, fair.id, {
    ...ANNOUNCEMENT,
    targetType: 'tip',
    targetId: tip.id,
  });
  await page.getByRole('alert').getByText(ANNOUNCEMENT.title).click();

  await expect(page.getByText('By the north door.')).toBeVisible();
});

test('shows a banner for a notification sent during an outage', async ({
  api,
  device,
  page,
}) => {
  const { fair } = await startSeeker(api, device);
  await device.setOffline(true);
  await sendNotification(api, fair.id, ANNOUNCEMENT);

  await device.setOffline(false);

  await expect(
    page.getByRole('alert').getByText(ANNOUNCEMENT.title),
  ).toBeVisible();
});

test('lists a notification sent before the app opened, with no banner', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  await sendNotification(api, fair.id, ANNOUNCEMENT);
  await device.signIn(await api.createSeeker(), fair);

  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();

  await expect(
    page.getByRole('button', { name: ANNOUNCEMENT.title }),
  ).toHaveCount(1);
  await expect(
    page.getByRole('button', { name: 'Dismiss notification' }),
  ).toBeHidden();
});

test('returns to Fair Picker when the open fair is unpublished', async ({
  api,
  device,
  page,
}) => {
  await startSeeker(api, device);

  await api.unpublishAllFairs();

  await expect(page.getByText('No upcoming fairs yet.')).toBeVisible();
});
