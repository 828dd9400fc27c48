import { act } from '@testing-library/react-native';

import type { Interview } from '../../src/api/types';
import {
  applyInterviewDelta,
  SEEKER_SCOPE_ID,
} from '../../src/db/interviewSyncRepository';
import type { Transaction } from '../../src/db/database';
import type { UserSession } from '../../src/session/UserSession';
import { BASE_TIMESTAMP, buildSnapshot, FAIR_ID } from './factories';

const SLOT_MS = 1_800_000;

/** An offer for a slot of `buildFair()`, whose slot 0 is at 9:00 AM. */
export function buildOffer(
  slotIndex: number,
  overrides: Partial<Interview> = {},
): Interview {
  const startMs = Date.parse(BASE_TIMESTAMP) + slotIndex * SLOT_MS;
  return {
    id: 'interview',
    fairId: FAIR_ID,
    exhibitorId: 'cedar',
    exhibitorName: 'Cedar Ridge',
    isPrivate: false,
    seekerCode: 'ABC234',
    isWalkUp: false,
    candidateName: 'Maya Ortiz',
    assessmentId: null,
    interviewerId: 'dana',
    interviewerName: 'Dana Whitfield',
    interviewerEmail: null,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + SLOT_MS).toISOString(),
    location: 'Table 4',
    status: 'offered',
    cancelReason: null,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Stores `items` as a first pull would. */
export function storeSeekerInterviews(
  transaction: Transaction,
  items: Interview[],
) {
  return applyInterviewDelta(transaction, SEEKER_SCOPE_ID, {
    ...buildSnapshot(items),
    interviewers: [],
  });
}

export function receiveInterviews(session: UserSession, items: Interview[]) {
  return act(() =>
    session.database.runInTransaction(transaction =>
      storeSeekerInterviews(transaction, items),
    ),
  );
}
