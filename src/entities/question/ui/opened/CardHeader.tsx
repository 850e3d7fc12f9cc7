import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FeedCard} from '../../../../shared/api';
import {
  categoryPalettes,
  createGradient,
  defineStyles,
  maxFontScales,
  useIsCompact,
  withOpacity,
} from '../../../../shared/theme';
import {LinearFill, Text} from '../../../../shared/ui';
import {TierBadge, TierEmblem} from '../../../rating';
import {TopicThumbnail} from '../art/TopicThumbnail';

interface CardHeaderProps {
  card: FeedCard;
  isCollapsed: boolean;
}

// Beside the tier's name, longer text would wrap.
const MAX_SHORT_CATEGORY_LENGTH = 24;
const MAX_SHORT_TOPIC_LENGTH = 16;

/** Replaces the art banner after an answer, and when the question needs its space. */
export function CardHeader({card, isCollapsed}: CardHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const {base, light, dark} = categoryPalettes[card.category];
  const categoryName = t(`categories.${card.category}`);
  const hasLongTitles =
    categoryName.length > MAX_SHORT_CATEGORY_LENGTH ||
    card.topic.length > MAX_SHORT_TOPIC_LENGTH;
  return (
    <View style={[styles.header, isCollapsed && styles.collapsedHeader]}>
      <LinearFill
        gradient={createGradient([dark, base], [0.35, 1])}
        angle={92}
      />
      {!isCompact && (
        <TopicThumbnail
          artKey={card.artKey}
          category={card.category}
          style={[styles.thumbnail, isCollapsed && styles.collapsedThumbnail]}
        />
      )}
      <View style={styles.titles}>
        <Text
          variant="caption"
          font="bold"
          tint={light}
          maxFontSizeMultiplier={maxFontScales.large}>
          {categoryName}
        </Text>
        <Text
          variant={isCompact ? 'strong' : 'subheading'}
          font="displayBold"
          color="onStage"
          maxFontSizeMultiplier={maxFontScales.large}>
          {card.topic}
        </Text>
      </View>
      {hasLongTitles ? (
        <View accessible role="img" aria-label={t(`tiers.${card.tier}`)}>
          <TierEmblem tier={card.tier} size={30} />
        </View>
      ) : (
        <TierBadge tier={card.tier} />
      )}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, radii, spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingLeft: spacing.lg,
    paddingRight: gutter,
    paddingVertical: 6,
  },
  collapsedHeader: {minHeight: 52},
  thumbnail: {
    width: 46,
    height: 46,
    marginRight: spacing.md,
    borderRadius: radii.control,
    boxShadow: `0 0 0 1.5px ${withOpacity(colors.white, 0.33)}`,
  },
  collapsedThumbnail: {width: 36, height: 36, borderRadius: radii.tile},
  titles: {flex: 1, marginRight: spacing.xs},
}));
