/** The subscription plans on sale, and the figures that the Paywall derives from their prices. */
import { monthsInYear } from 'date-fns/constants';

import type { Entitlement } from './records';

export type SubscriptionPlan = NonNullable<Entitlement['plan']>;

export interface Offer {
  plan: SubscriptionPlan;
  /** For one period of `plan`, in the currency's main unit. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export function getMonthlyPrice({ plan, price }: Offer): number {
  return plan === 'annual' ? price / monthsInYear : price;
}

/** The saving against paying monthly, rounded down so that it never overstates; 0 if none. */
export function getSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (!monthlyOffer) return 0;
  const percent = 100 - (100 * getMonthlyPrice(offer)) / monthlyOffer.price;
  // `toFixed` removes the floating-point error that would turn exactly 25 into 24.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}

export function formatPrice(price: number, currencyCode: string, languageTag: string): string {
  return price.toLocaleString(languageTag, { style: 'currency', currency: currencyCode });
}
