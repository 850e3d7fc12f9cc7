import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinSentences} from '../../../../shared/format';
import {
  maxFontScales,
  radii,
  spacing,
  type ColorName,
  type Tone,
} from '../../../../shared/theme';
import {Text, type IconName} from '../../../../shared/ui';
import type {OptionMark} from '../../model/answerState';
import {OptionMarker} from './OptionMarker';
import {useOptionStyles} from './optionStyles';

interface RevealedOptionProps {
  text: string;
  /** The display position, which selects the letter. */
  position: number;
  mark: OptionMark;
  isChosen: boolean;
  isDense?: boolean;
  /** Hides "Your pick" and "Correct answer", except from screen readers. */
  isLabelHidden?: boolean;
}

const markAppearances: Record<
  OptionMark,
  {tone: Tone; labelColor: ColorName; icon?: IconName}
> = {
  none: {tone: 'neutral', labelColor: 'textSecondary'},
  picked: {tone: 'primarySolid', labelColor: 'primaryText'},
  correct: {tone: 'successSolid', labelColor: 'success', icon: 'check-bold'},
  wrong: {tone: 'dangerSolid', labelColor: 'danger', icon: 'close-thick'},
};

/** An option after the answer. It is no longer a control. */
export function RevealedOption({
  text,
  position,
  mark,
  isChosen,
  isDense = false,
  isLabelHidden = false,
}: RevealedOptionProps): ReactElement {
  const {t} = useTranslation();
  const optionStyles = useOptionStyles();
  const {tone, labelColor, icon} = markAppearances[mark];
  const isMarked = mark !== 'none';
  const pickLabel = isChosen ? t('question.yourPick') : undefined;
  const correctLabel =
    mark === 'correct' ? t('question.correctAnswer') : undefined;
  return (
    <View
      accessible
      aria-label={joinSentences(text, pickLabel, correctLabel)}
      style={[
        optionStyles.row,
        optionStyles[mark],
        styles.option,
        isDense && styles.denseOption,
      ]}>
      <OptionMarker position={position} icon={icon} tone={tone} size={26} />
      <Text
        variant={isMarked ? 'strong' : 'body'}
        color={isMarked ? 'text' : 'textSecondary'}
        style={[optionStyles.text, isDense && optionStyles.denseText]}>
        {text}
      </Text>
      {isMarked && !isLabelHidden && (
        <Text
          variant="caption"
          font="bold"
          color={labelColor}
          maxFontSizeMultiplier={maxFontScales.large}>
          {pickLabel ?? correctLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {minHeight: 42, paddingLeft: spacing.sm, borderRadius: radii.control},
  denseOption: {minHeight: 38},
});
