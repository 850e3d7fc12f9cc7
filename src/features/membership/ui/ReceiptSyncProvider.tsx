import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';

import {useIsForeground, useIsOnline} from '../../../shared/lifecycle';
import {useServices} from '../../../shared/services';
import {useReceiptUploads} from '../hooks/useReceiptUploads';
import {ReceiptSyncContext} from '../model/receiptSyncContext';

/**
 * Uploads the store's receipt on start, foreground, reconnect and
 * `entitlementChanged`. The next of these events repeats an upload that fails.
 */
export function ReceiptSyncProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {billing} = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const receiptSync = useReceiptUploads();
  const {isLoaded} = receiptSync;

  const uploadInBackground = useEffectEvent((storeReceipt: string | null) => {
    for (const receipt of new Set([
      receiptSync.unconfirmedReceipt,
      storeReceipt,
    ])) {
      if (receipt !== null) {
        receiptSync.uploadReceipt(receipt).catch(() => undefined);
      }
    }
  });

  useEffect(() => {
    if (isLoaded && isForeground && isOnline) {
      billing
        .getCurrentReceipt()
        .catch(() => null)
        .then(receipt => uploadInBackground(receipt));
    }
  }, [billing, isForeground, isLoaded, isOnline]);

  useEffect(
    () => billing.entitlementChanged(receipt => uploadInBackground(receipt)),
    [billing],
  );

  return (
    <ReceiptSyncContext value={receiptSync}>{children}</ReceiptSyncContext>
  );
}
