import {QueryClient, QueryObserver} from '@tanstack/react-query';
import fc from 'fast-check';

import {REFETCH_PAUSE_MS, RefetchQueue} from './RefetchQueue';

const queryKey = ['version'];
const DRAIN_TIME_MS = 20_000;

/** Observes a query that resolves, after `latencyMs`, the version at the start of its request. */
function observeVersion(latencyMs: number) {
  let version = 0;
  const queryClient = new QueryClient();
  const queue = new RefetchQueue(queryClient);
  const queryFn = jest.fn(() => {
    const readVersion = version;
    return new Promise<number>(resolve =>
      setTimeout(() => resolve(readVersion), latencyMs),
    );
  });
  new QueryObserver(queryClient, {queryKey, queryFn}).subscribe(
    () => undefined,
  );

  /** Publishes one change after each interval. */
  async function publishChanges(intervalsMs: number[]) {
    for (const intervalMs of intervalsMs) {
      await jest.advanceTimersByTimeAsync(intervalMs);
      version += 1;
      queue.addKeys(queryKey);
    }
  }

  return {
    queryFn,
    publishChanges,
    getCachedVersion: () => queryClient.getQueryData(queryKey),
  };
}

const latencies = fc.integer({min: 1, max: 3000});
const intervalLists = fc.array(fc.nat(1500), {maxLength: 30});
const parameters = {seed: 1, numRuns: 30};

test('the last change is always fetched', () =>
  fc.assert(
    fc.asyncProperty(
      latencies,
      intervalLists,
      async (latencyMs, intervalsMs) => {
        const {getCachedVersion, publishChanges} = observeVersion(latencyMs);

        await publishChanges(intervalsMs);
        await jest.advanceTimersByTimeAsync(DRAIN_TIME_MS);

        expect(getCachedVersion()).toBe(intervalsMs.length);
      },
    ),
    parameters,
  ));

test('changes cause at most one refetch per pause, besides the first and the last', () =>
  fc.assert(
    fc.asyncProperty(
      latencies,
      intervalLists,
      async (latencyMs, intervalsMs) => {
        const {queryFn, publishChanges} = observeVersion(latencyMs);
        const durationMs = intervalsMs.reduce(
          (sum, intervalMs) => sum + intervalMs,
          0,
        );

        await publishChanges(intervalsMs);
        await jest.advanceTimersByTimeAsync(DRAIN_TIME_MS);

        const refetchCount = queryFn.mock.calls.length - 1;
        expect(refetchCount).toBeLessThanOrEqual(
          durationMs / REFETCH_PAUSE_MS + 2,
        );
      },
    ),
    parameters,
  ));

test('a slow response arrives although the changes never stop', async () => {
  const {getCachedVersion, publishChanges} = observeVersion(3000);

  await publishChanges(Array(40).fill(100));

  expect(getCachedVersion()).toBe(1);
});
