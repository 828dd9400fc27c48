import type { Transaction } from '../../db/database';
import type { SyncContext } from '../syncContext';

/** What the poll and the event stream report about the server's data. */
export interface Announcement {
  epoch: string;
  /** By `<name>` or `<name>:<scope id>`. A resource that has no rows is absent. */
  revisions: Record<string, number>;
  /** The active fair's cursor at the time of `revisions`. */
  fairRevision: string;
}

/** The changes to one resource in one scope. */
export interface ResourceChange {
  /** The fair's or exhibitor's id; empty in the user's and the global scope. */
  scopeId: string;
  /** Those of the resource's `revisionNames` whose revision differs. */
  changedNames: string[];
  announcement: Announcement;
}

/** One kind of synced data. A method that throws is retried with backoff. */
export interface SyncResource {
  name: string;
  /** The names of the revisions that announce its changes; by default `name`. */
  revisionNames?: string[];
  /** `pull` waits for this resource, and fails if it fails. */
  dependsOn?: SyncResource;
  /** A sync does not wait for an optional resource, or report its failure. */
  isOptional?: boolean;
  /** Sends what is due. Runs after every local write and before `pull`. */
  push?(context: SyncContext): Promise<void>;
  /** Runs once for each scope in which a revision differs. */
  pull?(context: SyncContext, change: ResourceChange): Promise<void>;
  /** Updates what has no revision. Runs once for each `sync`, not for each poll. */
  refresh?(context: SyncContext): Promise<void>;
  /** Queues the user's rows after a restore, when they may be the only copy. */
  resend?(context: SyncContext): Promise<void>;
  /** Queues the rejected rows that may be accepted by now. Runs after each poll. */
  requeueRejected?(transaction: Transaction): Promise<void>;
}
