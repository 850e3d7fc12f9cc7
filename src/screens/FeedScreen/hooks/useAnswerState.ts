import {useTranslation} from 'react-i18next';

import type {AnswerState} from '../../../entities/question';
import {
  type CardProgress,
  selectPlayableCardCount,
  useFeedSelector,
} from '../../../features/feed-session';
import {useIsOnline} from '../../../shared/lifecycle';
import {describeRefusal} from '../lib/describeRefusal';
import {useIsSettled} from './useIsSettled';

/** How long an answer waits for its result before it reads "Pending rating". */
const PENDING_DELAY_MS = 1_000;

/** What an opened card shows for `progress`. */
export function useAnswerState(progress: CardProgress): AnswerState {
  const {t} = useTranslation();
  const isOffline = !useIsOnline();
  const isDelayed = useIsSettled(progress.status, PENDING_DELAY_MS);
  const savedCardCount = useFeedSelector(state =>
    progress.status === 'queued' ? selectPlayableCardCount(state) : 0,
  );

  switch (progress.status) {
    case 'closed':
    case 'open':
      return {status: 'open'};
    case 'queued':
      return isOffline || isDelayed
        ? {...progress, status: 'pending', isOffline, savedCardCount}
        : {...progress, status: 'locked'};
    case 'rated':
      return {...progress, status: 'revealed'};
    case 'refused': {
      const kind = progress.chosenIndex === null ? 'open' : 'attempt';
      return {...progress, ...describeRefusal(t, kind, progress.code)};
    }
  }
}
