import Papa from 'papaparse';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  EXHIBITOR_NAME,
  getNoteInput,
  openExhibitorDetail,
  openFromMe,
  startSeeker,
} from './support/seekerSteps';

test('shows a note typed offline on a second device', async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const { fair, seeker } = await startSeeker(api, device);
  await openExhibitorDetail(page);
  await device.setOffline(true);
  await getNoteInput(page).fill('Met Ms. Alvarez.\nAsk about 7th grade.');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await device.setOffline(false);
  await expect(page.getByText('Synced')).toBeVisible();

  const secondDevice = await createDevice();
  await secondDevice.signIn(seeker, fair);
  await openExhibitorDetail(secondDevice.page);
  await expect(getNoteInput(secondDevice.page)).toHaveValue(
    'Met Ms. Alvarez.\nAsk about 7th grade.',
  );
});

test('keeps a note when the screen closes mid-word', async ({
  api,
  device,
  page,
}) => {
  await startSeeker(api, device);
  await openExhibitorDetail(page);
  await getNoteInput(page).pressSequentially('Bring transcr');

  await pressButton(page, 'Back');

  await openFromMe(device, 'My notes');
  await expect(
    page.getByRole('button', { name: 'Bring transcr' }),
  ).toBeVisible();
});

test('restores the text that lost a conflict', async ({
  api,
  device,
  page,
}) => {
  const { seeker, exhibitor } = await startSeeker(api, device);
  await openExhibitorDetail(page);
  await device.setOffline(true);
  await api.putNote(seeker, exhibitor.id, 'Written on the tablet');
  await getNoteInput(page).fill('Written on the phone');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await device.setOffline(false);

  await page.getByRole('button', { name: 'View' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(getNoteInput(page)).toHaveValue(
    'Written on the phone\n\nWritten on the tablet',
  );
});

test('discards the text that lost a conflict on every device', async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  await api.putNote(seeker, exhibitor.id, 'Written on the tablet');
  await api.putNote(seeker, exhibitor.id, 'Written on the phone');
  await openExhibitorDetail(page);

  await pressButton(page, 'View');
  await pressButton(page, 'Discard 1 other version');
  await expect(page.getByRole('button', { name: 'View' })).toBeHidden();
  await expect(page.getByText('Synced')).toBeVisible();

  const secondDevice = await createDevice();
  await secondDevice.signIn(seeker, fair);
  await openFromMe(secondDevice, 'My notes');
  await expect(
    secondDevice.page.getByRole('button', { name: 'Written on the phone' }),
  ).not.toContainText('other version');
});

test('grows the note field with its text', async ({ api, device, page }) => {
  await startSeeker(api, device);
  await openExhibitorDetail(page);

  await getNoteInput(page).fill('Line\n'.repeat(12));

  const box = await getNoteInput(page).boundingBox();
  expect(box!.height).toBeGreaterThan(12 * 20);
});

test('lists a note on a withdrawn exhibitor on a new device', async ({
  api,
  device,
  createDevice,
}) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  await api.putNote(seeker, exhibitor.id, 'Friendly principal');
  await api.withdrawExhibitor(exhibitor.id);

  const newDevice = await createDevice();
  await newDevice.signIn(seeker, fair);
  await openFromMe(newDevice, 'My notes');
  await newDevice.page.getByRole('button', { name: EXHIBITOR_NAME }).click();

  await expect(getNoteInput(newDevice.page)).toHaveValue('Friendly principal');
});

test.describe('with a stored note', () => {
  test.beforeEach(async ({ api, device }) => {
    const { seeker, exhibitor } = await startSeeker(api, device);
    await api.putNote(seeker, exhibitor.id, '=Private "thought"');
    await device.restart();
  });

  test('exports notes as a CSV with text cells', async ({ device, page }) => {
    await openFromMe(device, 'My notes');

    await page.getByRole('button', { name: 'Export all notes' }).click();

    await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
    const [file] = await device.getSharedFiles();
    const { data } = Papa.parse(file!.content, {
      header: true,
      skipEmptyLines: true,
    });
    expect(data).toMatchObject([
      { Exhibitor: EXHIBITOR_NAME, Note: `'=Private "thought"` },
    ]);
  });

  test('opens an e-mail draft without the private note', async ({
    device,
    page,
  }) => {
    await openFromMe(device, 'Follow-up');

    await page.getByRole('button', { name: 'Introduction draft' }).click();

    await expect.poll(() => device.getOpenedUrls()).toHaveLength(1);
    const url = new URL((await device.getOpenedUrls())[0]!);
    expect(url.pathname).toBe('jobs@cedar.example.org');
    expect(url.searchParams.get('body')).toContain('Maya Ortiz');
    expect(url.searchParams.get('body')).not.toContain('Private');
  });

  test('opens one draft on a double tap', async ({ device, page }) => {
    await openFromMe(device, 'Follow-up');

    await page
      .getByRole('button', { name: 'Introduction draft' })
      .dblclick({ delay: 60 });

    await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
    await expect.poll(() => device.getOpenedUrls()).toHaveLength(1);
  });

  test('keeps "Followed up" after an offline restart', async ({
    device,
    page,
  }) => {
    await openFromMe(device, 'Follow-up');
    const checkbox = page.getByRole('checkbox', { name: 'Followed up' });
    await expect(checkbox).toBeVisible();
    await device.setOffline(true);
    await checkbox.click();
    await expect(checkbox).toBeChecked();

    await device.restart();

    await openFromMe(device, 'Follow-up');
    await expect(checkbox).toBeChecked();
  });
});
