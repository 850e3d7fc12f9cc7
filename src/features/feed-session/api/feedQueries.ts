import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AnswerQueue,
  type QueueEntry,
  useAnswerQueue,
} from '../../../entities/answer-queue';
import {
  type ApiClient,
  readData,
  type RecapAttempt,
  useApi,
} from '../../../shared/api';
import {useServerClock} from '../../../shared/time';
import type {PageRequest, ReceivedPage} from '../model/types';

const PAGE_SIZE = 10;
const RECAP_KEY = 'recap';

/** Fetches each request once. The feed session keeps the cards, so the query does not. */
export function useFeedPageQuery(
  request: PageRequest,
  isEnabled: boolean,
): UseQueryResult<ReceivedPage> {
  const api = useApi();
  const queue = useAnswerQueue();
  const clock = useServerClock();
  return useQuery({
    queryKey: ['feedPage', request],
    queryFn: async ({signal}) => {
      // The server must know every answer before it selects cards.
      await queue.replay();
      // A superseded chain would reserve cards that the current one then skips.
      if (signal.aborted) {
        throw new Error(`page request id=${request.id} was superseded`);
      }
      const received = await fetchPage(api, queue, request);
      clock.setOffsetMs(Date.parse(received.page.serverTime) - Date.now());
      return received;
    },
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}

async function fetchPage(
  api: ApiClient,
  queue: AnswerQueue,
  {id, cursor, category, newOnly}: PageRequest,
): Promise<ReceivedPage> {
  const concurrentEntries: QueueEntry[] = [];
  const unsubscribe = queue.subscribe(
    event => event && concurrentEntries.push(event.entry),
  );
  const query = {
    count: PAGE_SIZE,
    cursor: cursor ?? undefined,
    category,
    newOnly,
  };
  const page = await readData(api.GET('/feed', {params: {query}})).finally(
    unsubscribe,
  );
  return {requestId: id, page, concurrentEntries};
}

/** The first attempts of the local date that ends at `resetsAt`. */
export function useRecapQuery(
  resetsAt: string,
): UseQueryResult<RecapAttempt[]> {
  const api = useApi();
  return useQuery({
    queryKey: [RECAP_KEY, Date.parse(resetsAt)],
    queryFn: async () => (await readData(api.GET('/recap'))).attempts,
  });
}

export async function invalidateRecap(queryClient: QueryClient): Promise<void> {
  // An invalidation alone would keep a first fetch that is in flight.
  await queryClient.cancelQueries({queryKey: [RECAP_KEY]});
  await queryClient.invalidateQueries({queryKey: [RECAP_KEY]});
}
