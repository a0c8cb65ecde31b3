import { sql, type HasDefault, type NotNull, type SQL } from 'drizzle-orm';
import { customType, integer, type PgColumn, type PgIntegerBuilderInitial } from 'drizzle-orm/pg-core';

/** A moment, held in code as the ISO text that the API gives. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Rises by one with each update that goes through Drizzle and does not set it. An upsert sets it, naming the table. */
export const version = (): HasDefault<NotNull<PgIntegerBuilderInitial<''>>> =>
  integer()
    .notNull()
    .default(1)
    .$onUpdate(() => sql`version + 1`);

/** The condition of a check constraint that keeps a column to a list of values. */
export function isOneOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
