/** Which items fit a moment, which of them fits best, and why the others do not. */
import {
  type Deadline,
  getUrgency,
  getUrgencyBounds,
  resolveDeadline,
  type Urgency,
  type UrgencyBounds,
} from '../deadlines';
import {
  ENERGIES,
  type Energy,
  getLiveRecord,
  isLive,
  type Item,
  type Place,
  type RecordMap,
  type StepsByItemId,
} from '../records';
import { getNextAction, type NextAction } from '../steps';
import { compareCreation } from '../timestamps';

export interface PickInputs {
  minutesAvailable: number;
  energy: Energy;
  /** Null means "anywhere", which admits only the items that have no place. */
  placeId: string | null;
}

export interface PickContext extends PickInputs {
  now: Date;
  usualGapMinutes: number;
  skippedItemIds: readonly string[];
}

export interface PickRecords {
  items: RecordMap<Item>;
  stepsByItemId: StepsByItemId;
  places: RecordMap<Place>;
}

interface Assessment {
  item: Item;
  action: NextAction;
  deadline: Deadline | null;
  urgency: Urgency;
}

export interface Candidate extends Assessment {
  scoreTerms: { priority: number; urgency: number; fit: number };
  score: number;
}

export type ExclusionReason = 'kind' | 'postponed' | 'time' | 'energy' | 'place' | 'skipped';

export interface Exclusion extends Assessment {
  /** Every filter clause that the item fails; never empty. */
  reasons: ExclusionReason[];
}

export interface Ranking {
  winner: Candidate | undefined;
  runnerUp: Candidate | undefined;
  /** Every item that passes the filter, unsorted: no caller needs more than the best two. */
  candidates: Candidate[];
  /** The other open items. */
  exclusions: Exclusion[];
}

const URGENCY_POINTS: Record<Urgency, number> = { overdue: 40, today: 30, soon: 20, none: 0 };

export function isPickableKind(item: Pick<Item, 'kind'>): boolean {
  return item.kind === 'task' || item.kind === 'project';
}

function getExclusionReasons(
  { item, action }: Assessment,
  places: PickRecords['places'],
  inputs: PickInputs,
  { today }: UrgencyBounds,
): ExclusionReason[] {
  const reasons: ExclusionReason[] = [];
  const place = getLiveRecord(places, item.placeId);
  if (!isPickableKind(item)) reasons.push('kind');
  if (item.postponedUntil !== null && item.postponedUntil > today) reasons.push('postponed');
  if (action.minutes > inputs.minutesAvailable) reasons.push('time');
  if (ENERGIES.indexOf(item.energy) > ENERGIES.indexOf(inputs.energy)) reasons.push('energy');
  if (place && place.id !== inputs.placeId) reasons.push('place');
  return reasons;
}

function scoreCandidate(
  { item, action, deadline, urgency }: Assessment,
  minutesAvailable: number,
): Candidate {
  const scoreTerms = {
    priority: (5 - item.priority) * 10,
    urgency: URGENCY_POINTS[urgency],
    fit: (10 * action.minutes) / minutesAvailable,
  };
  const score = scoreTerms.priority + scoreTerms.urgency + scoreTerms.fit;
  return { item, action, deadline, urgency, scoreTerms, score };
}

/** Ties go to the earlier deadline, then the older item, then the id, alike on every device. */
export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.score - first.score ||
    (first.deadline?.dueAt ?? Number.MAX_VALUE) - (second.deadline?.dueAt ?? Number.MAX_VALUE) ||
    compareCreation(first.item, second.item)
  );
}

function findBest(candidates: readonly Candidate[], excluded?: Candidate): Candidate | undefined {
  let best: Candidate | undefined;
  for (const candidate of candidates) {
    if (candidate === excluded) continue;
    if (!best || compareCandidates(candidate, best) < 0) best = candidate;
  }
  return best;
}

export function rankItems(records: PickRecords, context: PickContext): Ranking {
  const bounds = getUrgencyBounds(context.now);
  const skippedItemIds = new Set(context.skippedItemIds);
  const candidates: Candidate[] = [];
  const exclusions: Exclusion[] = [];

  for (const item of records.items.values()) {
    if (item.status !== 'open' || !isLive(item)) continue;
    const action = getNextAction(item, records.stepsByItemId.get(item.id), context.usualGapMinutes);
    const deadline = resolveDeadline(item);
    const urgency = getUrgency(deadline, bounds);
    const assessment = { item, action, deadline, urgency };
    const reasons = getExclusionReasons(assessment, records.places, context, bounds);
    if (skippedItemIds.has(item.id)) reasons.push('skipped');

    if (reasons.length > 0) exclusions.push({ item, action, deadline, urgency, reasons });
    else candidates.push(scoreCandidate(assessment, context.minutesAvailable));
  }
  const winner = findBest(candidates);
  return { winner, runnerUp: findBest(candidates, winner), candidates, exclusions };
}
