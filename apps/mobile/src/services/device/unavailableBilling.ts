import { NO_ENTITLEMENT } from '../../domain/usage';
import type { Billing } from '../billing';

/** No app store is connected, so nothing is on sale and nothing has been bought. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchasePlan: (plan) => Promise.reject(new Error(`There is no offer for the ${plan} plan.`)),
  restorePurchases: async () => {},
  getEntitlement: async () => NO_ENTITLEMENT,
};
