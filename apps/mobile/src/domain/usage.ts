import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Entitlement, PickEvent, Usage } from './records';

export interface Allowance {
  usedCount: number;
  /** The free limit; null until the first sync has brought it. */
  limit: number | null;
  /** `Infinity` where no limit applies. */
  remainingCount: number;
}

export interface Allowances {
  isPro: boolean;
  sorts: Allowance;
  picks: Allowance;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, plan: null, expiresAt: null };

export function toMonthKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM');
}

/** The day on which the free sorts and Picks come back. */
export function getLimitResetDate(now: Date): Date {
  return addMonths(startOfMonth(now), 1);
}

export function hasActivePro(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.pro) return false;
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > now.getTime();
}

function countPicksThisMonth(pickEvents: Iterable<PickEvent>, now: Date): number {
  const monthStart = startOfMonth(now).getTime();
  const monthEnd = getLimitResetDate(now).getTime();
  return [...pickEvents].filter(({ outcome, at }) => {
    const time = Date.parse(at);
    return outcome === 'shown' && time >= monthStart && time < monthEnd;
  }).length;
}

/** Picks are counted from the events, so that they count offline and across devices. */
export function getAllowances(
  usage: Usage | null,
  entitlement: Entitlement | null,
  pickEvents: Iterable<PickEvent>,
  now: Date,
): Allowances {
  const isPro = hasActivePro(entitlement, now);
  const buildAllowance = (usedCount: number, limit: number | null): Allowance => ({
    usedCount,
    limit,
    remainingCount: isPro || limit === null ? Infinity : Math.max(0, limit - usedCount),
  });
  const sortCount = usage?.monthKey === toMonthKey(now) ? usage.sortsUsed : 0;
  return {
    isPro,
    sorts: buildAllowance(sortCount, usage?.sortLimit ?? null),
    picks: buildAllowance(countPicksThisMonth(pickEvents, now), usage?.pickLimit ?? null),
  };
}
