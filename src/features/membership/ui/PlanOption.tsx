import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {joinSentences} from '../../../shared/format';
import type {Product} from '../../../shared/services';
import {defineStyles} from '../../../shared/theme';
import {Icon, Pill, Text, Touchable} from '../../../shared/ui';
import {describePlan, formatBilledPrice} from '../model/plans';

interface PlanOptionProps {
  product: Product;
  isBestValue: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

/** At the default text size. With less room, the price moves below the description. */
const MIN_DESCRIPTION_WIDTH = 88;

export function PlanOption({
  product,
  isBestValue,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {fontScale} = useWindowDimensions();
  const name = t(`membership.plans.${product.id}.name`);
  const detail = describePlan(t, product);
  const badge = isBestValue ? t('membership.plans.bestValue') : undefined;

  return (
    <Touchable
      role="radio"
      aria-label={joinSentences(
        name,
        formatBilledPrice(t, product),
        detail,
        badge,
      )}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primaryText' : 'borderStrong'}
      />
      <View style={styles.columns}>
        <View
          style={[
            styles.description,
            {flexBasis: MIN_DESCRIPTION_WIDTH * fontScale},
          ]}>
          <View style={styles.heading}>
            <Text variant="strong">{name}</Text>
            {badge && <Pill label={badge} tone="successSolid" size="small" />}
          </View>
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="subheading">{product.displayPrice}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`membership.plans.${product.id}.period`)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(
  ({colors, gutter, isCompact, radii, spacing}) => ({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: isCompact ? spacing.sm : spacing.md,
      minHeight: isCompact ? 60 : 68,
      paddingHorizontal: gutter,
      paddingVertical: 6,
      borderRadius: radii.button,
      borderWidth: 2,
      borderColor: colors.border,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    columns: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    description: {flexGrow: 1, flexShrink: 1},
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
    },
    price: {
      flexDirection: isCompact ? 'column' : 'row',
      alignItems: isCompact ? 'flex-end' : 'baseline',
      columnGap: 3,
      marginLeft: 'auto',
    },
  }),
);
