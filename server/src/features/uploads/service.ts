import { createHash } from 'node:crypto';
import type { Upload, UploadQuery } from '@sro/domain/uploads/schemas';
import { and, eq } from 'drizzle-orm';
import { v4 as randomId } from 'uuid';
import type { Context, Person } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { fileStore } from '../../platform/fileStore';
import { admit, member } from '../../platform/http/access';
import { found } from '../../platform/Refusal';
import { uploads, uploadShares } from '../../schema/uploads';
import { fileNameOf, URL_PREFIX, type ImageSize } from './addresses';
import { purposes } from './purposes';
import { renderImage } from './renderImage';

const digestOf = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('base64url');

/**
 * Claims the id, stores the files, and only then writes the row, so that no row lacks its files. No transaction is
 * open meanwhile: a slow photo store would use up the database's connections, and hold up orders.
 */
export async function createUpload(
  ctx: Context<Person>,
  { id = randomId(), purpose }: UploadQuery,
  bytes: Buffer,
): Promise<Creation<Upload>> {
  const { db, services, caller, now } = ctx;
  // An unreadable image is refused once the id has been looked up, and leaves that id free.
  const rendering = renderImage(bytes);
  await Promise.allSettled([rendering]);
  const input = { id, purpose, content: digestOf(bytes) };
  const { record: isStored } = await createOnce(ctx, {
    scope: `upload ${caller.userId}`,
    input,
    create: () => rendering,
    read: async (inner) => (await inner.db.$count(uploads, eq(uploads.id, id))) > 0,
  });
  const { full, thumb, width, height } = await rendering;
  const record = { id, url: URL_PREFIX + id, width, height };
  if (isStored) return { created: false, record };

  await fileStore(services).put({ [fileNameOf(id, 'full')]: full, [fileNameOf(id, 'thumb')]: thumb });
  const owner = { orgId: caller.organization?.id, byUser: caller.userId };
  const added = await db
    .insert(uploads)
    .values({ id, ...owner, purpose, width, height, digest: digestOf(full), neededAt: now.toISOString() })
    .onConflictDoNothing()
    .returning({ id: uploads.id });
  return { created: added.length > 0, record };
}

async function assertMaySee(
  { db, caller }: Context<Person | null>,
  upload: typeof uploads.$inferSelect,
): Promise<void> {
  const { orgId } = admit(member({ area: purposes[upload.purpose].area }), 'GET', caller);
  if (orgId === upload.orgId) return;
  const isShare = and(eq(uploadShares.uploadId, upload.id), eq(uploadShares.orgId, orgId));
  found(await db.select().from(uploadShares).where(isShare));
}

export async function readImage(
  ctx: Context<Person | null>,
  id: string,
  size: ImageSize,
): Promise<{ image: Buffer; isPrivate: boolean }> {
  const upload = found(await ctx.db.select().from(uploads).where(eq(uploads.id, id)));
  const { isPrivate = false } = purposes[upload.purpose];
  if (isPrivate) await assertMaySee(ctx, upload);
  return { image: await fileStore(ctx.services).get(fileNameOf(id, size)), isPrivate };
}
