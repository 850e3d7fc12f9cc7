import {useUserMutation} from '../../../entities/user';
import {getErrorCode, isPermanentRefusal, type User} from '../../../shared/api';
import type {ReceiptSync} from '../model/receiptSyncContext';
import {useUnconfirmedReceipt} from './useUnconfirmedReceipt';

export function useReceiptUploads(): ReceiptSync {
  const {isLoaded, unconfirmedReceipt, saveReceipt, clearReceipt} =
    useUnconfirmedReceipt();
  const upload = useUserMutation((api, receipt: string) =>
    api.PUT('/me/entitlement', {body: {receipt}}),
  );

  async function uploadReceipt(receipt: string): Promise<User> {
    try {
      const user = await upload.mutateAsync(receipt);
      await clearReceipt(receipt);
      return user;
    } catch (error) {
      if (isPermanentRefusal(error)) {
        await clearReceipt(receipt);
      }
      throw error;
    }
  }

  async function confirmPurchase(receipt: string): Promise<User> {
    await saveReceipt(receipt);
    return uploadReceipt(receipt);
  }

  return {
    isLoaded,
    unconfirmedReceipt,
    isReceiptInUse: getErrorCode(upload.error) === 'receipt_in_use',
    uploadReceipt,
    confirmPurchase,
  };
}
