import type { Account } from '../../dev/backend/BackendClient';
import { deleteAssessment } from '../../src/db/assessmentRepository';
import { assessmentResource } from '../../src/sync/resources/assessments';
import {
  assessCandidate,
  fetchServerAssessments,
  listVisibleAssessments,
} from './support/assessments';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { TestDevice } from './support/TestDevice';

let fair: FairFixture['fair'];
let cedar: FairFixture['cedar'];
let account: Account;
let device: TestDevice;

beforeEach(async () => {
  ({ fair, cedar } = await createFairWithExhibitors());
  account = await backend.createRecruiter(cedar);
  device = await TestDevice.signIn(account, fair);
});

async function assessOffline(assessmentCount: number) {
  device.proxy.fault = 'reset';
  for (let index = 0; index < assessmentCount; index++) {
    await assessCandidate(device, cedar, { walkUpName: `Candidate ${index}` });
  }
}

async function signInColleague() {
  return TestDevice.signIn(await backend.createRecruiter(cedar), fair);
}

test('200 offline assessments with one invalid sync as 199 accepted and one rejected', async () => {
  await assessOffline(199);
  const invalidId = await assessCandidate(device, cedar, { overall: 6 });

  await device.reconnect();

  const assessments = await listVisibleAssessments(device, fair.id);
  expect(
    assessments.filter(item => item.syncState.status !== 'synced'),
  ).toMatchObject([
    {
      id: invalidId,
      overall: 6,
      syncState: {
        status: 'rejected',
        message: expect.stringMatching(/overall/i),
      },
    },
  ]);
  expect(await fetchServerAssessments(account, fair.id)).toHaveLength(199);
});

test('resending a batch whose response was lost creates no duplicate', async () => {
  await assessOffline(200);
  device.proxy.fault = 'lostResponse';
  await expect(assessmentResource.push(device.session)).rejects.toThrow(
    'Needs connection',
  );
  expect(await fetchServerAssessments(account, fair.id)).toHaveLength(200);
  expect(await device.countUnsentItems()).toBe(200);

  await device.reconnect();

  expect(await fetchServerAssessments(account, fair.id)).toHaveLength(200);
  expect(await device.countUnsentItems()).toBe(0);
});

test('more than 200 queued assessments are all accepted', async () => {
  await assessOffline(201);

  await device.reconnect();

  expect(await fetchServerAssessments(account, fair.id)).toHaveLength(201);
});

test('a push is not followed by a pull of its own change', async () => {
  await device.sync();
  device.proxy.routes.length = 0;

  await assessCandidate(device, cedar);
  await device.sync();
  await device.sync();

  expect(
    device.proxy.routes.filter(route => route === 'POST /assessments/sync'),
  ).toHaveLength(1);
});

test("a push stores a colleague's earlier assessment", async () => {
  const colleagueDevice = await signInColleague();
  await assessCandidate(colleagueDevice, cedar);
  await colleagueDevice.sync();
  await device.session.syncEngine.stop();
  await assessCandidate(device, cedar);

  await assessmentResource.push(device.session);

  expect(await listVisibleAssessments(device, fair.id)).toHaveLength(2);
});

test('a corrected assessment is accepted', async () => {
  const id = await assessCandidate(device, cedar, { overall: 6 });
  await device.sync();

  await assessCandidate(device, cedar, { overall: 5 }, id);
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { overall: 5, syncState: { status: 'synced' } },
  ]);
});

test('a pull does not replace a rejected edit', async () => {
  const id = await assessCandidate(device, cedar, { comment: 'Stored' });
  await device.sync();
  await assessCandidate(device, cedar, { comment: 'Rejected', overall: 6 }, id);
  await device.sync();
  const otherDevice = await TestDevice.signIn(account, fair);
  await assessCandidate(otherDevice, cedar, { comment: 'Other phone' }, id);
  await otherDevice.sync();

  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { comment: 'Rejected' },
  ]);
});

