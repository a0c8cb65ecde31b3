import { is, SQL, sql, type GetColumnData } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isoTime } from './isoTime';

type Field = PgColumn | SQL;
type ValueOf<F> = F extends PgColumn ? GetColumnData<F> : F extends SQL<infer Value> ? Value : never;

function valueOf(field: Field): SQL {
  if (is(field, SQL)) return field;
  const type = field.getSQLType();
  if (type.startsWith('timestamp')) return isoTime(field);
  return type.startsWith('numeric') && field.dataType === 'string' ? sql`${field}::text` : sql`${field}`;
}

/** Many columns as one, with the values that Drizzle would give. Reading a page cell by cell takes twice as long. */
export function asJson<Fields extends Record<string, Field>>(
  fields: Fields,
): SQL<{ [Key in keyof Fields]: ValueOf<Fields[Key]> }> {
  const named = Object.entries(fields).map(([key, field]) => sql`${valueOf(field)} as ${sql.identifier(key)}`);
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) as fields)`;
}
