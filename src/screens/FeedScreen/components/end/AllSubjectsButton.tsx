import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenFeed} from '../../../../shared/navigation';
import {Button} from '../../../../shared/ui';

export function AllSubjectsButton(): ReactElement {
  const {t} = useTranslation();
  const openFeed = useOpenFeed();
  return (
    <Button
      kind="white"
      label={t('feed.subject.playAll')}
      onPress={() => openFeed()}
    />
  );
}
