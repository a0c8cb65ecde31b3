import { readStored, writeStored } from './storage';

const KEY = 'serverClockLead';
/** The Date header has whole seconds and takes time to arrive, so a smaller difference says nothing. */
const NOISE_MS = 5000;

let known: number | undefined;

/** Takes the Date header of an answer from our server. */
export function noteServerTime(header: unknown): void {
  const difference = Date.parse(String(header)) - Date.now();
  if (Number.isNaN(difference)) return;
  const lead = Math.abs(difference) < NOISE_MS ? 0 : difference;
  if (known !== undefined && Math.abs(lead - known) < NOISE_MS) return;
  known = lead;
  writeStored(KEY, lead).catch(() => undefined);
}

/** A time read from the device's clock, corrected by its last known difference from the server's. */
export async function toServerTime(deviceTime: number): Promise<string> {
  return new Date(deviceTime + (known ?? (await readStored<number>(KEY)) ?? 0)).toISOString();
}
