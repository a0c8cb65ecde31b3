import type { RepeatedPhoto } from '@sro/domain/stock/schemas';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/openDatabase';
import { found } from '../../platform/Refusal';
import { organizations } from '../../schema/organizations';
import { stockReports } from '../../schema/stock';
import { uploads } from '../../schema/uploads';
import { URL_PREFIX } from '../uploads/addresses';

/** Compares the stored pictures, so a fresh upload or new metadata hides nothing. Other suppliers' reports play no part. */
export async function findRepeatedPhotos(
  db: Db,
  supplierId: string,
  urls: string[],
): Promise<{ photoDigests: string[]; repeatedPhotos: RepeatedPhoto[] }> {
  const photoDigests: string[] = [];
  const repeatedPhotos: RepeatedPhoto[] = [];
  for (const url of urls) {
    const isPhoto = eq(uploads.id, url.slice(URL_PREFIX.length));
    const { digest } = found(await db.select({ digest: uploads.digest }).from(uploads).where(isPhoto));
    const [first] = await db
      .select({ reportId: stockReports.id, outletName: organizations.name, countedAt: stockReports.countedAt })
      .from(stockReports)
      .innerJoin(organizations, eq(organizations.id, stockReports.outletId))
      .where(and(eq(stockReports.supplierId, supplierId), arrayContains(stockReports.photoDigests, [digest])))
      .orderBy(stockReports.arrival)
      .limit(1);
    photoDigests.push(digest);
    if (first) repeatedPhotos.push({ url, ...first });
  }
  return { photoDigests, repeatedPhotos };
}
