import type {User} from '../../../shared/api';
import {createRequiredContext} from '../../../shared/context';

export interface ReceiptSync {
  /** False until `unconfirmedReceipt` has been read from storage. */
  isLoaded: boolean;
  /** Set from a payment until the server accepts or refuses its receipt. */
  unconfirmedReceipt: string | null;
  /** True while the subscription belongs to another account. A failed upload does not change it. */
  isReceiptInUse: boolean;
  /** A null `receipt` means that the store has no subscription, and resolves null. */
  uploadReceipt(receipt: string | null): Promise<User | null>;
  /** Persists the receipt of a new payment as unconfirmed, then uploads it. */
  confirmPurchase(receipt: string): Promise<User | null>;
}

export const [ReceiptSyncContext, useReceiptSync] =
  createRequiredContext<ReceiptSync>('ReceiptSyncContext');
