import { randomUUID } from 'node:crypto';

import type {
  Booth,
  Exhibitor,
  Fair,
  FloorPlan,
  Membership,
  User,
} from '../../src/api/types';

export const FAIR_ID = '00000000-0000-4000-8000-000000000001';
const FLOOR_PLAN_ID = '00000000-0000-4000-8000-000000000002';
export const EPOCH = 'epoch';
export const BASE_TIMESTAMP = '2030-04-13T14:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    authSubject: id,
    role: 'seeker',
    displayName: 'Maya Ortiz',
    email: 'maya@example.com',
    createdAt: BASE_TIMESTAMP,
    profile: {
      profileCode: 'ABC234',
      certArea: '',
      gradePrefs: [],
      resumeUrl: null,
      phone: '',
      university: '',
    },
    memberships: [],
    revision: 1,
    fieldUpdatedAt: {},
    ...overrides,
  };
}

export function buildMembership(
  overrides: Partial<Membership> = {},
): Membership {
  return {
    id: randomUUID(),
    fairId: FAIR_ID,
    fairName: 'Spring Teacher Fair',
    fairTimeZone: 'America/Chicago',
    fairEndsAt: buildFair().endsAt,
    isFairPublished: true,
    exhibitorId: randomUUID(),
    exhibitorName: 'Cedar Ridge ISD',
    ...overrides,
  };
}

export function buildRecruiter(overrides: Partial<User> = {}): User {
  return buildUser({
    role: 'recruiter',
    displayName: 'Dana Reyes',
    email: 'dana@example.com',
    profile: null,
    memberships: [buildMembership()],
    ...overrides,
  });
}

export function buildFair(overrides: Partial<Fair> = {}): Fair {
  return {
    id: FAIR_ID,
    name: 'Spring Teacher Fair',
    startsAt: BASE_TIMESTAMP,
    endsAt: '2030-04-13T21:00:00.000Z',
    timeZone: 'America/Chicago',
    venue: 'Palmer Events Center',
    city: 'Austin',
    floorPlanId: null,
    published: true,
    hasRecruiterAccess: true,
    about: '',
    hasInterviews: true,
    interviewsStartAt: BASE_TIMESTAMP,
    interviewsEndAt: '2030-04-13T21:00:00.000Z',
    interviewSlotMinutes: 30,
    ...overrides,
  };
}

export function buildExhibitor(overrides: Partial<Exhibitor> = {}): Exhibitor {
  return {
    id: randomUUID(),
    fairId: FAIR_ID,
    name: 'Cedar Ridge ISD',
    type: 'district',
    description: '',
    city: '',
    state: '',
    gradeLevels: [],
    subjects: [],
    regions: [],
    incentives: [],
    openPositions: null,
    startingSalary: null,
    website: null,
    applicationUrl: null,
    contactEmail: null,
    logoUrl: null,
    boothId: null,
    updatedAt: BASE_TIMESTAMP,
    ...overrides,
  };
}

export function buildBooth(overrides: Partial<Booth> = {}): Booth {
  return {
    id: randomUUID(),
    floorPlanId: FLOOR_PLAN_ID,
    label: '101',
    x: 0.5,
    y: 0.5,
    ...overrides,
  };
}

export function buildFloorPlan(overrides: Partial<FloorPlan> = {}): FloorPlan {
  return {
    id: FLOOR_PLAN_ID,
    imageUrl: '/media/hall.png',
    widthPx: 1000,
    heightPx: 1400,
    version: 1,
    entrancePosition: null,
    ...overrides,
  };
}

export function buildSnapshot<TItem>(items: TItem[]) {
  return {
    items,
    deletedIds: [],
    cursor: `${EPOCH}.scope.1`,
    isSnapshot: true,
  };
}
