import type {TFunction} from 'i18next';

import type {Product, ProductId} from '../../../shared/services';

export type ProductList = [Product, ...Product[]];

const MONTH_COUNTS: Record<ProductId, number> = {monthly: 1, yearly: 12};

/** Puts the longest period first. Throws if `products` is empty. */
export function sortProducts(products: Product[]): ProductList {
  const [firstProduct, ...otherProducts] = [...products].sort(
    (first, second) => MONTH_COUNTS[second.id] - MONTH_COUNTS[first.id],
  );
  if (!firstProduct) {
    throw new Error('Billing.getProducts returned an empty list');
  }
  return [firstProduct, ...otherProducts];
}

function computeMonthlyPrice({id, price}: Product): number {
  return price / MONTH_COUNTS[id];
}

/** True if another plan costs more per month than `product`. */
export function isBestValue(product: Product, products: Product[]): boolean {
  return products.some(
    other => computeMonthlyPrice(other) > computeMonthlyPrice(product),
  );
}

/** "$29.99 a year". */
export function formatBilledPrice(t: TFunction, product: Product): string {
  return t(`membership.plans.${product.id}.billedPrice`, {
    price: product.displayPrice,
  });
}

/** "Billed every month", or a longer plan's "$2.50 a month". */
export function describePlan(t: TFunction, product: Product): string {
  if (product.id === 'monthly') {
    return t('membership.plans.monthly.detail');
  }
  // The device's locale, because the store formats `displayPrice` in it.
  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: product.currencyCode,
  });
  return t('membership.plans.monthly.billedPrice', {
    price: currencyFormat.format(computeMonthlyPrice(product)),
  });
}
