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

/** "1 thing" or "3 things". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Cuts `title` to `maxLength` characters and an ellipsis, where it is longer. */
export function shortenTitle(title: string, maxLength: number): string {
  const characters = [...title];
  if (characters.length <= maxLength) return title;
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}

/** Quotes `title` for use inside a sentence, shortened where it is long. */
export function quoteTitle(title: string): string {
  return `“${shortenTitle(title, MAX_QUOTED_TITLE_LENGTH)}”`;
}
