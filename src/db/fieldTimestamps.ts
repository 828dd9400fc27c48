import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { ServerClock } from '../api/ServerClock';

/** The time of each field's last edit. A field that was never edited has none. */
export type FieldTimestamps = Record<string, string>;

/** Returns new timestamps for the fields of `edit` that differ from `fields`. */
export function createEditTimestamps(
  fields: Record<string, unknown>,
  timestamps: FieldTimestamps,
  edit: Record<string, unknown>,
  clock: ServerClock,
): FieldTimestamps {
  return Object.fromEntries(
    Object.entries(edit)
      .filter(
        ([name, value]) => value !== undefined && !isEqual(value, fields[name]),
      )
      .map(([name]) => [name, clock.createTimestamp(timestamps[name])]),
  );
}

export function pickTimestampedFields<TFields extends object>(
  fields: TFields,
  timestamps: FieldTimestamps,
): Partial<TFields> {
  return pick(fields, Object.keys(timestamps) as (keyof TFields)[]);
}

export function pickNewerTimestamps(
  timestamps: FieldTimestamps,
  otherTimestamps: FieldTimestamps,
): FieldTimestamps {
  return pickBy(timestamps, (timestamp, name) => {
    const otherTimestamp = otherTimestamps[name];
    return (
      otherTimestamp === undefined ||
      Date.parse(timestamp) > Date.parse(otherTimestamp)
    );
  }) as FieldTimestamps;
}
