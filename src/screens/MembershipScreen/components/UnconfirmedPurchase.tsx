import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Checkout, CheckoutNotice} from '../../../features/membership';
import {Button} from '../../../shared/ui';
import {OfferLayout} from './OfferLayout';
import {PanelStatus} from './PanelStatus';

interface UnconfirmedPurchaseProps {
  checkout: Checkout;
  receipt: string;
}

/** Offers no plan, so that a user who has paid cannot pay again. */
export function UnconfirmedPurchase({
  checkout: {startAction, pendingActionType, problem},
  receipt,
}: UnconfirmedPurchaseProps): ReactElement {
  const {t} = useTranslation();
  return (
    <OfferLayout
      hasBenefits={false}
      action={
        <Button
          icon="refresh"
          label={t('membership.unconfirmed.retry')}
          isLoading={pendingActionType === 'confirm'}
          onPress={() => startAction({type: 'confirm', receipt})}
        />
      }>
      <PanelStatus
        sprite="hourglass-done"
        title={t('membership.unconfirmed.title')}
        message={t('membership.unconfirmed.message')}
      />
      {problem && <CheckoutNotice problem={problem} />}
    </OfferLayout>
  );
}
