import type { Item, NextStep } from './records';
import { normalizeSearchText } from './search';
import { formatCount } from './wording';

const DETERMINERS = new Set(['a', 'an', 'the', 'my', 'our', 'your']);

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

function removeDeterminers(text: string): string {
  return normalizeSearchText(text)
    .split(' ')
    .filter((word) => !DETERMINERS.has(word))
    .join(' ');
}

/** Whether a step's `text` only says its item's title again, so that one of the two is shown. */
export function isTitleRepeated(text: string, item: Pick<Item, 'title'>): boolean {
  return removeDeterminers(text) === removeDeterminers(item.title);
}

/** A row's second line: a started project's progress, or else the next step if it adds anything. */
export function describeSteps(item: Item, steps: readonly NextStep[]): string | null {
  const doneCount = steps.filter((step) => step.done).length;
  const nextStep = getFirstOpenStep(steps);
  if (doneCount > 0 && (item.kind === 'project' || !nextStep)) {
    return `${doneCount} of ${formatCount(steps.length, 'step')} done`;
  }
  return nextStep && !isTitleRepeated(nextStep.text, item) ? `Next: ${nextStep.text}` : null;
}

/** A step as a form edits it. A proposal's steps have only the required fields. */
export type EditableStep = Pick<NextStep, 'id' | 'text' | 'minutes'> &
  Partial<Pick<NextStep, 'done'>>;

/** Finished and user-written steps are never replaced by generated ones. */
export function isReplaceableStep(step: NextStep): boolean {
  return step.aiGenerated && !step.done;
}
