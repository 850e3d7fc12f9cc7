import type {ReactElement} from 'react';

import {useCheckout, useProductsQuery} from '../../../features/membership';
import {LinkedSubscription} from './LinkedSubscription';
import {PlanOffer} from './PlanOffer';
import {PlanSkeleton} from './PlanSkeleton';
import {StoreUnavailable} from './StoreUnavailable';
import {UnconfirmedPurchase} from './UnconfirmedPurchase';

/** The screen for a user who is not a member. */
export function Offer(): ReactElement {
  const checkout = useCheckout();
  const {data: products, isError, refetch} = useProductsQuery();

  if (checkout.unconfirmedReceipt !== null) {
    return (
      <UnconfirmedPurchase
        checkout={checkout}
        receipt={checkout.unconfirmedReceipt}
      />
    );
  }
  if (checkout.isReceiptInUse) {
    return <LinkedSubscription checkout={checkout} />;
  }
  if (products) {
    return <PlanOffer checkout={checkout} products={products} />;
  }
  return isError ? <StoreUnavailable onRetry={refetch} /> : <PlanSkeleton />;
}
