import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ReportReason} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {Icon, type IconName, Text, Touchable} from '../../../shared/ui';

interface ReasonPickerProps {
  selectedReason: ReportReason | null;
  onSelect: (reason: ReportReason) => void;
}

const choices: Array<{reason: ReportReason; icon: IconName}> = [
  {reason: 'wrong_answer', icon: 'close-circle-outline'},
  {reason: 'unclear', icon: 'help-circle-outline'},
  {reason: 'outdated', icon: 'clock-alert-outline'},
  {reason: 'typo', icon: 'spellcheck'},
];

export function ReasonPicker({
  selectedReason,
  onSelect,
}: ReasonPickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <View role="radiogroup" style={styles.grid}>
      {choices.map(({reason, icon}) => {
        const isSelected = reason === selectedReason;
        const label = t(`report.reasons.${reason}`);
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(reason)}
            style={[styles.choice, isSelected && styles.selected]}>
            <Icon
              name={isSelected ? 'check-circle' : icon}
              size={22}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            />
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, sizes, spacing}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  selected: {
    backgroundColor: colors.primarySoft,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  label: {flexShrink: 1},
}));
