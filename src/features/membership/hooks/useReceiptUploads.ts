import {useState} from 'react';

import {useUserMutation} from '../../../entities/user';
import {isPermanentRefusal, type User} from '../../../shared/api';
import type {ReceiptSync} from '../model/receiptSyncContext';
import {useUnconfirmedReceipt} from './useUnconfirmedReceipt';

export function useReceiptUploads(): ReceiptSync {
  const {isLoaded, unconfirmedReceipt, saveReceipt, clearReceipt} =
    useUnconfirmedReceipt();
  const upload = useUserMutation((api, receipt: string) =>
    api.PUT('/me/entitlement', {body: {receipt}}),
  );
  const [isReceiptInUse, setIsReceiptInUse] = useState(false);

  async function uploadReceipt(receipt: string | null): Promise<User | null> {
    if (receipt === null) {
      setIsReceiptInUse(false);
      return null;
    }
    try {
      const user = await upload.mutateAsync(receipt);
      setIsReceiptInUse(false);
      await clearReceipt(receipt);
      return user;
    } catch (error) {
      if (isPermanentRefusal(error)) {
        setIsReceiptInUse(error.code === 'receipt_in_use');
        await clearReceipt(receipt);
      }
      throw error;
    }
  }

  async function confirmPurchase(receipt: string): Promise<User | null> {
    await saveReceipt(receipt);
    return uploadReceipt(receipt);
  }

  return {
    isLoaded,
    unconfirmedReceipt,
    isReceiptInUse,
    uploadReceipt,
    confirmPurchase,
  };
}
