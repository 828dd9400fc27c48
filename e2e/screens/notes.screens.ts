import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getNoteInput, openFromMe } from '../support/seekerSteps';

const NOTE_TEXTS = [
  'Met Ms. Alvarez. Two openings in 7th grade math; demo lessons start in March.',
  'Pays for the ESL endorsement.\nAsk about class sizes and the mentor program, then send my portfolio and both reference letters by Friday.',
  'Apply online first.',
];

test('Notes and Follow-up with no entries', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  await device.signIn(await api.createSeeker(), await api.createFair());
  await openFromMe(device, 'My notes');
  await expect(page.getByText('No notes yet.')).toBeVisible();
  await captureScreen('notes-empty');

  await pressButton(page, 'Back');
  await openFromMe(device, 'Follow-up');
  await expect(page.getByText('Nobody to follow up with yet.')).toBeVisible();
  await captureScreen('follow-up-empty');
});

test('Notes and Follow-up', async ({
  api,
  demo,
  device,
  page,
  captureScreen,
}) => {
  const { seeker, exhibitors } = demo;
  for (const [index, text] of NOTE_TEXTS.entries()) {
    await api.putNote(seeker, exhibitors[index * 7]!.id, text);
  }
  await api.putNote(seeker, exhibitors[0]!.id, 'Interview on Tuesday at 3:30.');
  await device.signIn(seeker, demo.fair);
  await openFromMe(device, 'Follow-up');
  await page.getByRole('checkbox', { name: 'Followed up' }).first().click();
  await expect(page.getByText('1 of 3 followed up')).toBeVisible();
  await captureScreen('follow-up');

  await pressButton(page, 'Back');
  await openFromMe(device, 'My notes');
  await captureScreen('notes');
  await page.getByLabel('Search notes').fill('robotics club');
  await expect(page.getByText('No notes match.')).toBeVisible();
  await captureScreen('notes-no-match');

  await page.getByLabel('Search notes').fill('portfolo');
  await expect(page.getByText('similar spellings')).toBeVisible();
  await captureScreen('notes-near-spelling');

  await page.getByLabel('Search notes').fill('tuesday');
  await page.getByRole('button', { name: 'Interview on Tuesday' }).click();
  await expect(page.getByText('Synced')).toBeVisible();
  await captureScreen('note-editor');
  await page.getByRole('button', { name: 'View' }).click();
  await captureScreen('note-other-versions');
  await page.getByRole('button', { name: 'Restore' }).click();

  await device.setOffline(true);
  await getNoteInput(page).fill(`${NOTE_TEXTS[0]} `.repeat(48));
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('note-editor-near-limit');
});
