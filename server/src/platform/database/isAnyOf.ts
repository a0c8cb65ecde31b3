import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** As `inArray`, but with one parameter however many values there are. Missing and repeated values are left out. */
export function isAnyOf(column: PgColumn, values: (string | null | undefined)[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(values.filter(Boolean))])})`;
}

/** As `isAnyOf`, in a `statement`, whose value is the ids joined by commas. */
export function isListed(column: PgColumn, ids: Placeholder): SQL {
  return sql`${column} = any(string_to_array(${ids}, ',')::uuid[])`;
}
