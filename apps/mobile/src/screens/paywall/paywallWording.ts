import type { DateFormats } from '../../domain/dateFormats';
import { formatPrice, type Offer, type SubscriptionPlan } from '../../domain/offers';
import type { Entitlement } from '../../domain/records';
import { type Allowances, getLimitResetDate } from '../../domain/usage';
import type { PaywallReason } from '../../navigation/routes';

export const PRO_BENEFITS = ['Unlimited sorting', 'Unlimited Picks', 'A plan every morning'];

export const PLAN_WORDING: Record<SubscriptionPlan, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

/** Says why the Paywall opened, and when the free limits come back. */
export function describeReason(
  reason: PaywallReason | undefined,
  allowances: Allowances,
  formats: DateFormats,
  now: Date,
): string {
  if (reason === 'plan') return 'Wake up to a plan for the day, with your deadlines first.';
  const resetDay = formats.formatDayAndMonth(getLimitResetDate(now));
  // A link can carry any text as `reason`.
  if ((reason === 'sorts' || reason === 'picks') && allowances[reason].remainingCount === 0) {
    const feature = reason === 'sorts' ? 'sorts' : 'Picks';
    return `You’ve used this month’s free ${feature}. They come back on ${resetDay}.`;
  }
  return `Sort and Pick as much as you like. The free limits start again on ${resetDay}.`;
}

export function describeTerms({ plan, price, currencyCode }: Offer, languageTag: string): string {
  const priceText = formatPrice(price, currencyCode, languageTag);
  return `${priceText} every ${PLAN_WORDING[plan].period}, until you cancel`;
}

export function describeSubscription(
  { plan, expiresAt }: Entitlement,
  formats: DateFormats,
  now: Date,
): { title: string; message: string } {
  return {
    title: plan ? `${PLAN_WORDING[plan].name} plan` : 'Pro is on',
    message: expiresAt
      ? `Active until ${formats.formatDate(new Date(expiresAt), now)}`
      : 'Active, with no end date',
  };
}
