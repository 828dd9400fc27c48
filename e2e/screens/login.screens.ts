import { expect, test } from '../support/fixtures';

test('login', async ({ device, page, captureScreen }) => {
  await device.launch();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  await captureScreen('login');
});
