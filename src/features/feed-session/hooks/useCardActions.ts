import {Mutex} from 'async-mutex';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {type QueueEntry, useAnswerQueue} from '../../../entities/answer-queue';
import type {Grade} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {
  getDeviceTimezone,
  toLocalDate,
  useServerClock,
} from '../../../shared/time';
import {useSnackbar} from '../../../shared/ui';
import {cardReopened} from '../model/feedSessionSlice';
import {needsAllowance} from '../model/items';
import {selectCounters, selectVisibleItem} from '../model/selectors';
import type {FeedItem, FeedRootState} from '../model/types';

export interface CardActions {
  openCard: () => void;
  chooseOption: (chosenIndex: number) => void;
  chooseGrade: (grade: Grade) => void;
}

/** The user's actions on one card. The card changes only after its entry is persisted. */
export function useCardActions(itemId: number): CardActions {
  const {t} = useTranslation();
  const {createId} = useServices();
  const store = useStore<FeedRootState>();
  const queue = useAnswerQueue();
  const clock = useServerClock();
  const showSnackbar = useSnackbar();
  const [mutex] = useState(() => new Mutex());

  /** Runs actions in series, so that a second tap sees the effect of the first. */
  function runAction(action: (item: FeedItem) => Promise<void>): void {
    mutex.runExclusive(() => {
      const item = selectVisibleItem(store.getState(), itemId);
      return item && action(item);
    });
  }

  function enqueueEntry(entry: QueueEntry): Promise<void> {
    return queue
      .enqueue(entry)
      .catch(() => showSnackbar(t(`offline.writeFailed.${entry.kind}`)));
  }

  return {
    openCard: () =>
      runAction(async ({card}) => {
        const counters = selectCounters(store.getState());
        if (!needsAllowance(card)) {
          store.dispatch(cardReopened(itemId));
        } else if (counters) {
          await enqueueEntry({
            kind: 'open',
            card: {...card, isOpened: true},
            openedAt: clock.now().toISOString(),
            timezone: getDeviceTimezone(),
            resetsAt: counters.resetsAt,
          });
        }
      }),

    chooseOption: chosenIndex =>
      runAction(async ({card, progress}) => {
        if (progress.status === 'open') {
          const answeredAt = clock.now();
          await enqueueEntry({
            kind: 'attempt',
            card,
            chosenIndex,
            clientId: createId(),
            answeredAt: answeredAt.toISOString(),
            localDate: toLocalDate(answeredAt),
            timezone: getDeviceTimezone(),
          });
        }
      }),

    chooseGrade: grade =>
      runAction(async ({card, progress}) => {
        if (progress.status === 'rated' && progress.grade !== grade) {
          const attemptClientId = progress.clientId;
          await enqueueEntry({kind: 'grade', card, grade, attemptClientId});
        }
      }),
  };
}
