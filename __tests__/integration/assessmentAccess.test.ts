import type { Account } from '../../dev/backend/BackendClient';
import { listUnsentFairIds } from '../../src/db/assessmentQueries';
import { deleteAssessment } from '../../src/db/assessmentRepository';
import { assessments } from '../../src/db/schema';
import {
  assessCandidate,
  fetchServerAssessments,
  grantMembership,
  listVisibleAssessments,
} from './support/assessments';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { TestDevice } from './support/TestDevice';

let fixture: FairFixture;
let account: Account;
let colleague: Account;
let device: TestDevice;
let syncedId: string;
let unsentId: string;

// The phone has a colleague's row, a synced row and an unsent row when access ends.
beforeEach(async () => {
  fixture = await createFairWithExhibitors();
  const { fair, cedar } = fixture;
  colleague = await backend.createRecruiter(cedar);
  const colleagueDevice = await TestDevice.signIn(colleague, fair);
  await assessCandidate(colleagueDevice, cedar);
  await colleagueDevice.sync();

  account = await backend.createRecruiter(cedar);
  device = await TestDevice.signIn(account, fair);
  syncedId = await assessCandidate(device, cedar);
  await device.sync();
  device.proxy.fault = 'reset';
  unsentId = await assessCandidate(device, cedar, { comment: 'Unsent' });
  await backend.revokeMembership(account);
});

describe('a revoked recruiter', () => {
  beforeEach(() => device.reconnect());

  test('sees only the unsent assessment, with the reason', async () => {
    expect(await listVisibleAssessments(device, fixture.fair.id)).toMatchObject(
      [
        {
          id: unsentId,
          comment: 'Unsent',
          syncState: {
            status: 'rejected',
            errorCode: 'membership_required',
            message: expect.any(String),
          },
        },
      ],
    );
  });

  test('can still reach the fair from Me', async () => {
    expect(await listUnsentFairIds(device.reader)).toEqual([fixture.fair.id]);
  });

  test("has no colleague's row left on the phone", async () => {
    const rows = await device.reader.select().from(assessments);

    expect(rows.map(row => row.id).sort()).toEqual([syncedId, unsentId].sort());
  });

  test('has nothing unsent after deleting the unsent assessment', async () => {
    await device.write(deleteAssessment, unsentId);
    await device.sync();

    expect(await device.countUnsentItems()).toBe(0);
  });

  test('syncs everything again after regaining the membership', async () => {
    await grantMembership(account, fixture.cedar);

    // The first sync queues the rejected row again, and the second pushes it.
    await device.sync();
    await device.sync();

    expect(await listVisibleAssessments(device, fixture.fair.id)).toHaveLength(
      3,
    );
    expect(
      await fetchServerAssessments(colleague, fixture.fair.id),
    ).toHaveLength(3);
  });
});

describe('a recruiter moved to another exhibitor', () => {
  beforeEach(async () => {
    await grantMembership(account, fixture.lakeview);
    await device.reconnect();
  });

  test('takes no assessment along', async () => {
    expect(await fetchServerAssessments(account, fixture.fair.id)).toEqual([]);
  });

  test('sees only the unsent assessment, with the reason', async () => {
    expect(await listVisibleAssessments(device, fixture.fair.id)).toMatchObject(
      [
        {
          id: unsentId,
          syncState: { status: 'rejected', errorCode: 'exhibitor_mismatch' },
        },
      ],
    );
  });

  test('syncs new assessments for the new exhibitor', async () => {
    const id = await assessCandidate(device, fixture.lakeview);
    await device.sync();

    expect(
      await fetchServerAssessments(account, fixture.fair.id),
    ).toMatchObject([{ id, exhibitorId: fixture.lakeview.id }]);
  });
});
