const MINUTE = 60;
const HOUR = 60 * MINUTE;
const LONGEST_PAUSE = 6 * HOUR;
/** Seconds to wait after the first failure, the second and so on. */
const PAUSES = [5, 30, 2 * MINUTE, 5 * MINUTE, 10 * MINUTE, 30 * MINUTE, HOUR, 2 * HOUR, 4 * HOUR];
const KEEP_TRYING_MS = 72 * HOUR * 1000;

interface Failure {
  /** When each try was made, this one included. */
  tries: string[];
  now: Date;
  retryAfter?: string;
}

function secondsAsked(retryAfter: string, now: Date): number {
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) : (Date.parse(retryAfter) - now.getTime()) / 1000 || 0;
}

/** When to try a failed delivery again, or null once it has failed for three days. */
export function nextTry({ tries, now, retryAfter = '0' }: Failure): string | null {
  if (now.getTime() - Date.parse(tries[0] ?? '') >= KEEP_TRYING_MS) return null;
  const pause = Math.max(PAUSES[tries.length - 1] ?? LONGEST_PAUSE, secondsAsked(retryAfter, now));
  // The random tenth spreads out the deliveries that failed together.
  return new Date(now.getTime() + Math.min(pause, LONGEST_PAUSE) * (1000 + Math.random() * 100)).toISOString();
}
