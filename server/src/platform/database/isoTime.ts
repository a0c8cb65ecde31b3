import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A moment, written as the API writes times. */
export const isoTime = (moment: SQLWrapper): SQL =>
  sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
