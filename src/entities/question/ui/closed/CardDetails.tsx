import type {ParseKeys} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FeedCard} from '../../../../shared/api';
import type {DateInput} from '../../../../shared/format';
import {
  categoryPalettes,
  createFade,
  defineStyles,
  maxFontScales,
  useIsCompact,
} from '../../../../shared/theme';
import {Icon, LinearFill, Text} from '../../../../shared/ui';
import {categoryIcons} from '../../../rating';
import {ReviewChip} from './ReviewChip';

export interface CardDetailsProps {
  card: FeedCard;
  /** A `RatingPanel`. As an element, it can update without a render of the card. */
  ratingPanel: ReactNode;
  now: DateInput;
}

function getHintKey({
  isReview,
  isOpened,
}: FeedCard): Extract<ParseKeys, `question.${string}Hint`> {
  if (isReview) {
    return 'question.reviewHint';
  }
  return isOpened ? 'question.resumeHint' : 'question.openHint';
}

/** The text below a closed card's art. */
export function CardDetails({
  card,
  ratingPanel,
  now,
}: CardDetailsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const {light, dark} = categoryPalettes[card.category];
  // A closed card cannot scroll, so a small one limits its text size.
  const maxFontScale = maxFontScales[isCompact ? 'large' : 'regular'];
  const hintColor = card.tier === 'legendary' ? 'gold' : 'onStage';
  return (
    <View style={styles.details}>
      {card.isReview && <ReviewChip lastReview={card.lastReview} now={now} />}
      <View style={[styles.texts, {backgroundColor: dark}]}>
        {/* On a short card the text covers the art, which must fade out above it. */}
        <LinearFill gradient={createFade(dark, [0, 1])} style={styles.fade} />
        <View style={styles.row}>
          <Icon name={categoryIcons[card.category]} size={17} tint={light} />
          <Text
            variant={isCompact ? 'label' : 'overline'}
            tint={light}
            align="center"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.rowText}>
            {t(`categories.${card.category}`)}
          </Text>
        </View>
        <Text
          variant={isCompact ? 'title' : 'display'}
          color="onStage"
          align="center"
          // At a larger size, a long word would break in the middle.
          allowFontScaling={false}
          numberOfLines={2}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          style={styles.topic}>
          {card.topic}
        </Text>
        {!isCompact && ratingPanel}
        <View style={[styles.row, styles.hint]}>
          <Icon name="gesture-double-tap" size={22} color={hintColor} />
          <Text
            variant="label"
            color={hintColor}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.rowText}>
            {t(getHintKey(card))}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, sizes, spacing}) => ({
  details: {alignItems: 'center'},
  texts: {
    alignSelf: 'stretch',
    paddingHorizontal: isCompact ? spacing.lg : 30,
    paddingBottom: isCompact ? spacing.md : spacing.xxl,
  },
  fade: {top: -28, height: 29},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  rowText: {flexShrink: 1},
  topic: {marginTop: spacing.xs},
  hint: {minHeight: sizes.touchTarget},
}));
