import {useMutation} from '@tanstack/react-query';

import type {User} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lifecycle';
import {type ProductId, useServices} from '../../../shared/services';
import {
  type CheckoutProblem,
  classifyCheckoutError,
} from '../model/checkoutProblem';
import {useReceiptSync} from '../model/receiptSyncContext';

type CheckoutAction =
  | {type: 'buy'; productId: ProductId}
  | {type: 'restore'}
  | {type: 'confirm'; receipt: string};

export interface Checkout {
  startAction(action: CheckoutAction): void;
  pendingActionType: CheckoutAction['type'] | null;
  /** False while an action is pending, and offline, where a payment cannot be confirmed. */
  canStartAction: boolean;
  /** The receipt of a payment whose upload has failed and is to be repeated. */
  unconfirmedReceipt: string | null;
  /** True while the store's subscription belongs to another account. */
  isReceiptInUse: boolean;
  problem: CheckoutProblem | null;
}

/** A valid receipt of an expired subscription is accepted, but grants nothing. */
function checkMembership(user: User | null): CheckoutProblem | null {
  return user?.isMember ? null : {kind: 'nothingToRestore'};
}

/** Buys or restores a membership. Success shows as the current user's `isMember`. */
export function useCheckout(): Checkout {
  const {billing} = useServices();
  const receiptSync = useReceiptSync();
  const isOnline = useIsOnline();

  async function buyProduct(
    productId: ProductId,
  ): Promise<CheckoutProblem | null> {
    const result = await billing.buy(productId);
    switch (result.status) {
      case 'cancelled':
        return {kind: 'cancelled'};
      case 'failed':
        return {kind: 'failed', storeMessage: result.message};
      case 'purchased':
        return checkMembership(
          await receiptSync.confirmPurchase(result.receipt),
        );
    }
  }

  async function runAction(
    action: CheckoutAction,
  ): Promise<CheckoutProblem | null> {
    if (action.type === 'buy') {
      return buyProduct(action.productId);
    }
    const receipt =
      action.type === 'confirm' ? action.receipt : await billing.restore();
    return checkMembership(await receiptSync.uploadReceipt(receipt));
  }

  const mutation = useMutation({
    mutationFn: (action: CheckoutAction) =>
      runAction(action).catch(classifyCheckoutError),
  });

  const pendingActionType = mutation.isPending ? mutation.variables.type : null;
  return {
    startAction: mutation.mutate,
    pendingActionType,
    canStartAction: isOnline && !mutation.isPending,
    unconfirmedReceipt:
      pendingActionType === 'buy' ? null : receiptSync.unconfirmedReceipt,
    isReceiptInUse: receiptSync.isReceiptInUse,
    problem: isOnline ? (mutation.data ?? null) : {kind: 'offline'},
  };
}
