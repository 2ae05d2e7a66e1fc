/** What the widget says in each state. */
import type { DateFormats } from '../dateFormats';
import type { Deadline } from '../deadlines';
import { describeUrgency } from '../pick/explanations';
import type { Candidate } from '../pick/ranking';
import { isTitleRepeated } from '../steps';
import { formatMinutes, shortenText } from '../wording';

/** `WidgetEntry.swift` decodes the same fields. */
export interface WidgetContent {
  /** Selects the surface and the icon. */
  kind: 'pick' | 'deadline' | 'invitation' | 'expired';
  label: string;
  title: string;
  detail: string;
  /** Replaces `detail` in the small widget, which has no ring to show the minutes. */
  shortDetail: string;
  /** The step's minutes, and their share of the usual gap from 0 to 1. */
  ring: { minutes: number; fraction: number } | null;
}

export interface WordingContext {
  now: Date;
  formats: DateFormats;
  usualGapMinutes: number;
}

export interface DatedTitle {
  title: string;
  deadline: Deadline;
}

/** Leaves room for the deadline after an item's title. */
const MAX_DETAIL_TITLE_LENGTH = 37;

export const INVITATION_CONTENT: WidgetContent = {
  kind: 'invitation',
  label: 'Meantime',
  title: 'What’s on your mind?',
  detail: 'Capture it to get your next step.',
  shortDetail: 'Capture it',
  ring: null,
};

/** Names no item and no day, so it stays true however long the app is not opened. */
export const EXPIRED_CONTENT: WidgetContent = {
  kind: 'expired',
  label: 'Meantime',
  title: 'Got a spare moment?',
  detail: 'Tap to see what fits it.',
  shortDetail: 'See what fits',
  ring: null,
};

function joinPhrases(...phrases: (string | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

export function describePick(candidate: Candidate, context: WordingContext): WidgetContent {
  const { item, action, urgency } = candidate;
  const due = urgency === 'overdue' ? 'Overdue' : describeUrgency(candidate, context);
  const itemTitle = isTitleRepeated(action.text, item)
    ? undefined
    : shortenText(item.title, MAX_DETAIL_TITLE_LENGTH);
  return {
    kind: 'pick',
    label: 'Up next',
    title: action.text,
    detail: joinPhrases(itemTitle, due) || `Takes ${formatMinutes(action.minutes)}`,
    shortDetail: joinPhrases(formatMinutes(action.minutes), due),
    ring: { minutes: action.minutes, fraction: action.minutes / context.usualGapMinutes },
  };
}

export function describeDeadline(
  { title, deadline }: DatedTitle,
  { now, formats }: WordingContext,
): WidgetContent {
  const detail = formats.formatDeadline(deadline, now);
  return {
    kind: 'deadline',
    label: deadline.dueAt <= now.getTime() ? 'Overdue' : 'Next deadline',
    title,
    detail,
    shortDetail: detail,
    ring: null,
  };
}
