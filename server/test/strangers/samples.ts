import { randomUUID } from 'node:crypto';
import { link, newColleague, newEmail, newOutlet, newPerson, PASSWORD } from '../cast';
import { formWith, plainImage } from '../images';
import { newProgram, programInput } from '../programs';

const staff = ['supplierStaff', 'outletStaff'];
const otherOwners = ['unlinkedOutlet', 'otherOutlet', 'otherSupplier'];
const members = [...otherOwners, ...staff];
const people = ['newcomer', ...members];
const everyone = ['signedOut', ...people];
const browsers = ['otherOutlet', ...staff];

/** Repeats a victim's creation, id and all, which must not pass for a retry and give the record away. */
async function repeated(by, path, fields, refusals = []) {
  const body = { id: randomUUID(), ...fields };
  await by.ok(`POST ${path}`, body);
  return { by, body, refusals: ['id-reused', ...refusals] };
}

const newInvite = ({ supplier }) => supplier.ok('POST /invites', { identifier: newEmail(), role: 'admin' });
const newCategory = ({ supplier }) => supplier.ok('POST /categories', { name: `Victim ${randomUUID()}` });
const newLink = async ({ server, supplier }) => link(supplier, await newOutlet(server));
const newMember = async ({ server, supplier }) => (await (await newColleague(server, supplier)).ok('GET /me')).user;
async function orderAfter({ supplier, outlet, orderInput }, ...statuses) {
  const { id } = await outlet.ok('POST /orders', orderInput);
  for (const status of statuses) await supplier.ok(`PATCH /orders/${id}/status`, { status });
  return id;
}
const productInput = () => ({ sku: randomUUID(), name: 'Tea', unit: 'box', price: '1.00' });

/**
 * For each route, the requests to try on it.
 * - `id`, `query` and `body` make the request.
 * - `may` names the strangers who get an answer, and `sees` what it holds for those from outside.
 * - `refusals` are codes that the rest may meet, beside those for access.
 * - `by` (the supplier's owner if left out) then sends it with success, which proves it valid. Null where nobody can.
 * - `signsOut` has each caller sign in again afterwards.
 */
