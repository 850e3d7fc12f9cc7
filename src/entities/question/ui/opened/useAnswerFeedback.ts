import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {joinSentences} from '../../../../shared/format';
import {useServices} from '../../../../shared/services';
import type {AnswerState} from '../../model/answerState';
import {describeResult, describeVerdict} from '../../model/describeResult';

/**
 * Plays the haptic and the announcement of each status that the current page
 * enters. A card that mounts already answered is silent.
 */
export function useAnswerFeedback(
  stem: string,
  answer: AnswerState,
  isActive: boolean,
): void {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const handledStatus = useRef<AnswerState['status'] | null>(
    answer.status === 'open' ? null : answer.status,
  );

  const playFeedback = useEffectEvent(() => {
    if (!isActive) {
      return;
    }
    switch (answer.status) {
      case 'open':
        haptics.play('lightImpact');
        announce(stem);
        break;
      case 'revealed':
        haptics.play(answer.result.correct ? 'success' : 'warning');
        announce(
          describeResult(t, answer.result),
          describeVerdict(t, answer.result),
        );
        break;
      case 'pending':
        announce(t('question.pending.chip'), t('question.pending.title'));
        break;
      case 'refused':
        announce(answer.title, answer.reason);
        break;
    }
  });

  useEffect(() => {
    if (handledStatus.current !== answer.status) {
      handledStatus.current = answer.status;
      playFeedback();
    }
  }, [answer.status]);
}

function announce(...sentences: string[]): void {
  AccessibilityInfo.announceForAccessibility(joinSentences(...sentences));
}
