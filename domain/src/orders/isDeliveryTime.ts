/** A caller's clock may run a little ahead of the server's. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** A delivery's time lies between the placing of its order and now. */
export function isDeliveryTime(at: string, placedAt: string, now: Date): boolean {
  const time = Date.parse(at);
  return time >= Date.parse(placedAt) && time <= now.getTime() + CLOCK_SLACK_MS;
}
