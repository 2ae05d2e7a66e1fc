const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from returning to a server all at once. */
export function getRetryDelay(previousFailureCount: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
