import type { ClientBase } from 'pg';

export type Reader = Pick<ClientBase, 'query'>;

/** The first column of a query's rows. */
export async function readColumn(client: Reader, text: string): Promise<string[]> {
  return (await client.query<[string]>({ text, rowMode: 'array' })).rows.map(([value]) => value);
}

/** Every table, each after those that it refers to. */
export const listTables = (client: Reader): Promise<string[]> =>
  readColumn(
    client,
    `with recursive chain (id, depth) as (
      select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      union
      select conrelid, depth + 1 from chain join pg_constraint on confrelid = id and conrelid <> id where depth < 100
    )
    select relname from chain join pg_class on oid = id group by relname order by max(depth), relname`,
  );

export const listSequences = (client: Reader): Promise<string[]> =>
  readColumn(client, "select relname from pg_class where relkind = 'S' and relnamespace = 'public'::regnamespace");

export const listMigrations = (client: Reader): Promise<string[]> =>
  readColumn(client, 'select hash from drizzle.__drizzle_migrations order by id');
