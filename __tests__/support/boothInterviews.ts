import type { Interview } from '../../src/api/types';
import type { InterviewEntry } from '../../src/db/interviewRepository';
import {
  getSlotTimes,
  type Slot,
} from '../../src/screens/interviews/interviewSlots';
import { EXHIBITOR_ID, RECRUITER_ID } from './assessments';
import { BASE_TIMESTAMP, FAIR_ID } from './factories';

const SLOT_DURATION_MS = 30 * 60_000;

export function buildSlot(index: number): Slot {
  const startMs = Date.parse(BASE_TIMESTAMP) + index * SLOT_DURATION_MS;
  return { index, startMs, endMs: startMs + SLOT_DURATION_MS };
}

/** A synced offer for the first slot, unless `overrides` differ. */
export function buildBoothEntry({
  slotIndex = 0,
  ...overrides
}: Partial<Interview> & { slotIndex?: number } = {}): InterviewEntry {
  const interview: Interview = {
    id: 'interview',
    fairId: FAIR_ID,
    exhibitorId: EXHIBITOR_ID,
    exhibitorName: 'Alder Valley',
    isPrivate: false,
    isWalkUp: false,
    seekerCode: 'K7MQ4X',
    candidateName: 'Jordan Rivera',
    interviewerId: RECRUITER_ID,
    interviewerName: 'Dana Whitfield',
    interviewerEmail: null,
    ...getSlotTimes(buildSlot(slotIndex)),
    location: 'Table 4',
    status: 'offered',
    cancelReason: null,
    updatedAt: BASE_TIMESTAMP,
    ...overrides,
  };
  return {
    interview,
    confirmed: interview,
    edit: null,
    syncState: { status: 'synced' },
  };
}

export function markAsPending({ interview }: InterviewEntry): InterviewEntry {
  return {
    interview,
    confirmed: null,
    edit: interview,
    syncState: { status: 'pending' },
  };
}

export function markAsRejected(
  { interview }: InterviewEntry,
  confirmed: Interview | null = null,
): InterviewEntry {
  return {
    interview: confirmed ?? interview,
    confirmed,
    edit: interview,
    syncState: {
      status: 'rejected',
      errorCode: 'slot_taken',
      message: 'The candidate is no longer free at that time.',
    },
  };
}
