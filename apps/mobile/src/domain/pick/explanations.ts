/** A ranking's outcome in the user's words. */
import { type DateFormats, describeDeadline } from '../dateFormats';
import { isDue } from '../deadlines';
import { getLiveRecord, type Place, type RecordMap } from '../records';
import { formatCount, quoteTitle } from '../wording';
import type { Candidate, Exclusion, ExclusionReason, PickInputs, Ranking } from './ranking';

export interface WinReason {
  topic: 'urgency' | 'priority' | 'fit' | 'place' | 'energy';
  text: string;
}

export interface ExplanationContext {
  inputs: PickInputs;
  places: RecordMap<Place>;
  now: Date;
  formats: DateFormats;
}

/** Out of the 10 points that a step which fills the gap earns. */
const GOOD_FIT_POINTS = 6;

const PRIORITY_TEXTS: Record<number, string> = { 1: 'Top priority', 2: 'High priority' };

export function describeUrgency(
  { deadline, urgency }: Candidate,
  { now, formats }: Pick<ExplanationContext, 'now' | 'formats'>,
): string | undefined {
  if (!deadline || urgency === 'none') return undefined;
  return describeDeadline(deadline, formats, now);
}

function describePriority(winner: Candidate, runnerUp: Candidate | undefined): string | undefined {
  const outranksRunnerUp = runnerUp && winner.scoreTerms.priority > runnerUp.scoreTerms.priority;
  return (
    PRIORITY_TEXTS[winner.item.priority] ??
    (outranksRunnerUp ? 'Matters more than the next best' : undefined)
  );
}

function describeFit({ scoreTerms }: Candidate, { minutesAvailable }: PickInputs): string {
  const gap = `your ${formatCount(minutesAvailable, 'minute')}`;
  return scoreTerms.fit >= GOOD_FIT_POINTS ? `Makes good use of ${gap}` : `Fits easily in ${gap}`;
}

/** The score terms that `winner` earned, largest kind first, then the filters that it passed. */
export function explainWinner(
  winner: Candidate,
  runnerUp: Candidate | undefined,
  context: ExplanationContext,
): WinReason[] {
  const place = getLiveRecord(context.places, winner.item.placeId);
  const reasons: [WinReason['topic'], string | undefined][] = [
    ['urgency', describeUrgency(winner, context)],
    ['priority', describePriority(winner, runnerUp)],
    ['fit', describeFit(winner, context.inputs)],
    ['place', place && `You’re at ${place.name}, where it gets done`],
    ['energy', winner.item.energy === 'low' ? 'Needs little energy' : 'You have the energy for it'],
  ];
  return reasons.flatMap(([topic, text]) => (text ? [{ topic, text }] : []));
}

function describeObstacle({ item, action, reasons }: Exclusion, places: RecordMap<Place>): string {
  const obstacles: Record<ExclusionReason, string> = {
    kind: item.kind === 'idea' ? 'is an idea' : 'is a goal',
    postponed: 'is set aside for now',
    time: `needs ${formatCount(action.minutes, 'minute')}`,
    energy: `needs ${item.energy} energy`,
    place: `can only be done at ${getLiveRecord(places, item.placeId)?.name}`,
    skipped: 'was skipped',
  };
  return reasons.map((reason) => obstacles[reason]).join(' and ');
}

/** Names the earliest overdue or due item that was left out, unless the user just skipped it. */
export function explainExcludedDueItem(
  { exclusions }: Ranking,
  places: RecordMap<Place>,
): { itemId: string; text: string } | null {
  const dueExclusions = exclusions
    .filter(({ urgency, reasons }) => isDue(urgency) && !reasons.includes('skipped'))
    .sort((first, second) => (first.deadline?.dueAt ?? 0) - (second.deadline?.dueAt ?? 0));
  const [earliest] = dueExclusions;
  if (!earliest) return null;

  const state = earliest.urgency === 'overdue' ? 'overdue' : 'due today';
  const sentence = `${quoteTitle(earliest.item.title)} is ${state} but ${describeObstacle(earliest, places)}.`;
  const otherCount = dueExclusions.length - 1;
  return {
    itemId: earliest.item.id,
    text: otherCount > 0 ? `${sentence} Today lists ${otherCount} more.` : sentence,
  };
}
