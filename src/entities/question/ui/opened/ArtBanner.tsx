import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {FeedCard} from '../../../../shared/api';
import {categoryPalettes, spacing} from '../../../../shared/theme';
import {Entrance, Icon, Text} from '../../../../shared/ui';
import {categoryIcons, TierBadge} from '../../../rating';
import {TopicBackdrop} from '../art/TopicBackdrop';

interface ArtBannerProps {
  card: FeedCard;
  isAnimated: boolean;
}

const MAX_TITLES_WIDTH = 156;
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
      <View style={styles.badge}>
        <TierBadge tier={card.tier} />
      </View>
      {/* In a tall banner the art reaches behind the titles, so they have a soft-edged backing. */}
      <View
        style={[
          styles.titles,
          {
            maxWidth: MAX_TITLES_WIDTH * fontScale,
            backgroundColor: dark,
            boxShadow: `0 0 22px 18px ${dark}`,
          },
        ]}>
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
  badge: {zIndex: 1},
  titles: {gap: spacing.xs, borderRadius: spacing.xs},
  category: {flexDirection: 'row', gap: spacing.xs},
  categoryName: {flexShrink: 1},
});
