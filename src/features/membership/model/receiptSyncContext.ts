import type {User} from '../../../shared/api';
import {createRequiredContext} from '../../../shared/context';

export interface ReceiptSync {
  /** False until `unconfirmedReceipt` has been read from storage. */
  isLoaded: boolean;
  /** Set from a payment until the server accepts or refuses its receipt. */
  unconfirmedReceipt: string | null;
  /** True if the latest upload found the subscription bound to another account. */
  isReceiptInUse: boolean;
  uploadReceipt(receipt: string): Promise<User>;
  /** Persists the receipt of a new payment as unconfirmed, then uploads it. */
  confirmPurchase(receipt: string): Promise<User>;
}

export const [ReceiptSyncContext, useReceiptSync] =
  createRequiredContext<ReceiptSync>('ReceiptSyncContext');
