import type {Billing} from '../shared/services';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing: this build has no store adapter'));
}

/** The Billing of a build that is not connected to a store. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getCurrentReceipt: async () => null,
  entitlementChanged: () => () => {},
};
