import { parseMinutes } from './itemFields';
import { UserSchema } from '../api/generated/schemas.gen';

export const MIN_GAP_MINUTES: number = UserSchema.properties.usualGapMinutes.minimum;
export const MAX_GAP_MINUTES: number = UserSchema.properties.usualGapMinutes.maximum;
export const DEFAULT_GAP_MINUTES = 15;
export const GAP_PRESETS = [5, 15, 30, 60, 120] as const;

/** Like `parseMinutes`, within the bounds of a gap. */
export function parseGapMinutes(text: string): number | null {
  const minutes = parseMinutes(text, MAX_GAP_MINUTES);
  return minutes !== null && minutes >= MIN_GAP_MINUTES ? minutes : null;
}

const FINE_STEP_LIMIT = 60;

/** The next gap up (`direction` 1) or down (-1): in fives up to an hour, then in quarter hours. */
export function stepGapMinutes(minutes: number, direction: 1 | -1): number {
  const stepSize = minutes + direction <= FINE_STEP_LIMIT ? 5 : 15;
  const round = direction === 1 ? Math.floor : Math.ceil;
  const steppedMinutes = (round(minutes / stepSize) + direction) * stepSize;
  return Math.min(MAX_GAP_MINUTES, Math.max(MIN_GAP_MINUTES, steppedMinutes));
}
