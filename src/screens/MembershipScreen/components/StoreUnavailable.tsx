import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../../shared/lifecycle';
import {Button} from '../../../shared/ui';
import {OfferLayout} from './OfferLayout';
import {PanelStatus} from './PanelStatus';

export function StoreUnavailable({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? 'storeUnavailable' : 'offline';
  return (
    <OfferLayout
      action={
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }>
      <PanelStatus
        sprite={isOnline ? 'shopping-bags' : 'satellite-antenna'}
        title={t(`membership.notices.${cause}.title`)}
        message={t(`membership.notices.${cause}.message`)}
      />
    </OfferLayout>
  );
}
