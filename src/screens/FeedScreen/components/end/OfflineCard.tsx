import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {usePendingAnswerCount} from '../../../../entities/answer-queue';
import type {Category} from '../../../../shared/api';
import {Pill} from '../../../../shared/ui';
import {NextStepButtons} from './NextStepButtons';
import {SceneCard} from './SceneCard';

export function OfflineCard({
  category,
}: {
  category: Category | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const count = usePendingAnswerCount();
  const message = category
    ? t('offline.noCards.subjectMessage', {
        subject: t(`categories.${category}`),
      })
    : t('offline.noCards.message');
  return (
    <SceneCard
      scene="offline"
      title={t('offline.noCards.title')}
      message={message}>
      {count > 0 && (
        <Pill
          tone="stage"
          size="large"
          icon="shield-check"
          label={t('offline.noCards.pendingAnswers', {count})}
          style={styles.pill}
        />
      )}
      <NextStepButtons category={category} />
    </SceneCard>
  );
}

const styles = StyleSheet.create({
  pill: {alignSelf: 'center'},
});
