import { range } from 'es-toolkit/math';

import { storeAssessments } from '../../src/db/assessmentSyncRepository';
import { enqueueTable } from '../../src/db/outboxRepository';
import { SessionManager } from '../../src/session/SessionManager';
import { MAX_BATCH_SIZE } from '../../src/sync/engine/pushOutbox';
import {
  buildAssessment,
  buildAuthor,
  EXHIBITOR_ID,
} from '../support/assessments';
import { buildSnapshot, EPOCH } from '../support/factories';
import { createSignedInServices } from '../support/testServices';

const ROUTE = 'POST /assessments/sync';
const CURSOR = `${EPOCH}.${EXHIBITOR_ID.replaceAll('-', '')}.1`;

let manager: SessionManager;

afterEach(() => manager.stop());

test("a push asks only for the changes since its previous batch's response", async () => {
  const services = await createSignedInServices({ user: buildAuthor() });
  const { api } = services;
  api.announce({});
  api.on(ROUTE, ({ body }) => ({
    body: {
      ...buildSnapshot([]),
      cursor: CURSOR,
      results: body.items.map(({ id }) => ({
        id,
        status: 'accepted',
        item: buildAssessment({ id }),
      })),
    },
  }));
  manager = new SessionManager(services);
  await manager.start();
  const { database, syncEngine } = manager.getSession()!;
  await syncEngine.waitUntilIdle();

  await database.runInTransaction(async transaction => {
    const rows = range(MAX_BATCH_SIZE + 1).map(() => buildAssessment());
    await storeAssessments(transaction, rows);
    await enqueueTable(transaction, 'assessment');
  });
  await syncEngine.sync();

  const pushes = api.requests.filter(
    ({ route, body }) => route === ROUTE && body.items.length > 0,
  );
  expect(pushes.map(({ body }) => body.since)).toEqual([undefined, CURSOR]);
});
