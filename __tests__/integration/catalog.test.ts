import { eq } from 'drizzle-orm';

import { waitUntil } from '../../dev/waitUntil';
import { hasPulledEndpoints } from '../../src/db/catalogRepository';
import { findPublishedFairs } from '../../src/db/fairRepository';
import { booths, exhibitors, floorPlans, tips } from '../../src/db/schema';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let device: TestDevice;

beforeEach(async () => {
  fixture = await createFairWithExhibitors();
  device = await TestDevice.signIn(await backend.createSeeker(), fixture.fair);
});

test('selecting a fair downloads its exhibitors, booths and tips', async () => {
  expect(await device.reader.$count(exhibitors)).toBe(2);
  expect(await device.reader.$count(booths)).toBe(2);
  expect(await device.reader.$count(tips)).toBeGreaterThanOrEqual(8);
});

describe('after the organizer uploads a floor plan', () => {
  beforeEach(async () => {
    await backend.uploadFloorPlan(fixture.fair.id, [
      { label: '101', x: 0.25, y: 0.75 },
    ]);
    await device.sync();
  });

  test('a sync stores the booth positions', async () => {
    expect(
      await device.reader.select().from(booths).where(eq(booths.label, '101')),
    ).toMatchObject([{ x: 0.25, y: 0.75 }]);
  });

  test('a sync downloads the hall image', async () => {
    const floorPlan = await device.reader.select().from(floorPlans).get();
    const { images } = device.services.fileStore;

    await waitUntil('the hall image', async () => images.size > 0);

    expect([...images.values()]).toEqual([
      device.services.apiBaseUrl + floorPlan!.imageUrl,
    ]);
  });
});

test('a sync removes a withdrawn exhibitor', async () => {
  await backend.withdrawExhibitor(fixture.cedar.id);

  await device.sync();

  expect(await device.reader.select().from(exhibitors)).toMatchObject([
    { id: fixture.lakeview.id },
  ]);
});

test('a sync requests only the endpoint that has changed', async () => {
  await backend.withdrawExhibitor(fixture.cedar.id);
  device.proxy.routes.length = 0;

  await device.sync();

  // Other test files publish fairs on the same server.
  expect(device.proxy.routes.filter(route => route !== 'GET /fairs')).toEqual([
    'GET /notifications',
    `GET /fairs/${fixture.fair.id}/exhibitors`,
  ]);
});

test('a sync updates the details of the active fair', async () => {
  await backend.admin.PATCH('/admin/fairs/{fair_id}', {
    params: { path: { fair_id: fixture.fair.id } },
    body: { venue: 'Hall B' },
  });

  await device.sync();

  expect(device.session.activeFair.getFair()).toMatchObject({
    venue: 'Hall B',
  });
});

describe('an unpublished fair', () => {
  beforeEach(async () => {
    await backend.unpublishFair(fixture.fair.id);
    await device.sync();
  });

  test('stops being active', () => {
    expect(device.session.activeFair.store.getState()).toEqual({
      fair: null,
      unpublishedFair: fixture.fair,
    });
  });

  test('is not active after an offline restart', async () => {
    device.proxy.fault = 'reset';

    await device.restart();

    expect(device.session.activeFair.getFair()).toBeNull();
  });
});

test('a fair selected offline is not downloaded', async () => {
  const otherFair = await backend.createFair();
  device.proxy.fault = 'reset';

  await device.session.selectFair(otherFair);
  await device.attemptSync();

  expect(
    await hasPulledEndpoints(device.reader, otherFair.id, ['exhibitors']),
  ).toBe(false);
});

test('the list of fairs is available offline after a restart', async () => {
  device.proxy.fault = 'reset';

  await device.restart();

  expect(await findPublishedFairs(device.reader)).toContainEqual(fixture.fair);
});
