import { Client } from 'pg';

import { type Account, BackendClient } from '../../dev/backend/BackendClient';
import type { Backend } from '../../dev/backend/backendProcesses';
import { startBackend } from '../../dev/backend/startBackend';
import { deleteAssessment } from '../../src/db/assessmentRepository';
import {
  assessCandidate,
  fetchServerAssessments,
  listVisibleAssessments,
} from './support/assessments';
import { createFairWithExhibitors, type FairFixture } from './support/backend';
import { TestDevice } from './support/TestDevice';

// A new epoch affects every client, so this file has a server of its own.
let server: Backend;
let client: BackendClient;
let postgres: Client;
let fair: FairFixture['fair'];
let cedar: FairFixture['cedar'];
let account: Account;
let device: TestDevice;
let backedUpId: string;

beforeAll(async () => {
  server = await startBackend();
  client = new BackendClient(server.connection);
  postgres = new Client(server.connection.databaseUrl);
  await postgres.connect();
});

afterAll(async () => {
  await postgres.end();
  await server.stop();
});

beforeEach(async () => {
  ({ fair, cedar } = await createFairWithExhibitors(client));
  account = await client.createRecruiter(cedar);
  device = await TestDevice.signIn(account, fair, client);
  backedUpId = await assessCandidate(device, cedar, { comment: 'Backed up' });
  await device.sync();
  await postgres.query('create table backup_assessment as table assessment');
});

async function restoreAndResync() {
  await device.sync();
  await postgres.query(`
    delete from assessment;
    insert into assessment table backup_assessment;
    drop table backup_assessment;
  `);
  await server.runCommand('rotate-epoch');
  // The first sync queues what the snapshot lacks, and the second pushes it.
  await device.sync();
  await device.sync();
}

test('a phone sends back the assessments and edits that the backup lacks', async () => {
  await assessCandidate(device, cedar, { comment: 'Edited' }, backedUpId);
  await assessCandidate(device, cedar, { comment: 'New' });

  await restoreAndResync();

  const assessments = await fetchServerAssessments(account, fair.id, client);
  expect(assessments.map(item => item.comment).sort()).toEqual([
    'Edited',
    'New',
  ]);
});

test('a phone repeats a deletion that the backup lacks', async () => {
  await device.write(deleteAssessment, backedUpId);

  await restoreAndResync();

  expect(await fetchServerAssessments(account, fair.id, client)).toEqual([]);
});

test("a phone does not send back a colleague's assessment", async () => {
  const colleagueDevice = await TestDevice.signIn(
    await client.createRecruiter(cedar),
    fair,
    client,
  );
  await assessCandidate(colleagueDevice, cedar);
  await colleagueDevice.sync();

  await restoreAndResync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { id: backedUpId },
  ]);
});
