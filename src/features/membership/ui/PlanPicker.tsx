import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Product, ProductId} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {isBestValue} from '../model/plans';
import {PlanOption} from './PlanOption';

interface PlanPickerProps {
  products: Product[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
  isDisabled: boolean;
}

export function PlanPicker({
  products,
  selectedId,
  onSelect,
  isDisabled,
}: PlanPickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('membership.plans.label')}
      style={styles.group}>
      {products.map(product => (
        <PlanOption
          key={product.id}
          product={product}
          isBestValue={isBestValue(product, products)}
          isSelected={product.id === selectedId}
          isDisabled={isDisabled}
          onSelect={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.sm}});
