import { range } from 'es-toolkit/math';

import type { Fair, Interview } from '../../api/types';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Keeps the QR code sparse enough to scan. The server still refuses any further busy slot. */
const MAX_ENCODED_SLOT_COUNT = 10;
const SLOT_INDEX_RADIX = 36;

/** Start and end are milliseconds since the epoch, so no time zone affects a comparison. */
export interface Slot {
  index: number;
  startMs: number;
  endMs: number;
}

/** Returns the fair's interview grid, which is empty when interviews are off. */
export function listSlots(fair: Fair): Slot[] {
  if (!fair.hasInterviews) {
    return [];
  }
  const durationMs = fair.interviewSlotMinutes * MILLISECONDS_PER_MINUTE;
  const gridStartMs = Date.parse(fair.interviewsStartAt);
  const slotCount = Math.floor(
    (Date.parse(fair.interviewsEndAt) - gridStartMs) / durationMs,
  );
  return range(slotCount).map(index => ({
    index,
    startMs: gridStartMs + index * durationMs,
    endMs: gridStartMs + (index + 1) * durationMs,
  }));
}

export function getSlotTimes({
  startMs,
  endMs,
}: Slot): Pick<Interview, 'startsAt' | 'endsAt'> {
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
  };
}

export function holdsSlot({ status }: Pick<Interview, 'status'>): boolean {
  return status === 'offered' || status === 'accepted';
}

/** Encodes the earliest of `slots` for the `busy` parameter of a QR link, such as "0.3.a". */
export function encodeBusySlots(slots: Slot[]): string {
  return slots
    .slice(0, MAX_ENCODED_SLOT_COUNT)
    .map(({ index }) => index.toString(SLOT_INDEX_RADIX))
    .join('.');
}

/** Any app can send the link, so whatever is not a slot of `fair` is ignored. */
export function decodeBusySlots(fair: Fair, encodedSlots: string): Slot[] {
  const encodedIndexes = encodedSlots.split('.');
  return listSlots(fair).filter(({ index }) =>
    encodedIndexes.includes(index.toString(SLOT_INDEX_RADIX)),
  );
}
