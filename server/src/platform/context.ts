import type { Scope } from '@sro/domain/apiKeys/scopes';
import type { Role } from '@sro/domain/members/schemas';
import type { Organization, Side } from '@sro/domain/organizations/schemas';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Db, Pool } from './database/openDatabase';

export type Clock = () => Date;

/** What lasts as long as the server does. */
export interface Services {
  config: Config;
  db: Db;
  pool: Pool;
  clock: Clock;
  log: FastifyBaseLogger;
  signingKey: string;
}

export interface Person {
  userId: string;
  name: string;
  identifier: string;
  sessionId: string;
  organization: Organization | null;
  role: Role | null;
  /** Set for an API key, which acts as its supplier's staff under its own id and name. */
  scopes?: readonly Scope[];
}

export interface Member extends Person {
  organization: Organization;
  role: Role;
  orgId: string;
  side: Side;
}

/** One request's view of the server. Inside a transaction, `db` is that transaction. */
export interface Context<Caller = Member> {
  services: Services;
  db: Db;
  now: Date;
  caller: Caller;
}

/** The embedded database has one connection, so all that runs inside must use the context that it is given. */
export function inTransaction<Caller, T>(ctx: Context<Caller>, work: (ctx: Context<Caller>) => Promise<T>): Promise<T> {
  return ctx.db.transaction((db) => work({ ...ctx, db }));
}

/** Builds something once for each running server, such as a prepared statement. */
export function perServer<T>(build: (services: Services) => T): (services: Services) => T {
  const built = new WeakMap<Services, T>();
  return (services) => {
    const value = built.get(services) ?? build(services);
    built.set(services, value);
    return value;
  };
}
