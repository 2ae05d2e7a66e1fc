import type { Offer, SubscriptionPlan } from '../domain/offers';
import type { Entitlement } from '../domain/records';

/**
 * An app store. It reports purchases to the server, whose Entitlement alone unlocks Pro.
 * A method rejects when the store fails or cannot be reached.
 */
export interface Billing {
  /** An empty list means that purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchasePlan(plan: SubscriptionPlan): Promise<'purchased' | 'cancelled'>;
  /** Reports the store account's earlier purchases to the server again. */
  restorePurchases(): Promise<void>;
  /** What the store account has paid for, which the server may not know yet. */
  getEntitlement(): Promise<Entitlement>;
}
