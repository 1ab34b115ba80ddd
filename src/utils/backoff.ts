const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads out the phones that lost the same server. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
