import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  formatRating,
  invalidateRatings,
  isRated,
  useRatingHistoryQuery,
  useRatingsQuery,
} from '../../entities/rating';
import {joinDetails} from '../../shared/format';
import type {ProfileStackRoutes} from '../../shared/navigation';
import {categoryPalettes, maxFontScales} from '../../shared/theme';
import {CollapsingHeaderScreen, QueryContent, Text} from '../../shared/ui';
import {CategoryArt} from './components/CategoryArt';
import {HistoryCards} from './components/HistoryCards';
import {HistorySkeleton} from './components/HistorySkeleton';
import {RatingHeader} from './components/RatingHeader';

export function CategoryDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<ProfileStackRoutes, 'CategoryDetail'>): ReactElement {
  const {category} = route.params;
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {data: ratings} = useRatingsQuery();
  const historyQuery = useRatingHistoryQuery(category);
  const entry = ratings?.find(rating => rating.category === category);
  const title = t(`categories.${category}`);
  return (
    <CollapsingHeaderScreen
      title={title}
      subtitle={
        entry && isRated(entry)
          ? joinDetails(formatRating(t, entry), t(`tiers.${entry.tier}`))
          : undefined
      }
      onLeadingPress={navigation.goBack}
      headerColor={categoryPalettes[category].dark}
      backdrop={<CategoryArt category={category} />}
      heading={
        <Text
          role="heading"
          variant="heading"
          color="onStage"
          maxFontSizeMultiplier={maxFontScales.large}>
          {title}
        </Text>
      }
      header={<RatingHeader entry={entry} />}
      onRefresh={() => invalidateRatings(queryClient)}>
      <QueryContent
        query={historyQuery}
        skeleton={<HistorySkeleton />}
        errorMessage={t('profile.history.loadFailed')}>
        {history => (
          <HistoryCards category={category} entry={entry} history={history} />
        )}
      </QueryContent>
    </CollapsingHeaderScreen>
  );
}
