import { createBooth, pressButton, selectOption } from './support/assessments';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ api, device, page }) => {
  const { recruiter, fair } = await createBooth(api);
  await device.signIn(recruiter, fair);
  await pressButton(page, 'New assessment');
  await selectOption(page, 'Walk-up');
});

test('asks before Back discards a typed name', async ({ page }) => {
  const nameInput = page.getByRole('textbox', { name: 'Candidate’s name' });
  await nameInput.fill('Sam Okafor');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(nameInput).toHaveValue('Sam Okafor');
});

test('goes back at once when nothing was typed', async ({ page }) => {
  await pressButton(page, 'Back');

  await expect(page.getByText('No assessments yet.')).toBeVisible();
});
