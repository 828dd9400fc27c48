import { createUniqueEmail } from '../dev/backend/BackendClient';
import { drawLogo } from '../dev/demo/logos';
import firstSignInRoutes from '../server/benchmarks/first_sign_in_routes.json';
import { expect, test } from './support/fixtures';
import {
  prepareAssessmentChange,
  prepareNoteChange,
} from './support/liveChanges';
import { RequestLog } from './support/RequestLog';
import { startSeeker } from './support/seekerSteps';

const POLL = 'GET /notifications';
const STREAM = 'STREAM /notifications';

test.beforeEach(async ({ page }) => {
  // On a slow machine, the periodic poll would add to the requests and hide a broken stream.
  await page.addInitScript(() => {
    const { setInterval } = window;
    Object.assign(window, {
      setInterval: (callback: () => void, intervalMs: number) =>
        intervalMs === 30_000 ? 0 : setInterval(callback, intervalMs),
    });
  });
});

test('a first sign-in to the demo fair makes 13 requests', async ({
  api,
  demo,
  device,
  page,
}) => {
  const requestLog = new RequestLog(page, api);

  await device.signIn({ email: createUniqueEmail() });
  await page.getByRole('button', { name: 'Job seeker' }).click();
  await device.selectFair(demo.fair);

  // The server's load benchmark is tested against the same list.
  expect(await requestLog.takeRoutes('GET /media/{file}')).toEqual(
    firstSignInRoutes,
  );
});

test('a restart with nothing new makes 2 requests', async ({
  api,
  device,
  page,
}) => {
  const requestLog = new RequestLog(page, api);
  await startSeeker(api, device);
  await requestLog.takeRoutes('GET /fairs/{id}/logos');

  await device.restart();

  expect(await requestLog.takeRoutes(STREAM)).toEqual([POLL, STREAM]);
});

test('moving an exhibitor to a new booth makes 2 requests', async ({
  api,
  device,
  page,
}) => {
  const requestLog = new RequestLog(page, api);
  const { exhibitor } = await startSeeker(api, device);
  await requestLog.takeRoutes('GET /fairs/{id}/logos');

  await api.admin.PATCH('/admin/exhibitors/{exhibitor_id}', {
    params: { path: { exhibitor_id: exhibitor.id } },
    body: { boothLabel: '415' },
  });

  expect(await requestLog.takeRoutes('GET /fairs/{id}/exhibitors')).toEqual([
    'GET /fairs/{id}/booths',
    'GET /fairs/{id}/exhibitors',
  ]);
});

test('a logo shows after an offline restart', async ({ api, device, page }) => {
  const { exhibitor } = await startSeeker(api, device);
  const logo = page.locator('img[src^="data:image/webp"]');
  await api.uploadLogo(exhibitor.id, drawLogo(0));
  await expect(logo).toBeVisible();
  await device.setOffline(true);

  await device.restart();

  await expect(logo).toBeVisible();
});

for (const [description, prepareChange] of [
  ["a second phone's note", prepareNoteChange],
  ["a colleague's assessment", prepareAssessmentChange],
] as const) {
  test(`${description} appears with no poll`, async ({
    api,
    device,
    createDevice,
  }) => {
    const change = await prepareChange(api, device, await createDevice());

    await change.makeEdit();

    await change.waitUntilShown();
  });
}
