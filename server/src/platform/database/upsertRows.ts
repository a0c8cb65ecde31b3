import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './openDatabase';

const columnOf = (key: string): SQL => sql`${sql.identifier(toSnakeCase(key))}`;
const listOf = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/**
 * Inserts rows in their order with one statement and one JSON parameter, which costs a fraction of a parameter for
 * each value. A row whose `id` exists has the `updating` columns replaced, and any `version` raised.
 */
export async function upsertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
  updating: (keyof Table['$inferInsert'] & string)[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const given = Object.entries<PgColumn>(getTableColumns(table)).filter(([key]) => rows.some((row) => key in row));
  const updates = updating.map((key) => sql`${columnOf(key)} = excluded.${columnOf(key)}`);
  if ('version' in table) updates.push(sql`version = ${table}.version + 1`);
  const onConflict = sql`on conflict (id) do update set ${listOf(updates)}`;
  await db.execute(sql`
    insert into ${table} (${listOf(given.map(([key]) => columnOf(key)))})
    select * from json_to_recordset(${JSON.stringify(rows)}::json)
      as given (${listOf(given.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`))})
    ${updating.length > 0 ? onConflict : undefined}`);
}
