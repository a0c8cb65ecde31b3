const MINUTE_MS = 60_000;

/** The ISO time that lies a fixed span after another. */
export function later(from: Date | string, { days = 0, minutes = 0 }: { days?: number; minutes?: number }): string {
  return new Date(new Date(from).getTime() + (days * 24 * 60 + minutes) * MINUTE_MS).toISOString();
}
