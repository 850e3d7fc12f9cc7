import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnswerQueue, useQueueSelector} from '../../../entities/answer-queue';
import {
  selectCurrentItem,
  useFeedSelector,
} from '../../../features/feed-session';
import {joinSentences} from '../../../shared/format';
import {useIsForeground} from '../../../shared/lifecycle';
import {defineStyles} from '../../../shared/theme';
import {Button, Entrance, Notice, useAnnouncement} from '../../../shared/ui';
import {describeRefusal} from '../lib/describeRefusal';

/** Reports, one at a time, what left the answer queue unrated and is not on the current card. */
export function QueueNotice({
  isFocused,
}: {
  isFocused: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const queue = useAnswerQueue();
  const isOnScreen = useIsForeground() && isFocused;
  const wasUnreadable = useQueueSelector(state => state.wasUnreadable);
  const refusals = useQueueSelector(state => state.refusals);
  const refusedQuestionId = useFeedSelector(state => {
    const item = selectCurrentItem(state);
    return item?.progress.status === 'refused' ? item.card.questionId : null;
  });
  const refusalOnCard = refusals.find(
    ({entry}) => entry.card.questionId === refusedQuestionId,
  );
  const refusal = refusals.find(other => other !== refusalOnCard);

  useEffect(() => {
    if (refusalOnCard && isOnScreen) {
      queue.dismissRefusal(refusalOnCard);
    }
  }, [isOnScreen, queue, refusalOnCard]);

  if (wasUnreadable) {
    return (
      <FloatingNotice
        title={t('offline.unreadableQueue.title')}
        message={t('offline.unreadableQueue.message')}
        onDismiss={() => queue.dismissUnreadableWarning()}
      />
    );
  }
  if (!refusal) {
    return null;
  }
  const {kind, card} = refusal.entry;
  const {title, reason} = describeRefusal(t, kind, refusal.code);
  return (
    <FloatingNotice
      title={title}
      message={t('offline.refusal.withTopic', {topic: card.topic, reason})}
      onDismiss={() => queue.dismissRefusal(refusal)}
    />
  );
}

interface FloatingNoticeProps {
  title: string;
  message: string;
  onDismiss: () => void;
}

function FloatingNotice({
  title,
  message,
  onDismiss,
}: FloatingNoticeProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  useAnnouncement(joinSentences(title, message));
  return (
    <Entrance fromOffsetY={-12} style={styles.container}>
      <Notice
        tone="warning"
        title={title}
        message={message}
        style={styles.notice}>
        <Button
          kind="secondary"
          size="small"
          label={t('feed.gotIt')}
          onPress={onDismiss}
        />
      </Notice>
    </Entrance>
  );
}

const useStyleSheet = defineStyles(({shadows, spacing}) => ({
  // At the top, where a tap that misses it cannot choose an option.
  container: {
    position: 'absolute',
    zIndex: 2,
    top: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
  },
  notice: {boxShadow: shadows.stageCard},
}));
