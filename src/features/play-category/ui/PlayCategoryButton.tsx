import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Category} from '../../../shared/api';
import {useOpenFeed} from '../../../shared/navigation';
import {Button} from '../../../shared/ui';

/** Opens the feed, filtered to `category`. */
export function PlayCategoryButton({
  category,
}: {
  category: Category;
}): ReactElement {
  const {t} = useTranslation();
  const openFeed = useOpenFeed();
  return (
    <Button
      icon="cards"
      label={t('profile.playCategory')}
      onPress={() => openFeed(category)}
    />
  );
}
