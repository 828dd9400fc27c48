import type { BatchResult } from '../../api/types';

/** Only a restore from an older backup causes this: withdrawn exhibitors stay known. */
export function isExhibitorUnknown(result: BatchResult<unknown>): boolean {
  return result.errorCode === 'exhibitor_not_found';
}
