import { sql } from 'drizzle-orm';
import { apiKeys } from '../../schema/apiKeys';
import { members } from '../../schema/members';
import { webhooks } from '../../schema/webhooks';

/** A webhook is not paused, and has not outlived the key that made it or the business that it belongs to. */
export const isRunning = sql`(not ${webhooks.paused}
  and not exists (select from ${apiKeys} where ${apiKeys.id} = ${webhooks.apiKeyId} and ${apiKeys.revokedAt} is not null)
  and exists (select from ${members} where ${members.orgId} = ${webhooks.supplierId}))`;
