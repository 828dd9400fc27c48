import {
  createBooth,
  getAssessmentRows,
  rateAndSave,
  type RecruitingBooth,
  startWalkUp,
  syncOnServer,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitUntilSettled } from './support/waitUntilSettled';

let booth: RecruitingBooth;

test.beforeEach(async ({ api, device }) => {
  booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
});

test('requires the overall rating', async ({ page }) => {
  await startWalkUp(page, 'Sam Okafor');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'Choose an overall rating.',
  );
});

test('keeps an unfinished assessment across a restart', async ({
  device,
  page,
}) => {
  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await startWalkUp(page, 'Sam Okafor');
  await selectOption(page, 'Communication 3 of 5');
  await commentField.fill('Coaches tra');
  // The draft is written asynchronously, and a restart ends the page at once.
  await waitUntilSettled(page);

  await device.restart();

  await page.getByRole('button', { name: /Sam Okafor.*Unfinished/ }).click();
  await expect(
    page.getByRole('radio', { name: 'Communication 3 of 5' }),
  ).toBeChecked();
  await expect(commentField).toHaveValue('Coaches tra');
});

test('discards unsaved changes to a saved assessment', async ({ page }) => {
  const draftRow = page.getByRole('button', { name: /Unfinished/ });
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await getAssessmentRows(page).click();
  await selectOption(page, 'Overall 1 of 5');
  await pressButton(page, 'Back');
  await draftRow.click();

  await pressButton(page, 'Discard changes');

  await expect(
    page.getByRole('radio', { name: 'Overall 4 of 5' }),
  ).toBeChecked();
  await pressButton(page, 'Back');
  await expect(getAssessmentRows(page)).toBeVisible();
  await expect(draftRow).toBeHidden();
});

test('saves once on a double tap', async ({ api, page }) => {
  await startWalkUp(page, 'Sam Okafor');
  await selectOption(page, 'Overall 4 of 5');

  await page.getByRole('button', { name: 'Save and next' }).dblclick();

  await expect(
    page.getByRole('heading', { name: 'New assessment' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getAssessmentRows(page)).toHaveText([/Synced/]);
  expect(await syncOnServer(api, booth)).toHaveLength(1);
});

test('a double tap on Delete does not open the screen under it', async ({
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await getAssessmentRows(page).click();

  await page
    .getByRole('button', { name: 'Delete assessment' })
    .dblclick({ delay: 200 });

  await pressButton(page, 'Undo');
  await expect(getAssessmentRows(page)).toBeVisible();
});

test('restores a deleted assessment with Undo after the deletion has synced', async ({
  api,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await expect.poll(() => syncOnServer(api, booth)).toHaveLength(1);
  await getAssessmentRows(page).click();
  await pressButton(page, 'Delete assessment');
  await expect.poll(() => syncOnServer(api, booth)).toHaveLength(0);

  await pressButton(page, 'Undo');

  await expect(getAssessmentRows(page)).toHaveText(/Sam Okafor.*Synced/);
  expect(await syncOnServer(api, booth)).toHaveLength(1);
});
