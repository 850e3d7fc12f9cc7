import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {INITIAL_RATING} from '../../../entities/rating';
import {PlayCategoryButton} from '../../../features/play-category';
import type {Category} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {useIsCompact} from '../../../shared/theme';
import {Card, Illustration, StateView} from '../../../shared/ui';

export function UnratedCard({category}: {category: Category}): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Card>
      <StateView
        illustration={
          !isCompact && (
            <Illustration
              sprite="triangular-flag"
              foregroundSprite="books"
              scale={0.7}
            />
          )
        }
        title={t('profile.unrated.title')}
        message={t('profile.unrated.message', {
          rating: formatNumber(INITIAL_RATING),
        })}
        actions={<PlayCategoryButton category={category} />}
      />
    </Card>
  );
}
