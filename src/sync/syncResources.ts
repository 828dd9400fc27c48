import { assessmentSync } from './assessmentSync';
import { catalogSync, fairListSync } from './catalogSync';
import { noteSync } from './noteSync';
import type { SyncResource } from './syncResource';
import { favoriteSync, visitSync } from './userDataSync';

/** These do not depend on each other, so they sync concurrently. */
export const syncResources: SyncResource[] = [
  fairListSync,
  catalogSync,
  favoriteSync,
  noteSync,
  visitSync,
  assessmentSync,
];
