import type { Account } from '../../dev/backend/BackendClient';
import { assessments } from '../../src/db/schema';
import { assessCandidate } from './support/assessments';
import { backend, createFairWithExhibitors } from './support/backend';
import { TestDevice } from './support/TestDevice';

let seeker: Account;
let device: TestDevice;

beforeEach(async () => {
  const { fair, cedar } = await createFairWithExhibitors();
  const recruiter = await backend.createRecruiter(cedar);
  seeker = await backend.createSeeker({ displayName: 'Maya Ortiz' });
  device = await TestDevice.signIn(recruiter, fair);
  await assessCandidate(device, cedar, {
    seekerCode: seeker.user.profile!.profileCode,
  });
  await device.sync();
  await backend.revokeMembership(recruiter);
  await device.sync();
});

test("a former member keeps a candidate's details", async () => {
  expect(await device.reader.select().from(assessments)).toMatchObject([
    { seeker: { email: seeker.email } },
  ]);
});

test("a former member's phone erases a candidate who deletes their account", async () => {
  await backend.createUserClient(seeker.token).DELETE('/me');

  await device.sync();

  expect(await device.reader.select().from(assessments)).toMatchObject([
    { seeker: null, walkUpName: 'Deleted account' },
  ]);
});
