import {
  dismissFavoriteChanges,
  listFavoriteChanges,
} from '../../src/db/favoriteChangeRepository';
import { setFavorite } from '../../src/db/favoriteRepository';
import { listSeekerInterviews } from '../../src/db/seekerInterviewQueries';
import { describeInterviewChange } from '../../src/screens/myDay/myDayText';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { InterviewDevice, syncInOrder } from './support/interviews';

let fixture: FairFixture;
let seeker: InterviewDevice;

beforeEach(async () => {
  fixture = await createFairWithExhibitors();
  seeker = await InterviewDevice.signInSeeker(fixture.fair);
});

describe('an answer made offline', () => {
  let recruiter: InterviewDevice;
  let id: string;

  beforeEach(async () => {
    recruiter = await InterviewDevice.signInRecruiter(
      fixture.fair,
      fixture.cedar,
    );
    id = await recruiter.offerInterview(seeker, 0);
    await syncInOrder(recruiter, seeker);
    seeker.device.proxy.fault = 'reset';
    await seeker.editInterview(id, { status: 'accepted' });
  });

  async function syncAndDescribeChange() {
    await syncInOrder(recruiter, seeker);
    const [entry] = await listSeekerInterviews(seeker.device.reader);
    return (
      entry.change &&
      describeInterviewChange(entry, fixture.fair.timeZone).message
    );
  }

  test('leaves nothing to announce', async () => {
    expect(await syncAndDescribeChange()).toBeNull();
  });

  test('that crossed a move is asked for again', async () => {
    await recruiter.moveInterview(id, 3);

    expect(await syncAndDescribeChange()).toContain(
      'You accepted the old time',
    );
  });

  test('that crossed a cancellation is said not to count', async () => {
    await recruiter.editInterview(id, { status: 'canceled' });

    expect(await syncAndDescribeChange()).toContain(
      'Your acceptance no longer counts',
    );
  });
});

describe('a favorite', () => {
  beforeEach(async () => {
    await backend.moveExhibitor(fixture.cedar.id, 'A1');
    await seeker.device.sync();
    await seeker.device.write(setFavorite, {
      exhibitorId: fixture.cedar.id,
      isFavorite: true,
    });
  });

  async function syncAndListChanges() {
    await seeker.device.sync();
    return listFavoriteChanges(seeker.device.reader, fixture.fair.id);
  }

  async function moveFavorite(boothLabel: string) {
    await backend.moveExhibitor(fixture.cedar.id, boothLabel);
    return syncAndListChanges();
  }

  test('that withdrew is announced after a restart', async () => {
    await backend.withdrawExhibitor(fixture.cedar.id);
    await seeker.device.restart();

    expect(await syncAndListChanges()).toMatchObject([
      { name: fixture.cedar.name, current: null },
    ]);
  });

  test('that moved twice is announced from its first booth', async () => {
    await moveFavorite('B2');

    expect(await moveFavorite('C3')).toMatchObject([
      { previousBoothLabel: 'A1', current: { boothLabel: 'C3' } },
    ]);
  });

  test('that moved back is not announced', async () => {
    await moveFavorite('B2');

    expect(await moveFavorite('A1')).toEqual([]);
  });

  test('whose move was dismissed is not announced by a change to another exhibitor', async () => {
    await moveFavorite('B2');
    await seeker.device.write(dismissFavoriteChanges, [fixture.cedar.id]);

    await backend.moveExhibitor(fixture.lakeview.id, 'D4');

    expect(await syncAndListChanges()).toEqual([]);
  });
});
