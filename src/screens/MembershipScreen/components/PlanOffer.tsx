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
import {useIsCompact} from '../../../shared/theme';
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
  const isCompact = useIsCompact();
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

  const restoreButton = (
    <Button
      kind={isCompact ? 'ghostOnStage' : 'ghost'}
      label={isCompact ? t('membership.restoreShort') : t('membership.restore')}
      accessibilityLabel={t('membership.restore')}
      isLoading={isRestoring}
      isDisabled={!canStartAction && !isRestoring}
      onPress={() => startAction({type: 'restore'})}
    />
  );

  const terms = (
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
  );

  return (
    <OfferLayout
      hasBenefits={!problem}
      action={buyButton}
      secondaryAction={restoreButton}
      footer={terms}>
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
