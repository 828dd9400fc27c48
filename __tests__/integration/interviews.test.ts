import {
  discardInterviewEdit,
  listInterviewers,
} from '../../src/db/interviewRepository';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { InterviewDevice, syncInOrder } from './support/interviews';

let fixture: FairFixture;
let recruiter: InterviewDevice;
let seeker: InterviewDevice;
let id: string;

beforeEach(async () => {
  fixture = await createFairWithExhibitors();
  recruiter = await InterviewDevice.signInRecruiter(
    fixture.fair,
    fixture.cedar,
  );
  seeker = await InterviewDevice.signInSeeker(fixture.fair);
  id = await recruiter.offerInterview(seeker, 0);
  await syncInOrder(recruiter, seeker);
});

function signInOtherRecruiter() {
  return InterviewDevice.signInRecruiter(fixture.fair, fixture.lakeview);
}

test('an answer made offline survives a restart and reaches the booth', async () => {
  seeker.device.proxy.fault = 'reset';
  await seeker.editInterview(id, { status: 'accepted' });
  await seeker.device.restart();

  await syncInOrder(seeker, recruiter);

  expect(await recruiter.getState(id)).toEqual({
    status: 'accepted',
    slotIndex: 0,
  });
});

test('an offer whose response is lost is confirmed by its retry', async () => {
  const otherRecruiter = await signInOtherRecruiter();
  otherRecruiter.device.proxy.fault = 'lostResponse';
  const offerId = await otherRecruiter.offerInterview(seeker, 1);
  await otherRecruiter.device.attemptSync();

  await syncInOrder(otherRecruiter);

  expect(await otherRecruiter.listEntries()).toMatchObject([
    { interview: { id: offerId }, syncState: { status: 'synced' } },
  ]);
});

test('an offer that loses its slot stays on the phone with the reason', async () => {
  const otherRecruiter = await signInOtherRecruiter();
  const offerId = await otherRecruiter.offerInterview(seeker, 0);

  await syncInOrder(otherRecruiter);

  expect(await otherRecruiter.findEntry(offerId)).toMatchObject({
    confirmed: null,
    syncState: { status: 'rejected', errorCode: 'slot_taken' },
  });
});

describe('a move that loses its slot', () => {
  beforeEach(async () => {
    const otherRecruiter = await signInOtherRecruiter();
    await otherRecruiter.offerInterview(seeker, 1);
    await syncInOrder(otherRecruiter);
    await recruiter.moveInterview(id, 1);
    await syncInOrder(recruiter);
  });

  test('leaves the interview at its old time, where answers still arrive', async () => {
    await seeker.editInterview(id, { status: 'accepted' });

    await syncInOrder(seeker, recruiter);

    expect(await recruiter.getState(id)).toEqual({
      status: 'accepted',
      slotIndex: 0,
    });
  });

  test('can be sent again for another slot', async () => {
    await recruiter.moveInterview(id, 2);

    await syncInOrder(recruiter, seeker);

    expect(await seeker.getState(id)).toEqual({
      status: 'offered',
      slotIndex: 2,
    });
  });

  test('can be discarded', async () => {
    await recruiter.device.write(discardInterviewEdit, id);

    expect(await recruiter.device.countUnsentItems()).toBe(0);
  });
});

test('an acceptance that crosses a move shows the new time as an offer', async () => {
  seeker.device.proxy.fault = 'reset';
  await seeker.editInterview(id, { status: 'accepted' });
  await recruiter.moveInterview(id, 3);

  await syncInOrder(recruiter, seeker);

  expect(await seeker.getState(id)).toEqual({
    status: 'offered',
    slotIndex: 3,
  });
});

test('an acceptance that crosses a cancellation shows the cancellation', async () => {
  seeker.device.proxy.fault = 'reset';
  await seeker.editInterview(id, { status: 'accepted' });
  await recruiter.editInterview(id, { status: 'canceled' });

  await syncInOrder(recruiter, seeker);

  expect((await seeker.getState(id)).status).toBe('canceled');
});

test('saving an unchanged interview queues nothing', async () => {
  await recruiter.editInterview(id, {});

  expect(await recruiter.device.countUnsentItems()).toBe(0);
});

test('a colleague who joins can be chosen as the interviewer', async () => {
  await backend.createRecruiter(fixture.cedar);

  await syncInOrder(recruiter);

  expect(
    await listInterviewers(recruiter.device.reader, fixture.cedar.id),
  ).toHaveLength(2);
});

test("a revoked recruiter's phone forgets the booth's interviews", async () => {
  await backend.revokeMembership(recruiter.account);

  await syncInOrder(recruiter);

  expect(await recruiter.listEntries()).toEqual([]);
});
