import { eq, sql } from 'drizzle-orm';
import { perServer, type Person, type Services } from '../../platform/context';
import { together } from '../../platform/database/together';
import { sessions, users } from '../../schema/accounts';
import { members } from '../../schema/members';
import { organizationColumns, organizations } from '../../schema/organizations';
import { readAccessToken } from './accessTokens';

const sessionReader = perServer(({ db }) => {
  const select = db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      name: users.name,
      identifier: users.identifier,
      role: members.role,
      organization: organizationColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.userId, users.id))
    .leftJoin(organizations, eq(organizations.id, members.orgId))
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')})`)
    .prepare('read_sessions');
  return together(async (ids: readonly string[]) => {
    const rows = await select.execute({ ids });
    return ids.map((id) => rows.find((row) => row.sessionId === id));
  });
});

/** Membership is read afresh each time, so that a removal or a new role holds from the next request. */
export async function identify(services: Services, token: string): Promise<Person | null> {
  const claims = readAccessToken(services, token);
  const session = claims && (await sessionReader(services)(claims.sid));
  return session ?? null;
}
