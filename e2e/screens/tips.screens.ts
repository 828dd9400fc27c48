import { expect, test } from '../support/fixtures';
import { createTip } from '../support/seekerSteps';

const RICH_ARTICLE = `Ask whether it is a 501(c)(3), or see www.example.org/loans.

- Before the fair
  1. Print résumés
  2. Check parking

| District | Certification | Reimbursement | Starting salary | Notes |
| --- | --- | --- | --- | --- |
| Lakeview | Mathematics | Yes | $52,000 | Interviews on the spot |

![Map of the parking lots](data:image/png;base64,AAAA)`;

test('A tip with lists, a table and a failed image', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair();
  await createTip(api, fair.id, 'Compare offers', RICH_ARTICLE);
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Tips');
  await page.getByRole('button', { name: 'Compare offers' }).click();
  await expect(page.getByText('The picture didn’t load.')).toBeVisible();
  await captureScreen('tip-article-rich');
});

test('Tips', async ({ api, device, page, captureScreen }) => {
  const fair = await api.createFair({ name: 'Spring Educator Fair' });
  await device.stallRequests('**/tips*');
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Tips');
  await captureScreen('tips-loading');

  await device.restoreRequests();
  await expect(page.getByRole('heading', { name: 'Attire' })).toBeVisible();
  await captureScreen('tips');

  await device.setOffline(true);
  await captureScreen('tips-offline');
  await device.setOffline(false);

  await page.getByRole('button', { name: /pitch/i }).first().click();
  await captureScreen('tip-article');

  const { data: tips } = await api.admin.GET('/admin/fairs/{fair_id}/tips', {
    params: { path: { fair_id: fair.id } },
  });
  for (const tip of tips!) {
    await api.admin.DELETE('/admin/tips/{tip_id}', {
      params: { path: { tip_id: tip.id } },
    });
  }
  await expect(page.getByText('This tip is not available.')).toBeVisible();
  await captureScreen('tip-removed');

  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('No tips for this fair yet.')).toBeVisible();
  await captureScreen('tips-empty');
});

test('Tips and Floor Plan after a failed download', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await device.failRequests('**/fairs/*/*');
  await device.signIn(await api.createSeeker(), await api.createFair());
  await device.openTab('Tips');
  await expect(retryButton).toBeVisible();
  await captureScreen('tips-error');

  await device.openTab('Floor Plan');
  await expect(retryButton).toBeVisible();
  await captureScreen('floor-plan-error');
});
