import { createHash } from 'node:crypto';
import type { Upload, UploadQuery } from '@sro/domain/uploads/schemas';
import { eq } from 'drizzle-orm';
import { v4 as randomId } from 'uuid';
import type { Context, Person } from '../../platform/context';
import { createOnce, type Creation } from '../../platform/createOnce';
import { fileStore } from '../../platform/fileStore';
import { found } from '../../platform/Refusal';
import { uploads } from '../../schema/uploads';
import { fileNameOf, URL_PREFIX, type ImageSize } from './addresses';
import { renderImage } from './renderImage';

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
  const input = { id, purpose, content: createHash('sha256').update(bytes).digest('base64url') };
  return createOnce(outer, {
    scope: `upload ${outer.caller.userId}`,
    input,
    async create({ db, services, caller, now }) {
      const { full, thumb, width, height } = await rendering;
      const owner = { orgId: caller.organization?.id, byUser: caller.userId };
      await db.insert(uploads).values({ id, ...owner, purpose, width, height, neededAt: now.toISOString() });
      await fileStore(services).put({ [fileNameOf(id, 'full')]: full, [fileNameOf(id, 'thumb')]: thumb });
    },
    read: readUpload,
  });
}

export async function readImage(ctx: Context<unknown>, id: string, size: ImageSize): Promise<Buffer> {
  await readUpload(ctx, id);
  return fileStore(ctx.services).get(fileNameOf(id, size));
}
