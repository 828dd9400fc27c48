import { expect, test } from '../support/fixtures';

const MILLISECONDS_PER_DAY = 86_400_000;

function createSchedule(startDayOffset: number, durationDays = 0.25) {
  const startTime =
    new Date().setUTCHours(17, 0, 0, 0) + startDayOffset * MILLISECONDS_PER_DAY;
  return {
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(
      startTime + durationDays * MILLISECONDS_PER_DAY,
    ).toISOString(),
  };
}

test('Fair Picker with no fairs', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  await device.stallRequests('**/fairs');
  await device.signIn(await api.createSeeker());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('fair-picker-loading');

  await device.failRequests('**/fairs');
  await device.restart();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('fair-picker-error');

  await device.restoreRequests();
  await device.restart();
  await expect(page.getByText('No upcoming fairs yet.')).toBeVisible();
  await captureScreen('fair-picker-empty');
});

test('Fair Picker with fairs', async ({ api, device, page, captureScreen }) => {
  const fair = await api.createFair({
    name: 'Spring Educator Fair',
    ...createSchedule(3),
  });
  const longNamedFair = await api.createFair({
    name: 'Greater Pacific Northwest Bilingual and Special Education Recruitment Days',
    venue: 'Washington State Convention and Trade Center, Summit Building',
    ...createSchedule(40, 1.25),
  });
  await api.createFair({
    name: 'Autumn Teacher Job Fair',
    ...createSchedule(-90),
  });
  await device.signIn(await api.createSeeker());
  await expect(page.getByText('Past fairs')).toBeVisible();
  await captureScreen('fair-picker');

  await device.selectFair(fair);
  await device.setOffline(true);
  await page.getByRole('button', { name: 'switch fair' }).click();
  await expect(page.getByText('Current fair')).toBeVisible();
  await captureScreen('fair-picker-offline');

  await device.selectFair(longNamedFair);
  await expect(page.getByText('Not downloaded yet')).toBeVisible();
  await captureScreen('fair-not-downloaded');

  await api.unpublishFair(longNamedFair.id);
  await device.setOffline(false);
  await expect(page.getByText('Fair no longer available')).toBeVisible();
  await captureScreen('fair-picker-unpublished');
});

test('About this fair, for a recruiter', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair({
    name: 'Spring Educator Fair',
    ...createSchedule(3),
  });
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  await device.signIn(await api.createRecruiter(exhibitor!), fair);
  await device.openTab('Me');
  await page.getByRole('button', { name: 'About this fair' }).click();
  await expect(page.getByText('No more details yet.')).toBeVisible();
  await captureScreen('about-fair-empty');

  await api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: { path: { fair_id: fair.id } },
    body: {
      about:
        '## Parking\n\nUse the **north garage**.\n\n## Timetable\n\n- 9:00 Doors open\n- 1:00 Interviews begin',
    },
  });
  await expect(page.getByRole('heading', { name: 'Parking' })).toBeVisible();
  await captureScreen('about-fair');

  await device.setOffline(true);
  await device.restart();
  await device.openTab('Me');
  await page.getByRole('button', { name: 'About this fair' }).click();
  await expect(page.getByRole('heading', { name: 'Parking' })).toBeVisible();
  await captureScreen('about-fair-offline');
});
