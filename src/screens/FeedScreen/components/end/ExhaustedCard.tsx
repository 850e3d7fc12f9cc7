import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Category} from '../../../../shared/api';
import {NextStepButtons} from './NextStepButtons';
import {SceneCard} from './SceneCard';

/** No question is left in the bank, or in `category`. Membership would not add any. */
export function ExhaustedCard({
  category,
}: {
  category: Category | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const message = category
    ? t('feed.exhausted.subjectMessage', {subject: t(`categories.${category}`)})
    : t('feed.exhausted.message');
  return (
    <SceneCard
      scene="bankExhausted"
      title={t('feed.exhausted.title')}
      message={message}>
      <NextStepButtons category={category} />
    </SceneCard>
  );
}
