import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LegalLinkRow} from '../../../features/legal-links';
import {
  type Checkout,
  CheckoutNotice,
  formatBilledPrice,
  PlanPicker,
  type ProductList,
} from '../../../features/membership';
import {Button, Text} from '../../../shared/ui';
import {useOfferStyles} from '../styles';
import {OfferLayout} from './OfferLayout';

interface PlanOfferProps {
  checkout: Checkout;
  products: ProductList;
}

export function PlanOffer({checkout, products}: PlanOfferProps): ReactElement {
  const {t} = useTranslation();
  const styles = useOfferStyles();
  const [selectedId, setSelectedId] = useState(products[0].id);
  const product = products.find(({id}) => id === selectedId) ?? products[0];
  const {startAction, canStartAction, pendingActionType, problem} = checkout;
  const isBuying = pendingActionType === 'buy';
  const isRestoring = pendingActionType === 'restore';

  const buyButton = (
    <Button
      label={
        isBuying
          ? t('membership.purchasing')
          : t(`membership.plans.${product.id}.buy`, {
              price: product.displayPrice,
            })
      }
      isLoading={isBuying}
      isDisabled={!canStartAction && !isBuying}
      onPress={() => startAction({type: 'buy', productId: product.id})}
    />
  );

  const footer = (
    <View style={styles.footer}>
      <Button
        kind="ghost"
        label={t('membership.restore')}
        isLoading={isRestoring}
        isDisabled={!canStartAction && !isRestoring}
        onPress={() => startAction({type: 'restore'})}
      />
      <View style={styles.terms}>
        <Text
          variant="caption"
          font="medium"
          color="textSecondary"
          align="center">
          {t('membership.plans.renewal', {
            billedPrice: formatBilledPrice(t, product),
          })}
        </Text>
        <LegalLinkRow />
      </View>
    </View>
  );

  return (
    <OfferLayout hasBenefits={!problem} action={buyButton} footer={footer}>
      {problem && <CheckoutNotice problem={problem} />}
      <PlanPicker
        products={products}
        selectedId={product.id}
        onSelect={setSelectedId}
        isDisabled={isBuying}
      />
    </OfferLayout>
  );
}
