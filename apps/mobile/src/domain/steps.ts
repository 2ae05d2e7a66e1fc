import type { Item, NextStep } from './records';

/** What to do next on an item. `stepId` is null where the item stands as its own step. */
export interface NextAction {
  stepId: string | null;
  text: string;
  minutes: number;
}

/** Two devices can give steps the same `order`; the id then decides, the same way on both. */
export function compareSteps(first: NextStep, second: NextStep): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

export function getFirstOpenStep(steps: readonly NextStep[] | undefined): NextStep | undefined {
  return steps?.find((step) => !step.done);
}

/** An item with no open step stands as its own, with its estimate or else the usual gap. */
export function getNextAction(
  item: Item,
  steps: readonly NextStep[] | undefined,
  usualGapMinutes: number,
): NextAction {
  const step = getFirstOpenStep(steps);
  if (step) return { stepId: step.id, text: step.text, minutes: step.minutes };
  return { stepId: null, text: item.title, minutes: item.estimatedMinutes ?? usualGapMinutes };
}
