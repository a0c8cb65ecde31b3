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

async function readUpload({ db }: Context<unknown>, id: string): Promise<Upload> {
  const { width, height } = found(await db.select().from(uploads).where(eq(uploads.id, id)));
  return { id, url: URL_PREFIX + id, width, height };
}

export async function createUpload(
  outer: Context<Person>,
  { id = randomId(), purpose }: UploadQuery,
  bytes: Buffer,
): Promise<Creation<Upload>> {
  // The slow part is over before a transaction opens. Its refusal waits, since the id is looked up first.
  const rendering = renderImage(bytes);
  await Promise.allSettled([rendering]);
  const input = { id, purpose, content: digestOf(bytes) };
  return createOnce(outer, {
    scope: `upload ${outer.caller.userId}`,
    input,
    async create({ db, services, caller, now }) {
      const { full, thumb, width, height } = await rendering;
      const owner = { orgId: caller.organization?.id, byUser: caller.userId };
      const picture = { width, height, digest: digestOf(full) };
      await db.insert(uploads).values({ id, ...owner, purpose, ...picture, neededAt: now.toISOString() });
      await fileStore(services).put({ [fileNameOf(id, 'full')]: full, [fileNameOf(id, 'thumb')]: thumb });
    },
    read: readUpload,
  });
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
