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
  const {isLoaded, unconfirmedReceipt, uploadReceipt} = receiptSync;

  const uploadAllReceipts = useEffectEvent(async () => {
    if (unconfirmedReceipt !== null) {
      await uploadReceipt(unconfirmedReceipt);
    }
    await uploadReceipt(await billing.getCurrentReceipt());
  });

  const uploadChangedReceipt = useEffectEvent((receipt: string) => {
    uploadReceipt(receipt).catch(() => undefined);
  });

  useEffect(() => {
    if (isLoaded && isForeground && isOnline) {
      uploadAllReceipts().catch(() => undefined);
    }
  }, [isForeground, isLoaded, isOnline]);

  useEffect(
    () => billing.entitlementChanged(receipt => uploadChangedReceipt(receipt)),
    [billing],
  );

  return (
    <ReceiptSyncContext value={receiptSync}>{children}</ReceiptSyncContext>
  );
}
