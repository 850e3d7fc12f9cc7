import {
  matchQuery,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

export const REFETCH_PAUSE_MS = 1000;

/**
 * Refetches queries in batches. The first key is refetched at once. Keys added
 * during a batch, or the pause after it, merge into the next batch.
 */
export class RefetchQueue {
  private readonly queryClient: QueryClient;
  private readonly pendingKeys: QueryKey[] = [];
  private isRunning = false;

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
  }

  /** Each key is a prefix. A query that nothing observes is only marked as stale. */
  addKeys(...queryKeys: QueryKey[]): void {
    this.pendingKeys.push(...queryKeys);
    if (!this.isRunning) {
      this.runBatches();
    }
  }

  private async runBatches(): Promise<void> {
    this.isRunning = true;
    while (this.pendingKeys.length > 0) {
      await this.refetchKeys(this.pendingKeys.splice(0));
      await new Promise<void>(resolve => setTimeout(resolve, REFETCH_PAUSE_MS));
    }
    this.isRunning = false;
  }

  private async refetchKeys(queryKeys: QueryKey[]): Promise<void> {
    const filters: QueryFilters = {
      predicate: query =>
        queryKeys.some(queryKey => matchQuery({queryKey}, query)),
    };
    // Invalidation alone would accept a first fetch that began before the change.
    await this.queryClient.cancelQueries(filters);
    await this.queryClient.invalidateQueries(filters);
  }
}
