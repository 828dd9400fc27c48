import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openFromMe, sendNotification } from '../support/seekerSteps';

test('Me for a seeker', async ({ demo, device, page, captureScreen }) => {
  await device.signIn(demo.seeker, demo.fair);
  await device.openTab('Me');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await captureScreen('me');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('me-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await device.setOffline(true);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('me-delete-offline');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen('me-end-offline');
  await device.setOffline(false);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('profile');
  await page.getByRole('textbox', { name: 'Full name' }).fill('');
  await page.getByRole('textbox', { name: 'Certification area' }).fill('');
  await page.getByRole('textbox', { name: 'Résumé link' }).fill('my résumé');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen('profile-errors');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard what you typed?')).toBeVisible();
  await captureScreen('profile-discard');
});

test('Me for a seeker with no name', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  await device.signIn(
    await api.createSeeker({ displayName: '' }),
    await api.createFair(),
  );
  await device.openTab('Me');
  await captureScreen('me-no-name');

  await page
    .getByRole('textbox', { name: 'Full name' })
    .fill('María de los Ángeles Featherstonehaugh-Wolfeschlegelstein');
  await page.getByRole('button', { name: 'Show my code' }).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await captureScreen('me-long-name');
});

test('Me for a recruiter', async ({ demo, device, page, captureScreen }) => {
  await device.signIn(demo.recruiter, demo.fair);
  await device.openTab('Me');
  await expect(page.getByText('Assessments by fair')).toBeVisible();
  await captureScreen('me-recruiter');
});

test('Contact Us', async ({ device, page, captureScreen }) => {
  await device.launch();
  await page.getByRole('button', { name: 'Contact Us' }).click();
  await captureScreen('contact');

  await device.setOffline(true);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('My code does not arrive at my university address.');
  await pressButton(page, 'Send');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('contact-offline');

  await device.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Message sent')).toBeVisible();
  await captureScreen('contact-sent');
});

test('Notifications', async ({ api, device, page, captureScreen }) => {
  const fair = await api.createFair({ name: 'Spring Educator Fair' });
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Eastlake Unified' },
  ]);
  await device.signIn(await api.createSeeker(), fair);
  await openFromMe(device, 'Notifications');
  await expect(page.getByText('No notifications yet.')).toBeVisible();
  await captureScreen('notifications-empty');
  await pressButton(page, 'Back');

  const dismissButton = page.getByRole('button', {
    name: 'Dismiss notification',
  });
  await sendNotification(api, fair.id, {
    title:
      'Résumé reviews and mock interviews start at 11:00 in Meeting Room 12B',
    body: 'Career advisers from six universities are offering ten-minute reviews. Bring a printed copy; there is no need to sign up.',
  });
  await dismissButton.click();
  await expect(dismissButton).toBeHidden();
  await sendNotification(api, fair.id, {
    title: 'Eastlake Unified moved',
    body: 'Find them at booth 115, by the stage.',
    targetType: 'exhibitor',
    targetId: exhibitor!.id,
  });
  await expect(dismissButton).toBeVisible();
  await captureScreen('notification-banner');
  await dismissButton.click();

  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Today')).toBeVisible();
  await captureScreen('notifications');

  for (const title of ['Lunch is served', 'Doors close soon']) {
    await sendNotification(api, fair.id, { title, body: 'In the main hall.' });
  }
  await expect(page.getByText('2 new notifications')).toBeVisible();
  await captureScreen('notification-backlog');
});

test('Contact Us with a restored message', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  async function openContactUs() {
    await page.getByRole('button', { name: 'My account' }).click();
    await page.getByRole('button', { name: /Contact Us/ }).click();
  }
  await device.signIn(await api.createSeeker());
  await openContactUs();
  await page.getByRole('textbox', { name: 'Message' }).fill('Where do I park?');

  await device.restart();
  await openContactUs();

  await expect(page.getByText('We kept what you were typing')).toBeVisible();
  await captureScreen('contact-us-restored');
});
