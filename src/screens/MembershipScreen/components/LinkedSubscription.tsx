import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Checkout, CheckoutNotice} from '../../../features/membership';
import {Button} from '../../../shared/ui';
import {OfferLayout} from './OfferLayout';
import {PanelStatus} from './PanelStatus';

/** Offers no plan, because a payment would renew the other account's subscription. */
export function LinkedSubscription({
  checkout: {startAction, pendingActionType, problem},
}: {
  checkout: Checkout;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <OfferLayout
      hasBenefits={!problem}
      action={
        <Button
          kind="secondary"
          label={t('membership.restore')}
          isLoading={pendingActionType === 'restore'}
          onPress={() => startAction({type: 'restore'})}
        />
      }>
      <PanelStatus
        sprite="locked"
        title={t('membership.linked.title')}
        message={t('membership.linked.message')}
      />
      {problem && <CheckoutNotice problem={problem} />}
    </OfferLayout>
  );
}
