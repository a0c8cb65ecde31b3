import { expect, test } from 'vitest';
import { link, newColleague, newOutlet, newPerson, newProduct, newSupplier, PASSWORD } from '../../../test/cast';
import { newKey } from '../../../test/keys';
import { listen } from '../../../test/listen';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer();

const deleteAccount = (as, fields = {}) =>
  as.call('POST /auth/delete-account', { currentPassword: PASSWORD, ...fields });

test('deleting an account takes the password, ends every sign-in and frees the address', async () => {
  const person = await newPerson(server);
  const { identifier, refreshToken } = person;
  const wrong = await deleteAccount(person, { currentPassword: 'a wrong guess' });
  expect(wrong).toMatchObject(fieldRefusal('/currentPassword', 'wrong-password'));

  const { closed } = await listen(server, person);
  expect((await deleteAccount(person)).status).toBe(204);
  await closed;
  expect((await person.call('GET /me')).status).toBe(401);
  expect((await server.call(null, 'POST /auth/refresh', { refreshToken })).status).toBe(401);
  expect((await server.call(null, 'POST /auth/login', { identifier, password: PASSWORD })).status).toBe(401);
  await server.ok(null, 'POST /auth/register', { name: 'Again', identifier, password: PASSWORD });
});

test('a business outlasts one of its owners, but not two who leave at once unasked', async () => {
  const first = await newOutlet(server);
  const second = await newColleague(server, first, 'owner');
  const answers = await Promise.all([first, second].map((as) => deleteAccount(as)));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  const stayed = answers[0].status === 409 ? first : second;
  expect((await stayed.ok('GET /members')).items).toMatchObject([{ identifier: stayed.identifier }]);
});

test.each(['supplier', 'outlet'])(
  'the sole owner closes the %s, and the other side keeps its records',
  async (side) => {
    const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
    const [owner, other] = side === 'supplier' ? [supplier, outlet] : [outlet, supplier];
    await link(supplier, outlet);
    const admin = await newColleague(server, owner, 'admin');
    const { token } = await admin.ok('POST /invites', { identifier: `late-${side}@example.test`, role: 'admin' });
    const lines = [{ productId: (await newProduct(supplier)).id, qty: 2 }];
    const order = await outlet.ok('POST /orders', { supplierId: supplier.id, lines });
    const issue = await outlet.ok('POST /issues', { supplierId: supplier.id, subject: 'Goodbye' });
    await owner.ok(`POST /issues/${issue.id}/messages`, { text: 'We are closing' });
    await owner.ok(`POST /issues/${issue.id}/read`, { timetoken: 1 });

    expect(await deleteAccount(owner)).toMatchObject(refusal(409, 'last-owner'));
    expect((await deleteAccount(owner, { closeOrganization: true })).status).toBe(204);

    expect((await other.ok('GET /links')).items).toMatchObject([{ status: 'ended' }]);
    expect(await other.ok(`GET /orders/${order.id}`)).toMatchObject({ total: '20.00', events: order.events });
    expect((await other.ok(`GET /issues/${issue.id}/messages`)).items).toMatchObject([{ text: 'We are closing' }]);
    expect(await admin.ok('GET /me')).toMatchObject({ organization: null, role: null });
    const late = await server.call(null, 'POST /auth/invite/accept', { token, name: 'Late', password: PASSWORD });
    expect(late).toMatchObject(refusal(422, 'invalid-invite'));
  },
);

test("a closed supplier's invite codes and API keys stop working", async () => {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  const { inviteCode } = await supplier.ok('POST /links', { name: 'Prospect' });
  const key = await newKey(server, supplier);
  await deleteAccount(supplier, { closeOrganization: true });
  expect((await key.call('GET /orders')).status).toBe(401);
  expect(await outlet.call('POST /links/redeem', { inviteCode })).toMatchObject(refusal(422, 'invalid-invite-code'));
});
