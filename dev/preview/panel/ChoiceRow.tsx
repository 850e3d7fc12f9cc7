import type {ReactElement} from 'react';
import {View} from 'react-native';

import {defineStyles} from '../../../src/shared/theme';
import {Text, Touchable} from '../../../src/shared/ui';

interface Props<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.row}>
      <Text font="semiBold">{title}</Text>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {(Object.keys(labels) as Value[]).map(choice => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.choice, choice === value && styles.selectedChoice]}>
            <Text
              variant="label"
              color={choice === value ? 'onPrimary' : 'textSecondary'}>
              {labels[choice]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  row: {padding: spacing.md, gap: spacing.sm},
  choices: {
    flexDirection: 'row',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  choice: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  selectedChoice: {backgroundColor: colors.primary},
}));
