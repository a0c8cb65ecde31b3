import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Services } from '../../platform/context';
import { causeOf } from '../../platform/database/failures';
import { fileStore } from '../../platform/fileStore';
import { later } from '../../platform/later';
import { repeat, type Repeater } from '../../platform/repeat';
import { messages } from '../../schema/issues';
import { organizations } from '../../schema/organizations';
import { posts } from '../../schema/posts';
import { products } from '../../schema/products';
import { programs } from '../../schema/programs';
import { receipts } from '../../schema/receipts';
import { stockReports } from '../../schema/stock';
import { surveyResponses } from '../../schema/surveys';
import { uploads } from '../../schema/uploads';
import { fileNameOf, imageSizes, URL_PREFIX } from './addresses';

const PAUSE_MS = 6 * 3_600_000;
/** Short, or a server that is restarted often would never sweep. */
const FIRST_PAUSE_MS = 10 * 60_000;
const KEPT_DAYS = 30;

/** Deletes the images that nothing has used for 30 days. Every column that holds an upload's address is listed here. */
export async function sweepUploads(services: Services): Promise<void> {
  const { db, clock } = services;
  const now = clock();
  const inUse = db
    .select({ url: organizations.logoUrl })
    .from(organizations)
    .unionAll(db.select({ url: messages.imageUrl }).from(messages))
    .unionAll(db.select({ url: posts.imageUrl }).from(posts))
    .unionAll(db.select({ url: sql<string>`unnest(${surveyResponses.photoUrls})` }).from(surveyResponses))
    .unionAll(db.select({ url: sql<string>`unnest(${products.imageUrls})` }).from(products))
    .unionAll(db.select({ url: sql<string>`unnest(${stockReports.photoUrls})` }).from(stockReports))
    .unionAll(db.select({ url: programs.imageUrl }).from(programs));
  await db
    .update(uploads)
    .set({ neededAt: now.toISOString() })
    .where(inArray(sql`${URL_PREFIX}::text || ${uploads.id}`, inUse));

  const isStale = lt(uploads.neededAt, later(now, { days: -KEPT_DAYS }));
  for (const { id } of await db.select({ id: uploads.id }).from(uploads).where(isStale)) {
    // One at a time, so that if the store fails, the rest keep their rows and the next sweep finds them.
    const { rowCount } = await db.delete(uploads).where(and(eq(uploads.id, id), isStale));
    if (!rowCount) continue;
    for (const size of imageSizes) await fileStore(services).remove(fileNameOf(id, size));
    // Last, so that a late retry of the upload stores it anew only once the old files are gone.
    await db.delete(receipts).where(eq(receipts.id, id));
  }
}

export function keepSweeping(services: Services): Repeater {
  const report = (error: unknown): void => services.log.error({ err: causeOf(error) }, 'sweeping uploads failed');
  return repeat(PAUSE_MS, () => sweepUploads(services), report, FIRST_PAUSE_MS);
}