test('a stored assessment with a rejected edit can be deleted', async () => {
  const id = await assessCandidate(device, cedar);
  await device.sync();
  await assessCandidate(device, cedar, { overall: 6 }, id);

  await device.write(deleteAssessment, id);
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toEqual([]);
  expect(await fetchServerAssessments(account, fair.id)).toEqual([]);
});

test('an assessment that was never accepted can be deleted', async () => {
  const id = await assessCandidate(device, cedar, { overall: 6 });

  await device.write(deleteAssessment, id);
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toEqual([]);
  expect(await device.countUnsentItems()).toBe(0);
});

test('an assessment past the limit on unknown codes is queued again for the next poll', async () => {
  device.proxy.fault = 'reset';
  for (let index = 10; index <= 40; index++) {
    await assessCandidate(device, cedar, { seekerCode: `ZZ00${index}` });
  }
  await device.reconnect();
  await device.session.syncEngine.stop();

  await device.write(assessmentResource.requeueRejected!, undefined);

  const assessments = await listVisibleAssessments(device, fair.id);
  expect(
    assessments.filter(item => item.syncState.status !== 'synced'),
  ).toMatchObject([{ syncState: { status: 'pending' } }]);
});

test("a code entered offline gets the seeker's details at sync", async () => {
  const { user } = await backend.createSeeker({ displayName: 'Jordan Rivera' });

  await assessCandidate(device, cedar, {
    seekerCode: user.profile!.profileCode,
    walkUpName: 'Jordan',
  });
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { seeker: { displayName: 'Jordan Rivera', email: user.email } },
  ]);
});

test('an unknown code is stored as a walk-up and marked', async () => {
  await assessCandidate(device, cedar, {
    seekerCode: 'ZZZZZZ',
    walkUpName: 'Sam Okafor',
  });
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    {
      walkUpName: 'Sam Okafor',
      isCodeUnknown: true,
      syncState: { status: 'synced' },
    },
  ]);
});

test("a deleted account's name is removed from the phone", async () => {
  const seeker = await backend.createSeeker({ displayName: 'Jordan Rivera' });
  await assessCandidate(device, cedar, {
    seekerCode: seeker.user.profile!.profileCode,
    walkUpName: 'Jordan Rivera',
  });
  await device.sync();

  await backend.createUserClient(seeker.token).DELETE('/me');
  await device.sync();

  expect(await listVisibleAssessments(device, fair.id)).toMatchObject([
    { walkUpName: 'Deleted account', seeker: null, overall: 4 },
  ]);
});

test("a deletion reaches a colleague's phone", async () => {
  const id = await assessCandidate(device, cedar);
  await device.sync();
  const colleagueDevice = await signInColleague();
  expect(await listVisibleAssessments(colleagueDevice, fair.id)).toHaveLength(
    1,
  );

  await device.write(deleteAssessment, id);
  await device.sync();
  await colleagueDevice.sync();

  expect(await listVisibleAssessments(colleagueDevice, fair.id)).toEqual([]);
});

test('assessments of an unpublished fair still sync', async () => {
  const colleagueDevice = await signInColleague();
  await backend.unpublishFair(fair.id);

  const id = await assessCandidate(device, cedar);
  await device.sync();
  await colleagueDevice.sync();

  expect(await listVisibleAssessments(colleagueDevice, fair.id)).toMatchObject([
    { id },
  ]);
});

test('a stale second phone changes only the field that it edited', async () => {
  const id = await assessCandidate(device, cedar);
  await device.sync();
  const staleDevice = await TestDevice.signIn(account, fair);
  await assessCandidate(device, cedar, { comment: 'Coaches track' }, id);
  await device.sync();

  await assessCandidate(staleDevice, cedar, { overall: 2 }, id);
  await staleDevice.sync();

  expect(await fetchServerAssessments(account, fair.id)).toMatchObject([
    { comment: 'Coaches track', overall: 2 },
  ]);
});
