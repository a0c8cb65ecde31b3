import { randomUUID } from 'node:crypto';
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
  organization: { id: string; name: string };
}

export interface OrganizationFields {
  kind: 'supplier' | 'outlet' | 'agent';
  name: string;
  address?: string;
  currency?: string;
  timeZone?: string;
}

function completeAccount(account: Partial<Account>): Account {
  return { name: 'Sam Carter', identifier: `${randomUUID()}@example.com`, password: randomUUID(), ...account };
}

/** Registers a person. An e-mail address and a password that are not given are made up. */
export async function register(url: string, given: Partial<Account> = {}): Promise<Person> {
  const account = completeAccount(given);
  const api = new ApiClient(url);
  await api.authenticate('/auth/register', account);
  return { ...account, api };
}

/** Registers a person as the owner of a new organisation. */
export async function createOwner(
  url: string,
  fields: OrganizationFields,
  account?: Partial<Account>,
): Promise<Member> {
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
export async function link(supplier: Member, outlet: Member): Promise<{ id: string }> {
  const { name } = outlet.organization;
  const { inviteCode } = await supplier.api.post<{ inviteCode: string }>('/links', { name });
  return outlet.api.post('/links/redeem', { inviteCode });
}
