import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { newColleague, newEmail, newOutlet, newPerson, newSupplier, PASSWORD } from '../../../test/cast';
import { listen } from '../../../test/listen';
import { useServer } from '../../../test/useServer';

const server = useServer();
afterEach(() => server.setTime(undefined));

const invite = (admin, identifier = newEmail(), role = 'staff') => admin.ok('POST /invites', { identifier, role });
const acceptAsNew = ({ token }, password = PASSWORD) =>
  server.call(null, 'POST /auth/invite/accept', { token, name: 'Mai', password });
const accept = (person, { token }) => person.call('POST /auth/invite/accept', { token });
const pathOf = async (person) => `/members/${(await person.ok('GET /me')).user.id}`;

describe('invitations', () => {
  test('a new person sets a first password and joins, once', async () => {
    const owner = await newSupplier(server);
    const request = { id: randomUUID(), identifier: newEmail(), role: 'admin' };
    const issued = await owner.ok('POST /invites', request);
    expect(issued.link).toBe(`${server.url}/app/invite?token=${issued.token}`);
    expect(await owner.call('POST /invites', request)).toMatchObject({ status: 200, body: issued });
    expect((await owner.ok('GET /invites')).items).toEqual([await owner.ok(`GET /invites/${issued.id}`)]);

    const bare = await server.call(null, 'POST /auth/invite/accept', { token: issued.token, name: 'Mai' });
    expect(bare.body.errors).toMatchObject([{ pointer: '/password' }]);
    const answers = await Promise.all([acceptAsNew(issued), acceptAsNew(issued)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);

    const { accessToken } = await server.ok(null, 'POST /auth/login', {
      identifier: request.identifier,
      password: PASSWORD,
    });
    expect(await server.ok(accessToken, 'GET /me')).toMatchObject({ organization: { id: owner.id }, role: 'admin' });
    expect((await owner.ok('GET /invites')).items).toEqual([]);
    expect((await owner.call('POST /invites', { ...request, id: undefined })).body.code).toBe('already-member');
  });

  test('someone with an account must sign in first, and keeps their password', async () => {
    const [owner, person, stranger] = await Promise.all([newOutlet(server), newPerson(server), newPerson(server)]);
    const issued = await invite(owner, person.identifier);
    expect((await acceptAsNew(issued, 'chosen by another')).body.code).toBe('sign-in-first');
    expect((await accept(stranger, issued)).body.code).toBe('invite-for-another');
    await person.signInAgain();
    expect((await accept(person, issued)).status).toBe(200);
    expect(await person.ok('GET /me')).toMatchObject({ organization: { id: owner.id }, role: 'staff' });
  });

  test('a member of another business cannot accept, and the invitation stays open', async () => {
    const [owner, other] = await Promise.all([newSupplier(server), newOutlet(server)]);
    const issued = await invite(owner, other.identifier);
    expect((await accept(other, issued)).body.code).toBe('already-member');
    expect((await owner.ok('GET /invites')).items).toHaveLength(1);
  });

  test('one that is withdrawn, replaced, made up or expired is refused', async () => {
    const owner = await newSupplier(server);
    const [withdrawn, replaced] = [await invite(owner), await invite(owner)];
    await owner.ok(`DELETE /invites/${withdrawn.id}`);
    const latest = await invite(owner, replaced.identifier);
    for (const issued of [withdrawn, replaced, { token: latest.id }])
      expect((await acceptAsNew(issued)).body.code).toBe('invalid-invite');
    server.setTime(latest.expiresAt);
    expect((await acceptAsNew(latest)).body.code).toBe('invalid-invite');
  });

  test('those of a removed admin are withdrawn, and no others', async () => {
    const owner = await newSupplier(server);
    const admin = await newColleague(server, owner, 'admin');
    const [theirs, owners] = [await invite(admin), await invite(owner)];
    await owner.ok(`DELETE ${await pathOf(admin)}`);
    expect([(await acceptAsNew(theirs)).status, (await acceptAsNew(owners)).status]).toEqual([422, 200]);
  });
});

describe('members', () => {
  test('they are listed by page, to their own business only', async () => {
    const [owner, other] = await Promise.all([newSupplier(server), newSupplier(server)]);
    const staff = await newColleague(server, owner);
    const first = await staff.ok('GET /members?limit=1');
    const second = await staff.ok(`GET /members?limit=1&cursor=${first.nextCursor}`);
    expect([first, second]).toMatchObject([
      { items: [{ role: 'owner' }] },
      { items: [{ role: 'staff' }], nextCursor: null },
    ]);
    const path = await pathOf(staff);
    for (const method of ['GET', 'DELETE']) expect((await other.call(`${method} ${path}`)).status).toBe(404);
  });

  test('only an owner makes, changes or removes an owner', async () => {
    const owner = await newSupplier(server);
    const admin = await newColleague(server, owner, 'admin');
    const refused = await Promise.all([
      admin.call(`PATCH ${await pathOf(admin)}`, { role: 'owner' }),
      admin.call(`PATCH ${await pathOf(owner)}`, { role: 'staff' }),
      admin.call(`DELETE ${await pathOf(owner)}`),
      admin.call('POST /invites', { identifier: newEmail(), role: 'owner' }),
      admin.call(`DELETE /invites/${(await invite(owner, newEmail(), 'owner')).id}`),
    ]);
    expect(refused.map(({ status }) => status)).toEqual(Array(5).fill(403));
  });

  test('the last owner stays, even when two step down at once', async () => {
    const first = await newSupplier(server);
    expect((await first.call(`DELETE ${await pathOf(first)}`)).body.code).toBe('last-owner');
    const owners = [first, await newColleague(server, first, 'owner')];
    const answers = await Promise.all(
      owners.map(async (owner) => owner.call(`PATCH ${await pathOf(owner)}`, { role: 'staff' })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a new role or a removal holds from the next request, and closes open sockets', async () => {
    const owner = await newSupplier(server);
    const colleague = await newColleague(server, owner, 'admin');
    const path = await pathOf(colleague);

    const asAdmin = await listen(server, colleague);
    expect((await owner.ok(`PATCH ${path}`, { role: 'staff' })).role).toBe('staff');
    expect((await colleague.call('GET /invites')).body.code).toBe('forbidden');
    expect(await asAdmin.closed).toBe('io server disconnect');

    const asStaff = await listen(server, colleague);
    await owner.ok(`DELETE ${path}`);
    expect((await colleague.call('GET /members')).body.code).toBe('no-organization');
    expect(await asStaff.closed).toBe('io server disconnect');
  });
});
