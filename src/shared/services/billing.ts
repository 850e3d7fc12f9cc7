export type ProductId = 'monthly' | 'yearly';

export interface Product {
  id: ProductId;
  /** The billed amount in units of `currencyCode`. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The billed amount as the store formats it. */
  displayPrice: string;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: string}
  | {status: 'cancelled'}
  | {status: 'failed'; message: string};

/**
 * The platform's store. A receipt is opaque to the app: only the server
 * decides what it grants. `getProducts` and `restore` reject when the store
 * is unavailable.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(productId: ProductId): Promise<PurchaseResult>;
  /** Asks the store for the latest receipt, and may prompt for a store sign-in. */
  restore(): Promise<string | null>;
  /** Reads the latest receipt on this device without a prompt. */
  getCurrentReceipt(): Promise<string | null>;
  /** Reports renewals and lapses. Returns the function that unsubscribes. */
  entitlementChanged(listener: (receipt: string) => void): () => void;
}
