import { booths, exhibitors, floorPlans } from '../../src/db/schema';
import { SessionManager } from '../../src/session/SessionManager';
import type { UserSession } from '../../src/session/UserSession';
import {
  buildBooth,
  buildExhibitor,
  buildFloorPlan,
  buildSnapshot,
  EPOCH,
  FAIR_ID,
} from '../support/factories';
import type { FakeApi } from '../support/FakeApi';
import { createSignedInServices } from '../support/testServices';

const LATER_CURSOR = `${EPOCH}.scope.2`;
const exhibitor = buildExhibitor();

let api: FakeApi;
let manager: SessionManager;
let session: UserSession;

beforeEach(async () => {
  const services = await createSignedInServices({
    catalog: { booths: [buildBooth({ x: 0.1 })], floorPlan: buildFloorPlan() },
  });
  api = services.api;
  manager = new SessionManager(services);
  await manager.start();
  session = manager.getSession()!;
});

afterEach(() => manager.stop());

function announceChanges(...endpoints: string[]) {
  api.announce(
    Object.fromEntries(
      endpoints.map(endpoint => [`${endpoint}:${FAIR_ID}`, 1]),
    ),
  );
}

function respondWith(endpoint: string, items: unknown[], overrides = {}) {
  api.on(`GET /fairs/${FAIR_ID}/${endpoint}`, {
    body: { ...buildSnapshot(items), ...overrides },
  });
}

test('a new plan is not stored while the request for its booths fails', async () => {
  announceChanges('floor-plan', 'booths');
  respondWith('floor-plan', [buildFloorPlan({ version: 2 })]);

  await session.syncEngine.sync();

  expect(await session.database.reader.select().from(floorPlans)).toMatchObject(
    [{ version: 1 }],
  );
});

test('a response that is newer than the announcement is stored with the other endpoints', async () => {
  announceChanges('floor-plan');
  respondWith('floor-plan', [buildFloorPlan({ version: 3 })], {
    cursor: LATER_CURSOR,
  });
  respondWith('booths', [buildBooth({ x: 0.9 })], { cursor: LATER_CURSOR });
  respondWith('exhibitors', [], { cursor: LATER_CURSOR });

  await session.syncEngine.sync();

  expect(await session.database.reader.select().from(booths)).toMatchObject([
    { x: 0.9 },
  ]);
});

test('responses of different revisions are not stored', async () => {
  announceChanges('exhibitors', 'booths', 'floor-plan');
  respondWith('exhibitors', [exhibitor], { cursor: LATER_CURSOR });
  respondWith('booths', []);
  respondWith('floor-plan', []);

  await session.syncEngine.sync();

  expect(await session.database.reader.$count(exhibitors)).toBe(0);
});

test('the exhibitors are stored while the tips and logos fail', async () => {
  announceChanges('exhibitors', 'tips', 'logos');
  respondWith('exhibitors', [exhibitor]);

  await session.syncEngine.sync();

  expect(await session.database.reader.$count(exhibitors)).toBe(1);
});
