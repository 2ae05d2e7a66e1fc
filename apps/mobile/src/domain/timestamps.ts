/** The rules for `updatedAt`, which decides between two versions of a record. */
import type { Timestamps } from './records';

type Versioned = Pick<Timestamps, 'updatedAt'>;

type Created = Pick<Timestamps, 'createdAt'> & { id: string };

export const EPOCH = new Date(0).toISOString();

/** The server rejects a stamp that is further ahead of its own clock. */
const MAX_CLOCK_SKEW_MS = 60_000;

export function isNewer(first: Versioned, second: Versioned): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** True for a record as the server created it. */
export function isUnedited(record: Versioned): boolean {
  return !isNewer(record, { updatedAt: EPOCH });
}

/** Oldest first. Ties go by id, so that the order is the same on every device. */
export function compareCreation(first: Created, second: Created): number {
  return (
    Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1)
  );
}

/** Returns the stamp of an edit made at `time`, which is always later than the edited version. */
export function createStamp(time: number, baseUpdatedAt: string = EPOCH): string {
  return new Date(Math.max(time, Date.parse(baseUpdatedAt) + 1)).toISOString();
}

/** Returns the earliest stamp that wins over `baseUpdatedAt`. */
export function createNextStamp(baseUpdatedAt: string): string {
  return createStamp(Date.parse(baseUpdatedAt), baseUpdatedAt);
}

export interface ClockCorrection {
  serverTime: number;
  /** How far the device's stamps have been ahead of the server's clock. */
  errorMs: number;
}

export function isTooFarAhead(edit: Versioned, { serverTime }: ClockCorrection): boolean {
  return Date.parse(edit.updatedAt) > serverTime + MAX_CLOCK_SKEW_MS;
}

/**
 * Returns the time at which `edit` was really made, so that a later edit elsewhere still wins.
 * The result stays later than each of `earlierStamps` that the server could have accepted.
 */
export function correctStamp(
  edit: Versioned,
  earlierStamps: readonly string[],
  correction: ClockCorrection,
): string {
  const editTime = Math.min(Date.parse(edit.updatedAt) - correction.errorMs, correction.serverTime);
  const acceptableStamps = earlierStamps.filter(
    (updatedAt) => !isTooFarAhead({ updatedAt }, correction),
  );
  return createStamp(editTime, acceptableStamps.at(-1));
}
