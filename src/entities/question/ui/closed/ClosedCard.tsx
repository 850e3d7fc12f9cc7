import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import type {Tier} from '../../../../shared/api';
import {joinSentences} from '../../../../shared/format';
import {
  categoryPalettes,
  defineStyles,
  motion,
  useTheme,
  withOpacity,
} from '../../../../shared/theme';
import {LinearFill, Sheen, useHaptic} from '../../../../shared/ui';
import {TierBadge} from '../../../rating';
import {TopicArt} from '../art/TopicArt';
import {CardDetails, type CardDetailsProps} from './CardDetails';
import {FrameOrnaments} from './FrameOrnaments';
import {TierFrame} from './TierFrame';
import {TierPlate} from './TierPlate';

interface ClosedCardProps extends CardDetailsProps, ViewProps {
  /** True for the current page. A Legendary card then plays its sheen. */
  isActive?: boolean;
}

const frameWidths: Record<Tier, number> = {
  easy: 4,
  medium: 5,
  hard: 5,
  expert: 6,
  legendary: 8,
};

/** Fills its parent. The pager handles its touches and accessibility actions. */
export function ClosedCard({
  card,
  ratingPanel,
  now,
  isActive = false,
  style,
  ...viewProps
}: ClosedCardProps): ReactElement {
  const {t} = useTranslation();
  const {gradients, isCompact, radii, shadows} = useTheme();
  const styles = useStyleSheet();
  const {category, tier} = card;
  const isLegendary = tier === 'legendary';
  const boxShadow = isLegendary
    ? shadows.legendary
    : `0 10px 24px ${withOpacity(categoryPalettes[category].dark, 0.28)}`;
  const label = joinSentences(
    t(`categories.${category}`),
    card.topic,
    t(`tiers.${tier}`),
    card.isReview ? t('question.review') : undefined,
  );
  useHaptic('mediumImpact', isLegendary && isActive);

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      style={[styles.card, {boxShadow}, style]}
      {...viewProps}>
      <TierFrame
        category={category}
        tier={tier}
        frameWidth={frameWidths[tier]}
        radius={radii.sheet}
        style={styles.frame}>
        <View style={styles.artArea}>
          <TopicArt
            artKey={card.artKey}
            category={category}
            style={styles.art}
          />
          <View style={styles.spacer} />
        </View>
        <CardDetails card={card} ratingPanel={ratingPanel} now={now} />
        {isLegendary && <LinearFill gradient={gradients.foil} angle={140} />}
        {isLegendary && isActive && (
          <Sheen
            gradient={gradients.sheen}
            durationMs={motion.durations.sheen}
          />
        )}
      </TierFrame>
      <FrameOrnaments tier={tier} />
      <View style={styles.tier}>
        {isCompact ? <TierBadge tier={tier} /> : <TierPlate tier={tier} />}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, radii}) => ({
  card: {flex: 1, borderRadius: radii.sheet},
  frame: {flex: 1},
  // Art that fits starts at the top; taller art is cropped at both ends.
  artArea: {flex: 1, justifyContent: 'center'},
  spacer: {flexGrow: 1},
  // The details may cover the art's faded bottom edge.
  art: {marginBottom: '-18%'},
  tier: {position: 'absolute', top: isCompact ? 20 : 0, alignSelf: 'center'},
}));
