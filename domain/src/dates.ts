export const DAY_MS = 86_400_000;

const formats = new Map<string, Intl.DateTimeFormat>();

/** A phone has the zones of its system, which may be older than these names. Every system keeps the old ones. */
const formerNames: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: formerNames[timeZone] ?? timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formats.set(timeZone, format);
  return format;
}

/** The calendar date, as `YYYY-MM-DD`, of a moment in a zone. "Today" is always this in the supplier's zone. */
export function dateIn(timeZone: string, moment: Date): string {
  const [month, day, year] = formatFor(timeZone).format(moment).split('/');
  return `${year}-${month}-${day}`;
}

/** No zone's today is earlier than this date. */
export const earliestToday = (now: Date): string => new Date(now.getTime() - DAY_MS).toISOString().slice(0, 10);

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Calendar days from one `YYYY-MM-DD` date to another. */
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** A moment well inside a `YYYY-MM-DD` date of a zone, for a record that was given only its day. */
export function middayIn(timeZone: string, date: string): Date {
  const noonUtc = new Date(`${date}T12:00:00Z`);
  return new Date(noonUtc.getTime() + (daysBetween(dateIn(timeZone, noonUtc), date) * DAY_MS) / 2);
}
