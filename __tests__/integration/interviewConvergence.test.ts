import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';

import { holdsSlot } from '../../src/screens/interviews/interviewSlots';
import { createFairWithExhibitors } from './support/backend';
import { InterviewDevice, syncInOrder } from './support/interviews';
import { stopDevices } from './support/TestDevice';

const SEED = 20270413;
const RUN_COUNT = 6;
const TEST_TIMEOUT_MS = 600_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant('offer') },
    {
      weight: 3,
      arbitrary: fc.constantFrom('move', 'cancel', 'accept', 'decline'),
    },
    { weight: 4, arbitrary: fc.constant('syncAll') },
    { weight: 2, arbitrary: fc.constant('setFaults') },
  ),
  recruiterIndex: fc.nat(2),
  seekerIndex: fc.nat(1),
  slotIndex: fc.nat(1),
  entryIndex: fc.nat(),
  fault: fc.constantFrom(
    'none',
    'none',
    'reset',
    'lostResponse',
    'serverError',
  ),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer TStep> ? TStep : never;

interface Participants {
  recruiters: InterviewDevice[];
  seekers: InterviewDevice[];
  offers: { id: string; author: InterviewDevice }[];
}

/** Two colleagues at one booth, a recruiter at another, and two seekers. */
async function signInParticipants(): Promise<Participants> {
  const { fair, cedar, lakeview } = await createFairWithExhibitors();
  return {
    recruiters: await Promise.all(
      [cedar, cedar, lakeview].map(exhibitor =>
        InterviewDevice.signInRecruiter(fair, exhibitor),
      ),
    ),
    seekers: [
      await InterviewDevice.signInSeeker(fair),
      await InterviewDevice.signInSeeker(fair),
    ],
    offers: [],
  };
}

async function pickOpenInterviewId(device: InterviewDevice, index: number) {
  const entries = (await device.listEntries()).filter(
    ({ interview }) => interview.status !== 'canceled',
  );
  return entries[index % entries.length]?.interview.id;
}

async function runStep(
  step: Step,
  { recruiters, seekers, offers }: Participants,
) {
  const recruiter = recruiters[step.recruiterIndex]!;
  const seeker = seekers[step.seekerIndex]!;
  const boothId = await pickOpenInterviewId(recruiter, step.entryIndex);
  const ownId = await pickOpenInterviewId(seeker, step.entryIndex);
  switch (step.action) {
    case 'offer':
      return offers.push({
        id: await recruiter.offerInterview(seeker, step.slotIndex),
        author: recruiter,
      });
    case 'move':
      return boothId && recruiter.moveInterview(boothId, step.slotIndex);
    case 'cancel':
      return (
        boothId && recruiter.editInterview(boothId, { status: 'canceled' })
      );
    case 'accept':
      return ownId && seeker.editInterview(ownId, { status: 'accepted' });
    case 'decline':
      return ownId && seeker.editInterview(ownId, { status: 'declined' });
    case 'syncAll':
      return Promise.all(
        [...recruiters, ...seekers].map(({ device }) => device.attemptSync()),
      );
    case 'setFaults':
      recruiter.device.proxy.fault = step.fault;
      seeker.device.proxy.fault = step.fault;
  }
}

async function listHeldInterviews(devices: InterviewDevice[]) {
  const entries = await Promise.all(
    devices.map(device => device.listEntries()),
  );
  return entries
    .flat()
    .flatMap(({ confirmed }) => confirmed ?? [])
    .filter(holdsSlot);
}

async function checkRun(steps: Step[]) {
  const participants = await signInParticipants();
  const { recruiters, seekers, offers } = participants;
  for (const step of steps) {
    await runStep(step, participants);
  }
  await syncInOrder(...recruiters, ...seekers, ...recruiters, ...seekers);

  const booked = await listHeldInterviews(recruiters.slice(1));
  const bookings = booked.flatMap(
    ({ seekerCode, interviewerId, exhibitorId, startsAt }) => [
      `${seekerCode} ${startsAt}`,
      `${interviewerId} ${startsAt}`,
      `${seekerCode} ${exhibitorId}`,
    ],
  );
  expect(uniq(bookings)).toEqual(bookings);
  expect(new Set(await listHeldInterviews(seekers))).toEqual(new Set(booked));
  for (const { id, author } of offers) {
    const { syncState } = (await author.findEntry(id))!;
    expect(['synced', 'rejected']).toContain(syncState.status);
  }
}

test(
  'through outages, no one is booked twice and every offer is confirmed or refused',
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
          checkRun,
        )
        .afterEach(stopDevices),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  TEST_TIMEOUT_MS,
);
