/** The widget's timeline: what it shows now, and after each coming deadline and midnight. */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import {
  type DatedTitle,
  describeDeadline,
  describePick,
  EXPIRED_CONTENT,
  INVITATION_CONTENT,
  type WidgetContent,
  type WordingContext,
} from './content';
import { getUrgencyBounds } from '../deadlines';
import {
  type Candidate,
  compareCandidates,
  type PickRecords,
  type Ranking,
  rankItems,
} from '../pick/ranking';
import type { Energy } from '../records';

export interface WidgetEntry extends WidgetContent {
  /** Milliseconds since the epoch. The entry holds until the next one starts. */
  startsAt: number;
}

/** In time order. The first entry starts now, and the last one holds forever. */
export type WidgetSnapshot = [WidgetEntry, ...WidgetEntry[]];

export interface SnapshotContext extends WordingContext {
  energy: Energy;
}

const TIMELINE_DAY_COUNT = 7;

/** iOS renders every entry in advance, within the extension's memory limit. */
export const MAX_ENTRY_COUNT = 40;

function rankAt(time: number, records: PickRecords, context: SnapshotContext): Ranking {
  return rankItems(records, {
    now: new Date(time),
    minutesAvailable: context.usualGapMinutes,
    usualGapMinutes: context.usualGapMinutes,
    energy: context.energy,
    placeId: null,
    skippedItemIds: [],
  });
}

/** Returns the open items that have a deadline, earliest first. */
function listDeadlines({ candidates, exclusions }: Ranking): DatedTitle[] {
  return [...candidates, ...exclusions]
    .flatMap(({ item, deadline }) => (deadline ? [{ title: item.title, deadline }] : []))
    .sort((first, second) => first.deadline.dueAt - second.deadline.dueAt);
}

/** Returns the instant just after the next of `dueTimes`, or the next midnight if that is sooner. */
function getNextBoundary(time: number, dueTimes: (number | undefined)[]): number {
  return dueTimes.reduce<number>(
    (boundary, dueAt = Infinity) => (dueAt > time ? Math.min(boundary, dueAt + 1) : boundary),
    getUrgencyBounds(new Date(time)).tomorrowStart,
  );
}

/**
 * Time only raises scores and adds candidates. So the ranking at `endTime` is each item's best
 * case, and an item whose best case loses to one boundary's winner never wins afterwards. Only
 * the remaining contenders are ranked at the later boundaries.
 */
function* generateEntries(
  records: PickRecords,
  context: SnapshotContext,
): Generator<WidgetEntry, void> {
  const endTime = addDays(startOfDay(context.now), TIMELINE_DAY_COUNT).getTime();
  const finalRanking = rankAt(endTime, records, context);
  let contenders: Candidate[] = finalRanking.candidates;
  let deadlines: DatedTitle[] | undefined;

  let startsAt = context.now.getTime();
  while (startsAt < endTime) {
    const wordingContext = { ...context, now: new Date(startsAt) };
    const items = new Map(contenders.map(({ item }) => [item.id, item]));
    const { winner } = rankAt(startsAt, { ...records, items }, context);

    if (winner) {
      yield { startsAt, ...describePick(winner, wordingContext) };
      contenders = contenders.filter(
        (contender) => contender.item === winner.item || compareCandidates(contender, winner) < 0,
      );
      startsAt = getNextBoundary(
        startsAt,
        contenders.map(({ deadline }) => deadline?.dueAt),
      );
    } else {
      deadlines ??= listDeadlines(finalRanking);
      const shown = deadlines.find(({ deadline }) => deadline.dueAt > startsAt) ?? deadlines.at(-1);
      yield { startsAt, ...(shown ? describeDeadline(shown, wordingContext) : INVITATION_CONTENT) };
      startsAt = getNextBoundary(startsAt, [shown?.deadline.dueAt]);
    }
  }
  yield { startsAt, ...EXPIRED_CONTENT };
}

function hasSameContent(first: WidgetEntry, second: WidgetEntry): boolean {
  return JSON.stringify({ ...first, startsAt: 0 }) === JSON.stringify({ ...second, startsAt: 0 });
}

/** Shows the top Pick, or else the next deadline, or else an invitation to capture. */
export function buildWidgetSnapshot(
  records: PickRecords,
  context: SnapshotContext,
): WidgetSnapshot {
  const entries: WidgetEntry[] = [];
  for (const entry of generateEntries(records, context)) {
    const previousEntry = entries.at(-1);
    if (previousEntry && hasSameContent(previousEntry, entry)) continue;
    if (entries.length === MAX_ENTRY_COUNT - 1) {
      entries.push({ startsAt: entry.startsAt, ...EXPIRED_CONTENT });
      break;
    }
    entries.push(entry);
  }
  return entries as WidgetSnapshot;
}

/** What the widget shows while nobody is signed in. */
export function buildEmptySnapshot(now: Date): WidgetSnapshot {
  return [{ startsAt: now.getTime(), ...INVITATION_CONTENT }];
}
