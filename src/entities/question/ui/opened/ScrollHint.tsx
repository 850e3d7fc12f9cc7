import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, maxFontScales} from '../../../../shared/theme';
import {Icon, Text} from '../../../../shared/ui';
import type {AnswerState} from '../../model/answerState';

interface ScrollHintProps {
  status: AnswerState['status'];
}

const hiddenContents = {
  open: 'options',
  locked: 'options',
  revealed: 'explanation',
  pending: 'message',
  refused: 'message',
} as const;

/** Names what is out of view, since iOS shows no scroll bar at rest. */
export function ScrollHint({status}: ScrollHintProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View style={styles.hint}>
      <Icon name="unfold-more-horizontal" size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.large}>
        {t(`question.scrollHint.${hiddenContents[status]}`)}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, spacing}) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
