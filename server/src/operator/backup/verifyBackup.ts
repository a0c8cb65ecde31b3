import { damaged, readArchive } from './archive';
import { imageOf, Rows, Summary, SUMMARY, tableOf } from './layout';
import type { z } from 'zod';

/** Reads a backup from end to end, so that a damaged one is refused before anything is written. */
export async function verifyBackup(path: string): Promise<Summary> {
  function parse<T>(schema: z.ZodType<T>, name: string, bytes: Buffer): T {
    try {
      return schema.parse(JSON.parse(bytes.toString()));
    } catch {
      throw damaged(path, `${name} cannot be read`);
    }
  }

  const rows = new Map<string, number>();
  let images = 0;
  let summary: Summary | undefined;
  for await (const { name, bytes } of readArchive(path)) {
    const table = tableOf(name);
    if (table) rows.set(table, (rows.get(table) ?? 0) + parse(Rows, name, bytes).length);
    else if (imageOf(name)) images++;
    else if (name === SUMMARY) summary = parse(Summary, name, bytes);
    else throw damaged(path, `it holds ${JSON.stringify(name)}`);
  }

  if (!summary) throw damaged(path, `it has no ${SUMMARY}`);
  if (images !== summary.images) throw damaged(path, `it has ${images} of ${summary.images} image files`);
  for (const table of new Set([...rows.keys(), ...Object.keys(summary.rows)])) {
    if ((rows.get(table) ?? 0) !== summary.rows[table]) throw damaged(path, `the rows of ${table} do not add up`);
  }
  return summary;
}
