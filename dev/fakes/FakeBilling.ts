import dayjs from 'dayjs';

import type {
  Billing,
  KeyValueStorage,
  Product,
  ProductId,
  PurchaseResult,
} from '../../src/shared/services';
import {Listeners} from './Listeners';

export type BillingOutcome = 'succeed' | 'cancel' | 'fail' | 'unavailable';

export interface ReceiptRequest {
  productId: ProductId;
  expiresAt: string;
  /** Present to renew or lapse an existing subscription. */
  originalTransactionId?: string;
}

export interface IssuedReceipt {
  receipt: string;
  originalTransactionId: string;
}

/** The store's server side: the dev server, or the in-memory API. */
export interface ReceiptIssuer {
  getCurrentTime(): Promise<Date>;
  issueReceipt(request: ReceiptRequest): Promise<IssuedReceipt>;
}

interface Subscription extends IssuedReceipt {
  productId: ProductId;
}

const SUBSCRIPTION_KEY = 'fake/subscription';

const PRODUCTS: Product[] = [
  {id: 'monthly', price: 4.99, currencyCode: 'USD', displayPrice: '$4.99'},
  {id: 'yearly', price: 29.99, currencyCode: 'USD', displayPrice: '$29.99'},
];

const MONTH_COUNTS: Record<ProductId, number> = {monthly: 1, yearly: 12};

/** A store with one subscription, which it keeps in `storage`. */
export class FakeBilling implements Billing {
  outcome: BillingOutcome = 'succeed';
  private readonly storage: KeyValueStorage;
  private readonly issuer: ReceiptIssuer;
  private readonly listeners = new Listeners<string>();

  constructor(storage: KeyValueStorage, issuer: ReceiptIssuer) {
    this.storage = storage;
    this.issuer = issuer;
  }

  async getProducts(): Promise<Product[]> {
    this.requireAvailable();
    return PRODUCTS;
  }

  async buy(productId: ProductId): Promise<PurchaseResult> {
    if (this.outcome === 'cancel') {
      return {status: 'cancelled'};
    }
    if (this.outcome !== 'succeed') {
      return {status: 'failed', message: 'Your payment method was declined.'};
    }
    const receipt = await this.saveSubscription(
      {productId},
      MONTH_COUNTS[productId],
    );
    return {status: 'purchased', receipt};
  }

  async restore(): Promise<string | null> {
    this.requireAvailable();
    return this.getCurrentReceipt();
  }

  async getCurrentReceipt(): Promise<string | null> {
    const subscription = await this.loadSubscription();
    return subscription?.receipt ?? null;
  }

  entitlementChanged(listener: (receipt: string) => void): () => void {
    return this.listeners.subscribe(listener);
  }

  /** Ends the subscription now, if there is one. */
  async lapseSubscription(): Promise<void> {
    const subscription = await this.loadSubscription();
    if (subscription) {
      this.listeners.emit(await this.saveSubscription(subscription, 0));
    }
  }

  private async saveSubscription(
    {productId, originalTransactionId}: Omit<ReceiptRequest, 'expiresAt'>,
    remainingMonthCount: number,
  ): Promise<string> {
    const now = await this.issuer.getCurrentTime();
    const issuedReceipt = await this.issuer.issueReceipt({
      productId,
      originalTransactionId,
      expiresAt: dayjs(now).add(remainingMonthCount, 'month').toISOString(),
    });
    const subscription: Subscription = {productId, ...issuedReceipt};
    await this.storage.setItem(SUBSCRIPTION_KEY, JSON.stringify(subscription));
    return subscription.receipt;
  }

  private async loadSubscription(): Promise<Subscription | null> {
    return JSON.parse((await this.storage.getItem(SUBSCRIPTION_KEY)) ?? 'null');
  }

  private requireAvailable(): void {
    if (this.outcome === 'unavailable') {
      throw new Error('fake store has outcome=unavailable');
    }
  }
}
