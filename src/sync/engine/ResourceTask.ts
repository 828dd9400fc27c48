import type { SyncContext } from '../syncContext';
import { listChangedRevisions, pullChanges } from './pullChanges';
import { RetryingTask, type TaskOutcome } from './RetryingTask';
import type { Announcement, SyncResource } from './syncResource';

export interface ResourceStatus extends TaskOutcome {
  /** The server has announced a change that has not been pulled yet. */
  isOutdated: boolean;
}

interface ResourceTaskOptions {
  context: SyncContext;
  getAnnouncement(): Announcement | null;
  getDependency(): RetryingTask | undefined;
  onStatusChange(changes: Partial<ResourceStatus>): void;
}

/** Pushes one resource and then pulls its announced changes. */
export class ResourceTask extends RetryingTask {
  isRefreshDue = false;

  constructor(
    readonly resource: SyncResource,
    private readonly options: ResourceTaskOptions,
  ) {
    super(() => this.syncResource());
  }

  private async syncResource(): Promise<void> {
    const { context, onStatusChange } = this.options;
    try {
      await this.resource.push?.(context);
      await this.pullResource();
      if (this.isRefreshDue) {
        await this.resource.refresh?.(context);
        this.isRefreshDue = false;
      }
      onStatusChange({ isOutdated: false, error: null });
    } catch (error) {
      onStatusChange({ error: error as Error });
      throw error;
    }
  }

  private async pullResource(): Promise<void> {
    const { context, getAnnouncement, getDependency, onStatusChange } =
      this.options;
    const announcement = getAnnouncement();
    if (announcement === null) {
      return;
    }
    const revisions = await listChangedRevisions(
      context,
      this.resource,
      announcement,
    );
    if (revisions.length === 0) {
      return;
    }
    onStatusChange({ isOutdated: true });
    const dependencyOutcome = await getDependency()?.waitForLastRun();
    if (dependencyOutcome?.error) {
      throw dependencyOutcome.error;
    }
    await pullChanges(context, this.resource, announcement, revisions);
  }
}
