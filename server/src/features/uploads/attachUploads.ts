import { id } from '@sro/domain/fields';
import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Context, Person } from '../../platform/context';
import { invalidField } from '../../platform/Refusal';
import { uploads, uploadShares } from '../../schema/uploads';
import { URL_PREFIX } from './addresses';

interface Attachment {
  urls: string[];
  purpose: UploadPurpose;
  orgId: string;
  /** The other organisation, which may see these private images from now on. */
  sharedWith?: string;
  /** The field to blame for the address at this index. */
  pointer: (index: number) => string;
}

/** Refuses any image that is not the organisation's own. Call it in the transaction that stores the addresses. */
export async function attachUploads(
  { db, caller, now }: Context<Person>,
  { urls, purpose, orgId, sharedWith, pointer }: Attachment,
): Promise<void> {
  if (urls.length === 0) return;
  const ids = urls.flatMap((url) => id.safeParse(url.slice(URL_PREFIX.length)).data ?? []);
  const isOwn = or(eq(uploads.orgId, orgId), and(isNull(uploads.orgId), eq(uploads.byUser, caller.userId)));
  const own = await db
    .update(uploads)
    .set({ orgId, neededAt: now.toISOString() })
    .where(and(inArray(uploads.id, ids), eq(uploads.purpose, purpose), isOwn))
    .returning({ id: uploads.id });
  const foreign = urls.findIndex((url) => !own.some((upload) => URL_PREFIX + upload.id === url));
  if (foreign >= 0) throw invalidField(pointer(foreign), { rule: 'upload' });
  if (!sharedWith) return;
  const shares = own.map((upload) => ({ uploadId: upload.id, orgId: sharedWith }));
  await db.insert(uploadShares).values(shares).onConflictDoNothing();
}
