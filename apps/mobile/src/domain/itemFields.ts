/** The bounds of an item's and a step's fields, and how typed text becomes a valid value. */
import { shortenText } from './wording';
import { ItemSchema, NextStepSchema } from '../api/generated/schemas.gen';

export const MAX_TITLE_LENGTH: number = ItemSchema.properties.title.maxLength;
export const MAX_NOTES_LENGTH: number = ItemSchema.properties.notes.anyOf[0].maxLength;
export const MAX_ESTIMATED_MINUTES: number =
  ItemSchema.properties.estimatedMinutes.anyOf[0].maximum;
export const MAX_STEP_LENGTH: number = NextStepSchema.properties.text.maxLength;
export const MAX_STEP_MINUTES: number = NextStepSchema.properties.minutes.maximum;

const DURATION_PATTERN =
  /^(?:(\d+(?:[.,]\d+)?) ?(?:h|hrs?|hours?) ?)?(?:(\d+) ?(?:m|mins?|minutes?)?)?$/i;

/** Joins pasted lines, and removes surrounding and repeated whitespace. */
export function normalizeLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Reads "45", "45 min", "1.5 h" or "1h 30". Returns null outside 1 to `maxMinutes`. */
export function parseMinutes(text: string, maxMinutes: number): number | null {
  const [, hours = '0', minutes = '0'] = DURATION_PATTERN.exec(normalizeLine(text)) ?? [];
  const totalMinutes = Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
  return totalMinutes >= 1 && totalMinutes <= maxMinutes ? totalMinutes : null;
}

export function shortenToTitle(text: string): string {
  return shortenText(text, MAX_TITLE_LENGTH);
}
