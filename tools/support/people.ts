import type { Link } from '@sro/domain/links/schemas';
import type { NewOrganization, Organization } from '@sro/domain/organizations/schemas';
import { randomBytes } from 'node:crypto';
import { ApiClient } from './ApiClient';

export interface Account {
  name: string;
  identifier: string;
  password: string;
}

export interface Person extends Account {
  api: ApiClient;
}

export interface Member extends Person {
  organization: Organization;
}

export const randomWord = (): string => randomBytes(6).toString('hex');

function completeAccount(account: Partial<Account>): Account {
  return { name: 'Sam Carter', identifier: `${randomWord()}@example.com`, password: randomWord(), ...account };
}

/** Registers a person. An e-mail address and a password that are not given are made up. */
export async function register(url: string, given: Partial<Account> = {}): Promise<Person> {
  const account = completeAccount(given);
  const api = new ApiClient(url);
  await api.authenticate('/auth/register', account);
  return { ...account, api };
}

/** Registers a person as the owner of a new organisation. */
export async function createOwner(url: string, fields: NewOrganization, account?: Partial<Account>): Promise<Member> {
  const person = await register(url, account);
  const { organization } = await person.api.authenticate<Pick<Member, 'organization'>>('/organizations', fields);
  return { ...person, organization };
}

/** Invites a new person into an admin's organisation, and accepts for them. */
export async function addMember(admin: Member, role: 'staff' | 'admin', given: Partial<Account> = {}): Promise<Member> {
  const account = completeAccount(given);
  const { token } = await admin.api.post<{ token: string }>('/invites', { identifier: account.identifier, role });
  const api = new ApiClient(admin.api.url);
  await api.authenticate('/auth/invite/accept', { token, name: account.name, password: account.password });
  return { ...account, api, organization: admin.organization };
}

/** Links an outlet to a supplier by invite code. */
export async function link(supplier: Member, outlet: Member): Promise<Link> {
  const { name } = outlet.organization;
  const { inviteCode } = await supplier.api.post<{ inviteCode: string }>('/links', { name });
  return outlet.api.post('/links/redeem', { inviteCode });
}
