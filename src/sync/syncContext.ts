import type { ApiClient } from '../api/apiClient';
import type { Database } from '../db/database';
import type { ActiveFair } from '../session/ActiveFair';
import type { ImageCache } from '../session/ImageCache';
import type { SessionToken } from '../session/SessionToken';

/** The objects of one sign-in that resources work with. */
export interface SyncContext {
  database: Database;
  apiClient: ApiClient;
  token: SessionToken;
  activeFair: ActiveFair;
  imageCache: ImageCache;
}
