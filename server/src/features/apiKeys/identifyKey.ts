import { and, eq, exists, isNull, sql } from 'drizzle-orm';
import { perServer, type Person, type Services } from '../../platform/context';
import { later } from '../../platform/later';
import { apiKeys } from '../../schema/apiKeys';
import { members } from '../../schema/members';
import { organizationColumns, organizations } from '../../schema/organizations';
import { hashOfKey } from './keyText';

const keyReader = perServer(({ db }) =>
  db
    .select({ key: apiKeys, organization: organizationColumns })
    .from(apiKeys)
    .innerJoin(organizations, eq(organizations.id, apiKeys.supplierId))
    .where(
      and(
        eq(apiKeys.keyHash, sql.placeholder('hash')),
        isNull(apiKeys.revokedAt),
        // A closed business has nobody left who could revoke its keys.
        exists(db.select({ id: members.userId }).from(members).where(eq(members.orgId, apiKeys.supplierId))),
      ),
    )
    .prepare('read_api_key'),
);

/** The key is read afresh each time, so that revoking holds at once. Its use is written down once a minute at most. */
export async function identifyKey(services: Services, token: string): Promise<Person | null> {
  const [row] = await keyReader(services).execute({ hash: hashOfKey(token) });
  if (!row) return null;
  const { id, name, scopes, lastUsedAt } = row.key;
  const now = services.clock().toISOString();
  if (!lastUsedAt || later(lastUsedAt, { minutes: 1 }) <= now)
    await services.db.update(apiKeys).set({ lastUsedAt: now }).where(eq(apiKeys.id, id));
  return { userId: id, sessionId: id, name, identifier: '', organization: row.organization, role: 'staff', scopes };
}
