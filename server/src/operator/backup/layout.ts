import { z } from 'zod';

/** The last part of a backup, which says what the others must add up to. */
export const SUMMARY = 'summary.json';

export const Summary = z.object({
  release: z.string(),
  madeAt: z.iso.datetime(),
  /** The hash of each migration that the database had run. */
  migrations: z.array(z.string()),
  /** How many each table had. */
  rows: z.record(z.string(), z.int()),
  images: z.int(),
  /** The value that each gives next. */
  sequences: z.record(z.string(), z.string().regex(/^\d+$/)),
});
export type Summary = z.infer<typeof Summary>;

/** Rows in PostgreSQL's own text form, which gives every type back exactly. */
export const Rows = z.array(z.string());

export const rowsPart = (table: string, index: number): string => `tables/${table}/${index}.json`;
export const tableOf = (part: string): string | undefined => /^tables\/(\w+)\/\d+\.json$/.exec(part)?.[1];

export const imagePart = (file: string): string => `images/${file}`;
export const imageOf = (part: string): string | undefined => /^images\/(\w[\w.-]*)$/.exec(part)?.[1];

export function describe({ rows, images }: Summary): string {
  const records = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${records.toLocaleString('en')} rows and ${images.toLocaleString('en')} image files`;
}
