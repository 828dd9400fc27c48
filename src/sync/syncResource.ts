import type { ApiClient } from '../api/apiClient';
import type { Database } from '../db/database';
import type { ActiveFair } from '../session/ActiveFair';
import type { FairList } from '../session/FairList';
import type { SessionToken } from '../session/SessionToken';

export interface SyncContext {
  database: Database;
  apiClient: ApiClient;
  token: SessionToken;
  fairList: FairList;
  activeFair: ActiveFair;
}

/** One kind of synced data. A method that throws makes the engine retry. */
export interface SyncResource {
  /** Sends the resource's pending outbox entries, if it has any. */
  push?(context: SyncContext): Promise<void>;
  /** Fetches and stores the server's changes. */
  pull(context: SyncContext): Promise<void>;
}
