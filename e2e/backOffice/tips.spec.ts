import { expect, test } from './support/fixtures';

test('edits a tip with a preview', async ({
  fair,
  office,
  page,
  captureScreen,
}) => {
  await office.openFair(fair, 'tips');
  await page.getByRole('button', { name: 'The packing list' }).click();
  await captureScreen('tips');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Title').fill('Pack for Portland');
  await expect(
    page.getByRole('dialog').getByLabel('Preview on a phone'),
  ).toContainText('Pack for Portland');
  await captureScreen('tip-editor');
  await page.getByRole('button', { name: 'Save tip' }).click();

  await expect(
    page.getByRole('button', { name: 'Pack for Portland' }),
  ).toBeVisible();
});

test('adds a formatted tip that only recruiters see', async ({
  fair,
  office,
  page,
}) => {
  await office.openFair(fair, 'tips');
  await page.getByRole('button', { name: 'New tip' }).click();
  await page.getByLabel('Title').fill('Loading dock');
  await page.getByRole('dialog').getByText('Recruiters').click();
  await page.getByLabel('Text', { exact: true }).fill('Door 4');
  await page.getByRole('button', { name: 'Heading' }).click();
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(
    '## Door 4',
  );

  await page.getByRole('button', { name: 'Save tip' }).click();

  await expect(
    page.getByRole('button', { name: 'Loading dock' }),
  ).toBeVisible();
  await page.getByText('Job seekers').click();
  await expect(page.getByRole('button', { name: 'Loading dock' })).toBeHidden();
});

test('deletes a tip', async ({ fair, office, page }) => {
  await office.openFair(fair, 'tips');
  await page.getByRole('button', { name: 'The packing list' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete tip' }).click();

  await expect(page.getByText('Tip deleted')).toBeVisible();
  await expect(page.getByText('The packing list')).toBeHidden();
});
