import type { BackendClient } from '../dev/backend/BackendClient';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createTip } from './support/seekerSteps';

async function openTipWithBody(
  api: BackendClient,
  device: Device,
  bodyMarkdown: string,
) {
  const fair = await api.createFair();
  await createTip(api, fair.id, 'Shoes that last', bodyMarkdown);
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('Tips');
  await device.page.getByRole('button', { name: 'Shoes that last' }).click();
}

test('groups the articles of a new fair by category', async ({
  api,
  device,
  page,
}) => {
  await device.signIn(await api.createSeeker(), await api.createFair());

  await device.openTab('Tips');

  await expect(page.getByRole('heading')).toHaveText([
    'Tips',
    'Attire',
    'Elevator pitch',
    'What to bring',
    'Follow-up',
  ]);
});

test('lists their own articles for recruiters', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: 'Cedar Ridge' },
  ]);
  await device.signIn(await api.createRecruiter(exhibitor!), fair);

  await device.openTab('Tips');

  await expect(page.getByRole('heading')).toHaveText([
    'Tips',
    'Screening',
    'Follow-up',
  ]);
  await expect(page.getByText('The follow-up e-mail')).toBeHidden();
});

test('renders headings as formatted headings', async ({
  api,
  device,
  page,
}) => {
  await openTipWithBody(api, device, '## Break them in\n\nWalk a mile first.');

  const heading = page.getByRole('heading', {
    name: 'Break them in',
    exact: true,
  });

  await expect(heading.getByText('Break them in')).toHaveCSS(
    'font-size',
    '20px',
  );
  await expect(page.getByText('Walk a mile first.')).toHaveCSS(
    'font-size',
    '16px',
  );
});

test('shows HTML as text', async ({ api, device, page }) => {
  await openTipWithBody(api, device, 'Not <b>bold</b>');

  await expect(page.getByText('Not <b>bold</b>')).toBeVisible();
});

test('opens web links and refuses other schemes', async ({
  api,
  device,
  page,
}) => {
  await openTipWithBody(
    api,
    device,
    '[Download](ftp://example.org/shoes) or [read](https://example.org/shoes)',
  );

  await page.getByRole('link', { name: 'Download' }).click();
  await page.getByRole('link', { name: 'read' }).click();

  await expect
    .poll(() => device.getOpenedUrls())
    .toEqual(['https://example.org/shoes']);
});

test('keeps the words of a wide table whole', async ({ api, device, page }) => {
  await openTipWithBody(
    api,
    device,
    '|A|B|C|D|Reimbursement|\n|-|-|-|-|-|\n|1|2|3|4|5|',
  );

  const box = await page.getByText('Reimbursement').boundingBox();

  expect(box!.height).toBeLessThan(30);
});
