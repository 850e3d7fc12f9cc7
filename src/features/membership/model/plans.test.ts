import {createI18n} from '../../../shared/i18n';
import type {Product, ProductId} from '../../../shared/services';
import {describePlan, isBestValue, sortProducts} from './plans';

function createProduct(id: ProductId, price: number): Product {
  return {id, price, currencyCode: 'USD', displayPrice: `$${price}`};
}

const monthly = createProduct('monthly', 5);

it('lists the yearly plan first', () => {
  const yearly = createProduct('yearly', 30);

  expect(sortProducts([monthly, yearly])).toEqual([yearly, monthly]);
});

it('rejects a store without products', () => {
  expect(() => sortProducts([])).toThrow('empty list');
});

it.each([
  [59.99, true],
  [60, false],
  [61, false],
])('a yearly price of %d has isBestValue=%s', (price, expected) => {
  const yearly = createProduct('yearly', price);

  expect(isBestValue(yearly, [yearly, monthly])).toBe(expected);
});

it('describes the yearly plan by its price per month', () => {
  const description = describePlan(
    createI18n().t,
    createProduct('yearly', 29.99),
  );

  // The decimal separator and the symbol's position follow the locale.
  expect(description).toMatch(/2[.,]50.* a month$/);
});