export const samples = {
  'GET /health': () => ({ may: everyone }),

  'GET /auth/options': () => ({ may: everyone }),
  'POST /auth/register': ({ supplier: { identifier } }) => ({
    body: { identifier, name: 'Taker', password: 'another password' },
    refusals: ['identifier-taken'],
    by: null,
  }),
  'POST /auth/login': ({ supplier: { identifier } }) => [
    { body: { identifier, password: 'a wrong guess' }, refusals: ['wrong-credentials'], by: null },
    { body: { identifier, code: '123456' }, refusals: ['wrong-code'], by: null },
  ],
  'POST /auth/code': ({ supplier: { identifier } }) => ({ body: { identifier }, may: everyone }),
  'POST /auth/refresh': ({ victimIds }) => ({
    body: { refreshToken: victimIds.at(-1) },
    refusals: ['not-signed-in'],
    by: null,
  }),
  'POST /auth/logout': ({ victimIds }) => ({ body: { refreshToken: victimIds.at(-1) }, may: everyone, signsOut: true }),
  'POST /auth/password': () => ({ body: { password: PASSWORD, currentPassword: PASSWORD }, may: people }),
  'POST /auth/invite/accept': async ({ server, supplier }) => {
    const by = await newPerson(server);
    const { token } = await supplier.ok('POST /invites', { identifier: by.identifier, role: 'admin' });
    const body = { token, name: 'Taker', password: PASSWORD };
    return { body, refusals: ['sign-in-first', 'invite-for-another'], by };
  },
  'GET /me': () => ({ may: people }),
  'PATCH /me': () => ({ body: { name: 'Renamed' }, may: people }),

  'POST /organizations': async ({ server, outlet }) => [
    await repeated(await newPerson(server), '/organizations', { kind: 'outlet', name: 'Kiosk' }),
    { body: { id: outlet.id, kind: 'outlet', name: 'Kiosk' }, refusals: ['id-reused', 'already-member'], by: null },
  ],
  'GET /organizations/:id': ({ supplier, outlet }) => [
    { id: supplier.id, may: browsers },
    { id: outlet.id, may: ['otherSupplier', ...staff] },
  ],
  'PATCH /organizations/:id': ({ supplier, outlet }) =>
    [supplier, outlet].map((by) => ({ id: by.id, body: { lat: 1 }, by })),

  'GET /members': () => ({ may: members }),
  'GET /members/:id': async (scene) => ({ id: (await newMember(scene)).id, may: ['supplierStaff'] }),
  'PATCH /members/:id': async (scene) => ({ id: (await newMember(scene)).id, body: { role: 'admin' } }),
  'DELETE /members/:id': async (scene) => ({ id: (await newMember(scene)).id }),
  'POST /invites': async ({ supplier }) => [
    { body: { identifier: newEmail(), role: 'staff' }, may: otherOwners },
    await repeated(supplier, '/invites', { identifier: newEmail(), role: 'admin' }),
  ],
  'GET /invites': (scene) => newInvite(scene).then(() => ({ may: otherOwners })),
  'GET /invites/:id': async (scene) => ({ id: (await newInvite(scene)).id }),
  'DELETE /invites/:id': async (scene) => ({ id: (await newInvite(scene)).id }),

  'POST /links': async ({ supplier }) => [
    { body: { name: 'Kiosk' }, may: ['otherSupplier'] },
    await repeated(supplier, '/links', { name: 'Victim Kiosk' }),
  ],
  'POST /links/redeem': async ({ server, supplier }) => {
    const by = await newOutlet(server);
    const { id } = await link(supplier, by);
    await by.ok(`PATCH /links/${id}`, { status: 'ended' });
    const { inviteCode } = await supplier.ok(`POST /links/${id}/code`);
    return { body: { inviteCode }, refusals: ['invalid-invite-code'], by };
  },
  'GET /links': () => [{ may: members }, { query: 'q=victim', may: members }],
  'GET /links/:id': ({ activeLink: { id } }) => ({ id, may: staff }),
  'PATCH /links/:id': async (scene) => [
    { id: scene.activeLink.id, body: { name: 'Victim Renamed' } },
    { id: (await newLink(scene)).id, body: { status: 'ended' } },
  ],
  'POST /links/:id/code': async ({ supplier }) => ({
    id: (await supplier.ok('POST /links', { name: 'Victim Lead' })).id,
  }),
  'POST /links/:id/release': async (scene) => ({ id: (await newLink(scene)).id }),

  'POST /uploads': async ({ supplier, supplierStaff, upload }) => {
    const body = formWith(await plainImage().png().toBuffer());
    return [
      { query: 'purpose=logo', body, may: people },
      { query: 'purpose=product', body, may: ['otherSupplier'], by: supplierStaff },
      { query: `purpose=product&id=${upload.id}`, body, refusals: ['id-reused'], by: supplier },
    ];
  },
  'GET /uploads/:id': ({ upload: { id } }) => ({ id, may: everyone }),

  'POST /categories': async ({ supplierStaff: by }) => [
    { body: { name: 'Drinks' }, may: ['otherSupplier'], by },
    await repeated(by, '/categories', { name: 'Victim Snacks' }),
  ],
  'GET /categories': ({ supplier }) => ({ query: `supplierId=${supplier.id}`, may: browsers }),
  'GET /categories/:id': ({ category: { id } }) => ({ id, may: browsers }),
  'PATCH /categories/:id': ({ category: { id }, supplierStaff: by }) => ({ id, body: { sort: 3 }, by }),
  'DELETE /categories/:id': async (scene) => ({ id: (await newCategory(scene)).id, by: scene.supplierStaff }),

  'POST /products': async ({ supplierStaff: by, category, upload }) => [
    { body: productInput(), may: ['otherSupplier'], by },
    { body: { ...productInput(), categoryId: category.id }, refusals: ['invalid'], by },
    { body: { ...productInput(), imageUrls: [upload.url] }, refusals: ['invalid'], by },
    await repeated(by, '/products', productInput()),
  ],
  'GET /products': ({ category }) =>
    ['', `categoryId=${category.id}`].map((query) => ({ query, may: ['otherSupplier', 'supplierStaff'] })),
  'GET /products/:id': ({ product: { id } }) => ({ id, may: browsers }),
  'PATCH /products/:id': ({ product: { id }, supplierStaff: by }) => ({ id, body: { price: '9.00' }, by }),
  'GET /catalogue': ({ supplier }) => ({ query: `supplierId=${supplier.id}`, may: browsers }),
  'GET /catalogue/changes': ({ supplier }) =>
    ['', '&cursor=0'].map((cursor) => ({ query: `supplierId=${supplier.id}${cursor}`, may: browsers })),
  'GET /usual-items': ({ supplier, outletStaff: by }) => ({
    query: `supplierId=${supplier.id}`,
    may: ['otherOutlet'],
    sees: { items: [] },
    by,
  }),

  'POST /programs': async ({ supplierStaff: by, product }) => [
    { body: programInput({ productIds: [product.id] }), refusals: ['invalid'], by },
    await repeated(by, '/programs', programInput()),
  ],
  'GET /programs': ({ supplier }) =>
    ['', `supplierId=${supplier.id}`, 'status=draft'].map((query) => ({ query, may: members })),
  'GET /programs/:id': ({ program, draft }) => [
    { id: program.id, may: browsers },
    { id: draft.id, may: ['supplierStaff'] },
  ],
  'PATCH /programs/:id': ({ program: { id }, supplierStaff: by }) => ({ id, body: { discountPct: 5 }, by }),
  'POST /programs/:id/registrations': async ({ supplier, outletStaff: by, draft }) => {
    const { id } = await newProgram(supplier);
    return [
      { id, ...(await repeated(by, `/programs/${id}/registrations`, {})) },
      { id: (await newProgram(supplier)).id, may: ['otherOutlet'], by },
      { id: draft.id, by: null },
    ];
  },
  'GET /programs/:id/registrations': ({ program: { id } }) => ({ id, may: browsers }),
  'GET /registrations/:id': ({ registration: { id } }) => ({ id, may: staff }),
  'PATCH /registrations/:id': ({ registration: { id }, supplierStaff: by }) => ({
    id,
    body: { status: 'approved' },
    by,
  }),

  'POST /orders': async ({ outlet, outletStaff, supplierStaff, orderInput }) => [
    await repeated(outletStaff, '/orders', orderInput, ['invalid']),
    { body: { outletId: outlet.id, lines: orderInput.lines }, refusals: ['invalid'], by: supplierStaff },
  ],
  'POST /orders/status/batch': async (scene) => ({
    body: { items: [{ id: await orderAfter(scene), status: 'confirmed' }] },
    may: ['otherSupplier'],
    by: scene.supplierStaff,
  }),
  'POST /orders/:id/call-off': async (scene) => ({
    id: await orderAfter(scene, 'confirmed'),
    body: { reason: 'Lost' },
  }),
  'PATCH /orders/:id': async (scene) => ({
    id: await orderAfter(scene, 'confirmed', 'shipping', 'delivered'),
    body: { deliveredAt: new Date().toISOString() },
  }),
  'GET /orders': ({ supplier, outlet, order }) =>
    ['', `supplierId=${supplier.id}`, `outletId=${outlet.id}`, `q=${order.number}`].map((query) => ({
      query,
      may: members,
    })),
  'GET /exports/orders': ({ supplier, outlet }) =>
    ['', `supplierId=${supplier.id}`, `outletId=${outlet.id}`].map((query) => ({ query, may: members })),
  'GET /orders/counts': () => ({ may: members, sees: { today: 0, submitted: 0, confirmed: 0, shipping: 0 } }),
  'GET /orders/:id': ({ order: { id } }) => ({ id, may: staff }),
  'PATCH /orders/:id/status': async ({ outlet, orderInput, supplierStaff, outletStaff }) => [
    { id: (await outlet.ok('POST /orders', orderInput)).id, body: { status: 'confirmed' }, by: supplierStaff },
    { id: (await outlet.ok('POST /orders', orderInput)).id, body: { status: 'cancelled' }, by: outletStaff },
  ],
};
