/** A stored plan, read against the items and steps as they are now. */
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { toDayKey, toLocalDate } from './calendar';
import { getUrgency, getUrgencyBounds, isDue, resolveDeadline } from './deadlines';
import {
  type DailyPlan,
  getLiveRecord,
  type Item,
  type NextStep,
  type PlanEntry,
  type RecordMap,
  type StepsByItemId,
} from './records';
import { getActivePostponement } from './schedule';
import { isNewer } from './timestamps';
import { formatCount, formatMinutes } from './wording';

/** A plan has fewer entries than this only when items or hours ran out. */
export const MIN_FULL_PLAN_SIZE = 3;

const MAX_LIGHT_DAY_MINUTES = 45;
const MAX_STEADY_DAY_MINUTES = 180;

export interface PlanBlock {
  item: Item;
  /** Null where the item stands as its own step. */
  stepId: string | null;
  text: string;
  startAt: Date;
  minutes: number;
  status: 'open' | 'done' | 'postponed';
}

export interface PlanProgress {
  doneCount: number;
  totalCount: number;
  title: string;
  detail: string;
}

export function isPlannable(item: Item, now: Date): boolean {
  return item.status === 'open' && item.kind !== 'idea' && !getActivePostponement(item, now);
}

export function getMorningTime(day: Date, morningPlanTime: string): Date {
  return toLocalDate(toDayKey(day), morningPlanTime);
}

export function getNextMorningTime(now: Date, morningPlanTime: string): Date {
  const morningTime = getMorningTime(now, morningPlanTime);
  return morningTime > now ? morningTime : getMorningTime(addDays(now, 1), morningPlanTime);
}

/**
 * A deleted step is replaced by the first one that was not already done when `plan` was made.
 * The timeline works offline, so this repeats `_find_shown_step` on the server. Change both.
 */
function findStep(
  { stepId }: PlanEntry,
  steps: readonly NextStep[],
  plan: DailyPlan,
): NextStep | undefined {
  if (stepId === null) return undefined;
  return (
    steps.find(({ id }) => id === stepId) ?? steps.find((step) => !step.done || isNewer(step, plan))
  );
}

function getBlockStatus(item: Item, step: NextStep | undefined, now: Date): PlanBlock['status'] {
  if (item.status === 'done' || step?.done) return 'done';
  return getActivePostponement(item, now) ? 'postponed' : 'open';
}

/** Leaves out the entries whose item was deleted or archived. */
export function getPlanBlocks(
  plan: DailyPlan,
  items: RecordMap<Item>,
  stepsByItemId: StepsByItemId,
  now: Date,
): PlanBlock[] {
  return plan.entries.flatMap((entry): PlanBlock[] => {
    const item = getLiveRecord(items, entry.itemId);
    if (!item || item.status === 'archived') return [];
    const step = findStep(entry, stepsByItemId.get(item.id) ?? [], plan);
    return [
      {
        item,
        stepId: step?.id ?? null,
        text: step?.text ?? item.title,
        startAt: toLocalDate(plan.date, entry.startTime),
        minutes: step?.minutes ?? entry.minutes,
        status: getBlockStatus(item, step, now),
      },
    ];
  });
}

/** Counts the overdue and due items that could be planned but have no block. */
export function countUnplannedDueItems(
  openItems: readonly Item[],
  blocks: readonly PlanBlock[],
  now: Date,
): number {
  const bounds = getUrgencyBounds(now);
  const plannedIds = new Set(blocks.map(({ item }) => item.id));
  return openItems.filter(
    (item) =>
      isDue(getUrgency(resolveDeadline(item), bounds)) &&
      isPlannable(item, now) &&
      !plannedIds.has(item.id),
  ).length;
}

/** Whether an item without a block was added or edited since `plan`, which saw all the others. */
export function hasNewPlannableItems(
  openItems: readonly Item[],
  plan: DailyPlan,
  now: Date,
): boolean {
  const plannedIds = new Set(plan.entries.map(({ itemId }) => itemId));
  const plannedAt = Date.parse(plan.updatedAt);
  return openItems.some(
    (item) =>
      Math.max(Date.parse(item.createdAt), Date.parse(item.updatedAt)) >= plannedAt &&
      isPlannable(item, now) &&
      !plannedIds.has(item.id),
  );
}

export function isBlockOngoing({ startAt, minutes }: PlanBlock, now: Date): boolean {
  return startAt <= now && now < addMinutes(startAt, minutes);
}

/** The open block that started last, or else the first one to come. */
export function findCurrentBlock(blocks: readonly PlanBlock[], now: Date): PlanBlock | undefined {
  const openBlocks = blocks.filter(({ status }) => status === 'open');
  return openBlocks.filter(({ startAt }) => startAt <= now).at(-1) ?? openBlocks[0];
}

function sumMinutes(blocks: readonly PlanBlock[]): number {
  return blocks.reduce((total, { minutes }) => total + minutes, 0);
}

function describeDay(totalMinutes: number): string {
  if (totalMinutes <= MAX_LIGHT_DAY_MINUTES) return 'A light day';
  return totalMinutes <= MAX_STEADY_DAY_MINUTES ? 'A steady day' : 'A full day';
}

/** Postponed blocks do not count. Returns null when no block does. */
export function getPlanProgress(blocks: readonly PlanBlock[]): PlanProgress | null {
  const countedBlocks = blocks.filter(({ status }) => status !== 'postponed');
  if (countedBlocks.length === 0) return null;
  const openBlocks = countedBlocks.filter(({ status }) => status === 'open');
  const totalCount = countedBlocks.length;
  const doneCount = totalCount - openBlocks.length;
  const totalMinutes = sumMinutes(countedBlocks);
  const isUnderWay = doneCount > 0 && doneCount < totalCount;
  return {
    doneCount,
    totalCount,
    title: openBlocks.length === 0 ? 'All done for today' : describeDay(totalMinutes),
    detail: isUnderWay
      ? `${openBlocks.length} to go, about ${formatMinutes(sumMinutes(openBlocks))}`
      : `${formatCount(totalCount, 'thing')}, ${formatMinutes(totalMinutes)} in all`,
  };
}
