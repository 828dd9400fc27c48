import { createBooth } from '../support/assessments';
import { expect, test } from '../support/fixtures';

test('Export before the first download', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createBooth(api);
  await device.stallRequests('**/assessments/sync');
  await device.signIn(booth.recruiter, booth.fair);
  await device.openTab('Export');
  await expect(page.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
  await expect(page.getByText('Nothing to export.')).toBeHidden();
  await captureScreen('export-loading');

  await device.failRequests('**/assessments/sync');
  await device.restart();
  await device.openTab('Export');
  await expect(
    page.getByRole('status').getByText('Not downloaded yet'),
  ).toBeVisible();
  await captureScreen('export-error');
});
