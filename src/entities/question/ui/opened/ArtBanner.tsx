import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {FeedCard} from '../../../../shared/api';
import {categoryPalettes, createFade, spacing} from '../../../../shared/theme';
import {Entrance, Icon, LinearFill, Text} from '../../../../shared/ui';
import {categoryIcons, TierBadge} from '../../../rating';
import {TopicBackdrop} from '../art/TopicBackdrop';

interface ArtBannerProps {
  card: FeedCard;
  isAnimated: boolean;
}

const TITLES_WIDTH = 146;
const MAX_LARGE_TOPIC_LENGTH = 12;

/** The top of an open question. It takes the height that the options leave. */
export function ArtBanner({card, isAnimated}: ArtBannerProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {light, dark} = categoryPalettes[card.category];
  return (
    <View style={[styles.banner, {backgroundColor: dark}]}>
      <Entrance
        fromScale={1.5}
        isAnimated={isAnimated}
        style={[StyleSheet.absoluteFill, styles.art]}>
        <TopicBackdrop artKey={card.artKey} category={card.category} />
      </Entrance>
      {/* In a tall banner the art reaches behind the titles. */}
      <LinearFill
        gradient={createFade(dark, [0.9, 0], [0.25, 0.48])}
        angle={55}
      />
      <TierBadge tier={card.tier} />
      <View style={[styles.titles, {width: TITLES_WIDTH * fontScale}]}>
        <View style={styles.category}>
          <Icon name={categoryIcons[card.category]} size={15} tint={light} />
          <Text variant="overline" tint={light} style={styles.categoryName}>
            {t(`categories.${card.category}`)}
          </Text>
        </View>
        <Text
          variant={
            card.topic.length > MAX_LARGE_TOPIC_LENGTH
              ? 'subheading'
              : 'heading'
          }
          font="displayExtraBold"
          color="onStage">
          {card.topic}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    minHeight: 132,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
  },
  art: {transformOrigin: 'right top'},
  titles: {maxWidth: '100%', gap: spacing.xs},
  category: {flexDirection: 'row', gap: spacing.xs},
  categoryName: {flexShrink: 1},
});
