import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {sizes, spacing, type ColorName} from '../../../../shared/theme';
import {Icon, Text, Touchable} from '../../../../shared/ui';

interface ReportButtonProps {
  onPress: () => void;
  color?: ColorName;
  isIconOnly?: boolean;
}

export function ReportButton({
  onPress,
  color = 'textSecondary',
  isIconOnly = false,
}: ReportButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('question.reportLabel')}
      onPress={() => onPress()}
      style={[styles.button, isIconOnly ? styles.iconOnly : styles.labelled]}>
      <Icon name="flag-outline" size={isIconOnly ? 20 : 15} color={color} />
      {!isIconOnly && (
        <Text variant="caption" color={color}>
          {t('question.report')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  iconOnly: {marginRight: -spacing.md},
  // The target extends over the explanation, so that its row stays one line high.
  labelled: {marginTop: -28, paddingTop: 28, paddingLeft: spacing.sm},
});
