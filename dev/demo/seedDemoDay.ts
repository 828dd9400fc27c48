import { randomUUID } from 'node:crypto';

import type { AssessmentInput } from '../../src/api/types';
import type {
  Account,
  BackendClient,
  Exhibitor,
  Fair,
} from '../backend/BackendClient';
import {
  acceptOffer,
  getSlotStart,
  putInterview,
  putOffer,
} from '../backend/interviewWrites';
import { generateExhibitors } from './exhibitors';
import { type DemoData, getFairHours } from './seedDemoData';

const HOUR_MS = 3_600_000;
const SLOT_MS = HOUR_MS / 2;

/** Indexes into the demo's exhibitors. The first `VISITED_COUNT` are visited. */
const FAVORITE_INDEXES = [14, 0, 7, 31, 42, 58, 77, 96];
const VISITED_COUNT = 3;

const CANDIDATES = [
  { displayName: 'Jordan Rivera', certArea: 'Special education', overall: 5 },
  { displayName: 'Priya Nair', certArea: 'Science', overall: 4 },
  { displayName: 'Sam Lindqvist', certArea: 'Spanish', overall: 4 },
  { displayName: 'Theo Brandt', certArea: 'Math', overall: 2 },
];

const COMMENTS = [
  'Concrete examples from student teaching.',
  'Wants to coach. Available from August.',
  'Asked good questions about mentoring.',
];

/** Six hours that began 2 to 2.5 hours ago, in this computer's time zone. Slot 4 is under way. */
export function getRunningFairHours(): Pick<
  Fair,
  'startsAt' | 'endsAt' | 'timeZone'
> {
  const startMs = Math.floor(Date.now() / SLOT_MS) * SLOT_MS - 2 * HOUR_MS;
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 6 * HOUR_MS).toISOString(),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

async function markVisited(
  api: BackendClient,
  seeker: Account,
  exhibitors: Exhibitor[],
): Promise<void> {
  const updatedAt = new Date().toISOString();
  await api.createUserClient(seeker.token).PUT('/visits', {
    body: {
      items: exhibitors.map(({ id }, index) => ({
        exhibitorId: id,
        isVisited: true,
        stopNumber: index + 1,
        updatedAt,
      })),
    },
  });
}

/** Gives the seeker a route, notes, and one interview each that is over, accepted, offered and private. */
export async function seedSeekerDay(
  api: BackendClient,
  { fair, exhibitors, seeker, recruiter }: DemoData,
): Promise<void> {
  const favorites = FAVORITE_INDEXES.map(index => exhibitors[index]!);
  await api.addFavorites(seeker, favorites);
  await markVisited(api, seeker, favorites.slice(0, VISITED_COUNT));
  await api.putNote(
    seeker,
    favorites[1]!.id,
    'Two openings in 7th grade math. Ask about the mentor program.',
  );

  const earlyRecruiter = await api.createRecruiter(favorites[0]!, {
    displayName: 'Luis Herrera',
  });
  const lateRecruiter = await api.createRecruiter(favorites[2]!, {
    displayName: 'Grace Tanaka',
  });
  const pastOffer = await putOffer(api, earlyRecruiter, seeker, {
    startsAt: getSlotStart(fair, 2),
  });
  await acceptOffer(api, seeker, pastOffer);
  const nextOffer = await putOffer(api, recruiter, seeker, {
    startsAt: getSlotStart(fair, 6),
    location: 'Table 4, Hall B',
  });
  await acceptOffer(api, seeker, nextOffer);
  await putOffer(api, lateRecruiter, seeker, {
    startsAt: getSlotStart(fair, 8),
    location: 'Room 210',
  });
  await putInterview(api, seeker, {
    id: randomUUID(),
    status: 'accepted',
    exhibitorId: favorites[3]!.id,
    startsAt: getSlotStart(fair, 10),
    interviewerName: 'Ms. Alvarez',
  });
}

/** Gives the recruiter two colleagues, a morning of assessments and an afternoon of interviews. */
export async function seedBoothDay(
  api: BackendClient,
  { fair, seeker, recruiter, recruiterExhibitor }: DemoData,
): Promise<void> {
  const team = [recruiter];
  for (const displayName of ['Elena Ruiz', 'Marcus Bell']) {
    team.push(await api.createRecruiter(recruiterExhibitor, { displayName }));
  }
  let assessmentCount = 0;

  async function assess(
    author: Account,
    overall: number,
    identity: Partial<AssessmentInput>,
  ): Promise<void> {
    assessmentCount++;
    const timestamp = new Date(
      Date.parse(fair.startsAt) + (assessmentCount * HOUR_MS) / 6,
    ).toISOString();
    const item: AssessmentInput = {
      id: randomUUID(),
      exhibitorId: recruiterExhibitor.id,
      overall,
      comment: overall > 2 ? COMMENTS[assessmentCount % COMMENTS.length]! : '',
      followUp: overall > 3 ? 'interview' : 'none',
      createdAt: timestamp,
      updatedAt: timestamp,
      deleted: false,
      ...identity,
    };
    await api.createUserClient(author.token).POST('/assessments/sync', {
      body: { fairId: fair.id, items: [item] },
    });
  }

  for (const [index, author] of team.entries()) {
    await assess(author, index === 1 ? 4 : 5, {
      seekerCode: seeker.user.profile!.profileCode,
    });
  }
  await assess(recruiter, 3, { walkUpName: 'Chris Delgado' });

  const candidates: Account[] = [];
  for (const { displayName, certArea, overall } of CANDIDATES) {
    const candidate = await api.createSeeker({
      displayName,
      profile: { certArea, gradePrefs: ['High school'] },
    });
    const identity = { seekerCode: candidate.user.profile!.profileCode };
    await assess(team[candidates.length % team.length]!, overall, identity);
    candidates.push(candidate);
  }
  const acceptedOffer = await putOffer(api, team[1]!, candidates[0]!, {
    startsAt: getSlotStart(fair, 6),
    location: 'Table 5, Hall B',
  });
  await acceptOffer(api, candidates[0]!, acceptedOffer);
  await putOffer(api, recruiter, candidates[1]!, {
    startsAt: getSlotStart(fair, 7),
    location: 'Table 4, Hall B',
  });
}

/** Adds a fair of three weeks ago, whose follow-up the seeker has not finished. */
export async function seedEndedFair(
  api: BackendClient,
  { seeker }: DemoData,
): Promise<void> {
  const fair = await api.createFair({
    name: 'Puget Sound Teacher Job Fair',
    venue: 'Harborview Exhibition Hall',
    city: 'Tacoma',
    ...getFairHours(-21),
  });
  const exhibitors = await api.importExhibitors(
    fair.id,
    generateExhibitors().slice(-12),
  );
  await markVisited(api, seeker, exhibitors.slice(0, 2));
  await api.putNote(seeker, exhibitors[0]!.id, 'Send my portfolio by Friday.');
}
