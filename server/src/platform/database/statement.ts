import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './openDatabase';

type Value = string | number;
export type Values = Record<string, Value | readonly Value[] | boolean | undefined>;

type Mark<V> = V extends Value ? Placeholder : V extends readonly Value[] ? Placeholder[] : V;

/** A statement's values as its builder sees them. Flags, absences and a list's length shape the statement itself. */
export type Marks<V extends Values> = { [Key in keyof V]: Mark<V[Key]> };

interface Prepared<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

export interface Built<Row> {
  query: { prepare(name: string): Prepared<Row> };
  /** For a statement whose best plan hangs on its values, such as a search. */
  planEachTime?: boolean;
}

function takeApart(values: Values): { shape: string; bound: Record<string, Value> } {
  const bound: Record<string, Value> = {};
  let shape = '';
  for (const [key, value] of Object.entries(values)) {
    if (value === undefined) continue;
    if (typeof value === 'object') value.forEach((item, index) => (bound[`${key}${index}`] = item));
    else if (typeof value !== 'boolean') bound[key] = value;
    shape += `${key}:${typeof value === 'object' ? value.length : value === true} `;
  }
  return { shape, bound };
}

function markOf(key: string, value: Values[string]): unknown {
  if (value === undefined || typeof value === 'boolean') return value;
  return typeof value === 'object' ? value.map((_, index) => sql.placeholder(`${key}${index}`)) : sql.placeholder(key);
}

/** A query for a busy path. Building one with Drizzle costs more than running it, so each shape is built once. */
export function statement<V extends Values, Row>(
  name: string,
  build: (db: Db, values: Marks<V>) => Built<Row>,
): (db: Db, values: V) => Promise<Row[]> {
  const names = new Map<string, string>();
  const shapesBySession = new WeakMap<object, Map<string, Prepared<Row>>>();

  function prepare(db: Db, values: V, shape: string): Prepared<Row> {
    const marks = Object.fromEntries(Object.entries(values).map(([key, value]) => [key, markOf(key, value)]));
    const { query, planEachTime } = build(db, marks as Marks<V>);
    if (!names.has(shape)) names.set(shape, `${name}_${names.size}`);
    return query.prepare(planEachTime ? '' : (names.get(shape) ?? ''));
  }

  return async (db, values) => {
    const { shape, bound } = takeApart(values);
    const shapes = shapesBySession.get(db._.session) ?? new Map<string, Prepared<Row>>();
    const prepared = shapes.get(shape) ?? prepare(db, values, shape);
    shapesBySession.set(db._.session, shapes.set(shape, prepared));
    return prepared.execute(bound);
  };
}
