/** The user-facing names of record values, and small phrases that several screens share. */
import type { Energy, ItemKind, ItemStatus } from './records';

export const KIND_LABELS: Record<ItemKind, string> = {
  task: 'Task',
  project: 'Project',
  goal: 'Goal',
  idea: 'Idea',
};

export const STATUS_LABELS: Record<ItemStatus, string> = {
  open: 'Open',
  done: 'Done',
  archived: 'Archived',
};

export const ENERGY_LABELS: Record<Energy, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const PRIORITY_LABELS: Record<number, string> = {
  1: 'Urgent',
  2: 'High',
  3: 'Normal',
  4: 'Low',
};

const MAX_QUOTED_TITLE_LENGTH = 48;

/** "45 min", "2 h" or "1 h 20 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "6:24" or "1:06:24". */
export function formatSeconds(totalSeconds: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "1 thing" or "3 things". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Shortens `text` to `maxLength` characters, ending in an ellipsis where it was longer. */
export function shortenText(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const keptText = characters.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}

/** A longer fragment stays, because it still says something. */
const CUT_WORD_PATTERN = / \S{1,8}…$/;

/** Quotes `title` for use inside a sentence, shortened where it is long. */
export function quoteTitle(title: string): string {
  const text = shortenText(title, MAX_QUOTED_TITLE_LENGTH);
  const isWordCut = text !== title && title[text.length - 1] !== ' ';
  return `“${isWordCut ? text.replace(CUT_WORD_PATTERN, '…') : text}”`;
}
