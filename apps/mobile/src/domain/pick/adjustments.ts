/** Why a ranking has no candidate, and the smallest changes to the inputs that would give one. */
import { MAX_GAP_MINUTES } from '../gaps';
import { ENERGIES, type Energy } from '../records';
import type { Exclusion, ExclusionReason } from './ranking';

export type EmptyCause = 'noItems' | 'onlyGoalsAndIdeas' | 'allSkipped' | 'allPostponed' | 'inputs';

export interface Adjustment<Value> {
  value: Value;
  /** How many items need exactly `value`. */
  itemCount: number;
}

export interface Adjustments {
  /** False when no single change admits an item, so each adjustment is only a part of the way. */
  isOneChangeEnough: boolean;
  time: Adjustment<number> | null;
  energy: Adjustment<Energy> | null;
  place: Adjustment<string> | null;
}

const INPUT_REASONS: readonly ExclusionReason[] = ['time', 'energy', 'place'];

export function getEmptyCause(exclusions: readonly Exclusion[]): EmptyCause {
  if (exclusions.length === 0) return 'noItems';
  const pickable = exclusions.filter(({ reasons }) => !reasons.includes('kind'));
  if (pickable.length === 0) return 'onlyGoalsAndIdeas';
  if (pickable.some(({ reasons }) => reasons[0] === 'skipped')) return 'allSkipped';
  return pickable.every(({ reasons }) => reasons.includes('postponed')) ? 'allPostponed' : 'inputs';
}

function isReachable({ action, reasons }: Exclusion): boolean {
  return (
    action.minutes <= MAX_GAP_MINUTES && reasons.every((reason) => INPUT_REASONS.includes(reason))
  );
}

/** Chooses among the values that the items blocked by `reason` need, by `compareOptions`. */
function findAdjustment<Value>(
  exclusions: readonly Exclusion[],
  reason: ExclusionReason,
  getRequiredValue: (exclusion: Exclusion) => Value,
  compareOptions: (first: Adjustment<Value>, second: Adjustment<Value>) => number,
): Adjustment<Value> | null {
  const countByValue = new Map<Value, number>();
  for (const exclusion of exclusions.filter(({ reasons }) => reasons.includes(reason))) {
    const value = getRequiredValue(exclusion);
    countByValue.set(value, (countByValue.get(value) ?? 0) + 1);
  }
  const options = [...countByValue].map(([value, itemCount]) => ({ value, itemCount }));
  return options.sort(compareOptions)[0] ?? null;
}

export function findAdjustments(exclusions: readonly Exclusion[]): Adjustments {
  const reachable = exclusions.filter(isReachable);
  const isOneChangeEnough = reachable.some(({ reasons }) => reasons.length === 1);
  const nearest = isOneChangeEnough
    ? reachable.filter(({ reasons }) => reasons.length === 1)
    : reachable;
  return {
    isOneChangeEnough,
    time: findAdjustment(
      nearest,
      'time',
      ({ action }) => action.minutes,
      (first, second) => first.value - second.value,
    ),
    energy: findAdjustment(
      nearest,
      'energy',
      ({ item }) => item.energy,
      (first, second) => ENERGIES.indexOf(first.value) - ENERGIES.indexOf(second.value),
    ),
    place: findAdjustment(
      nearest,
      'place',
      ({ item }) => item.placeId ?? '',
      (first, second) => second.itemCount - first.itemCount,
    ),
  };
}
