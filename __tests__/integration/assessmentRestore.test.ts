import type { Account } from '../../dev/backend/BackendClient';
import { deleteAssessment } from '../../src/db/assessmentRepository';
import {
  assessCandidate,
  fetchServerAssessments,
  listVisibleAssessments,
} from './support/assessments';
import { createFairWithExhibitors, type FairFixture } from './support/backend';
import {
  type DedicatedBackend,
  startDedicatedBackend,
} from './support/dedicatedBackend';
import { TestDevice } from './support/TestDevice';

let server: DedicatedBackend;
let fair: FairFixture['fair'];
let cedar: FairFixture['cedar'];
let account: Account;
let device: TestDevice;
let backedUpId: string;

beforeAll(async () => {
  server = await startDedicatedBackend();
});

afterAll(() => server.stop());

beforeEach(async () => {
  ({ fair, cedar } = await createFairWithExhibitors(server.client));
  account = await server.client.createRecruiter(cedar);
  device = await TestDevice.signIn(account, fair, server.client);
  backedUpId = await assessCandidate(device, cedar, { comment: 'Backed up' });
  await device.sync();
  await server.postgres.query(
    'create table backup_assessment as table assessment',
  );
});

async function restoreAndResync() {
  await device.sync();
  await server.postgres.query(`
    delete from assessment;
    insert into assessment table backup_assessment;
    drop table backup_assessment;
  `);
  await server.rotateEpoch();
  await device.sync();
}

test('a phone sends back the assessments and edits that the backup lacks', async () => {
  await assessCandidate(device, cedar, { comment: 'Edited' }, backedUpId);
  await assessCandidate(device, cedar, { comment: 'New' });

  await restoreAndResync();

  const assessments = await fetchServerAssessments(
    account,
    fair.id,
    server.client,
  );
  expect(assessments.map(item => item.comment).sort()).toEqual([
    'Edited',
    'New',
  ]);
});

test('a phone keeps the details of a seeker whom the backup lacks', async () => {
  const { user } = await server.client.createSeeker({
    profile: { resumeUrl: 'https://example.org/cv' },
  });
  await assessCandidate(
    device,
    cedar,
    { seekerCode: user.profile!.profileCode },
    backedUpId,
  );
  await device.sync();
  await server.postgres.query('delete from user_account where id = $1', [
    user.id,
  ]);

  await restoreAndResync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { seeker: { email: user.email, resumeUrl: 'https://example.org/cv' } },
  ]);
});

test('a phone repeats a deletion that the backup lacks', async () => {
  await device.write(deleteAssessment, backedUpId);

  await restoreAndResync();

  expect(await fetchServerAssessments(account, fair.id, server.client)).toEqual(
    [],
  );
});

test("a phone does not send back a colleague's assessment", async () => {
  const colleagueDevice = await TestDevice.signIn(
    await server.client.createRecruiter(cedar),
    fair,
    server.client,
  );
  await assessCandidate(colleagueDevice, cedar);
  await colleagueDevice.sync();

  await restoreAndResync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { id: backedUpId },
  ]);
});
