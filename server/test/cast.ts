import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.test`;

/** `as.call` and `as.ok` are the server's, with this person's token. `id` is the organisation's. */
function actor(server, details) {
  const as = {
    ...details,
    call: (...args) => server.call(as.accessToken, ...args),
    ok: (...args) => server.ok(as.accessToken, ...args),
    /** For after the clock has moved on. */
    async signInAgain() {
      Object.assign(as, await server.ok(null, 'POST /auth/login', { identifier: as.identifier, password: PASSWORD }));
    },
  };
  return as;
}

export async function newPerson(server) {
  const identifier = newEmail();
  const tokens = await server.ok(null, 'POST /auth/register', { name: 'Test Person', identifier, password: PASSWORD });
  return actor(server, { identifier, ...tokens });
}

async function newOwner(server, fields) {
  const person = await newPerson(server);
  const { organization, ...tokens } = await person.ok('POST /organizations', fields);
  return actor(server, { identifier: person.identifier, id: organization.id, ...tokens });
}

export const newSupplier = (server, fields = {}) =>
  newOwner(server, { kind: 'supplier', name: 'Test Supplier', currency: 'USD', timeZone: 'UTC', ...fields });

export const newOutlet = (server, fields = {}) => newOwner(server, { kind: 'outlet', name: 'Test Outlet', ...fields });

export async function newColleague(server, owner, role = 'staff') {
  const identifier = newEmail();
  const { token } = await owner.ok('POST /invites', { identifier, role });
  const tokens = await server.ok(null, 'POST /auth/invite/accept', {
    token,
    name: 'Test Colleague',
    password: PASSWORD,
  });
  return actor(server, { identifier, id: owner.id, ...tokens });
}

export async function link(supplier, outlet) {
  const { inviteCode } = await supplier.ok('POST /links', { name: 'Test Customer' });
  return outlet.ok('POST /links/redeem', { inviteCode });
}

export const newProduct = (supplier, fields = {}) =>
  supplier.ok('POST /products', { sku: randomUUID(), name: 'Test Product', unit: 'each', price: '10.00', ...fields });
