import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {categoryIcons, getTierForRating} from '../../entities/rating';
import type {RootRoutes} from '../../shared/navigation';
import {categoryPalettes, useIsCompact} from '../../shared/theme';
import {Button, Icon, Pill, Screen, Text, useHaptic} from '../../shared/ui';
import {CelebratedEmblem} from './components/CelebratedEmblem';
import {RatingChange} from './components/RatingChange';
import {TierLadder} from './components/TierLadder';
import {useStyleSheet} from './styles';

export function TierPromotionScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'TierPromotion'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const {category, ratingAfter, delta} = route.params;
  const tier = getTierForRating(ratingAfter);
  useHaptic('heavyImpact');

  return (
    <Screen background="stage" edges={['bottom']}>
      {/* The rays reach behind the status bar, so the content pads the top inset. */}
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, {paddingTop: insets.top}]}>
        <View style={styles.celebration}>
          <CelebratedEmblem tier={tier} />
          <Pill
            tone="stage"
            size={isCompact ? 'medium' : 'large'}
            label={t(`categories.${category}`)}
            leading={
              <Icon
                name={categoryIcons[category]}
                size={20}
                tint={categoryPalettes[category].light}
              />
            }
          />
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onStage"
            align="center">
            {t('feed.promotion.title', {tier: t(`tiers.${tier}`)})}
          </Text>
          <RatingChange ratingAfter={ratingAfter} delta={delta} />
        </View>
        <TierLadder reachedTier={tier} />
      </ScrollView>
      <Button
        kind="white"
        label={t('common.continue')}
        onPress={navigation.goBack}
        style={styles.button}
      />
    </Screen>
  );
}
