import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { link, newOutlet, newPerson, newProduct, newSupplier } from '../../../test/cast';
import { listen } from '../../../test/listen';
import { useServer } from '../../../test/useServer';

const server = useServer();

async function uploadLogo(person) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([png]), 'logo.png');
  return (await person.ok('POST /uploads?purpose=logo', form)).url;
}

test('a person sets up one business, however often the request is sent', async () => {
  const person = await newPerson(server);
  const request = { id: randomUUID(), kind: 'supplier', name: 'Delta', currency: 'vnd', timeZone: 'Asia/Ho_Chi_Minh' };
  const answers = await Promise.all([1, 2].map(() => person.call('POST /organizations', request)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);

  const { organization, accessToken, refreshToken } = answers[0].body;
  expect(organization).toMatchObject({ id: request.id, currency: 'VND' });
  expect(JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url'))).toMatchObject({
    org: request.id,
    kind: 'supplier',
    role: 'owner',
  });
  expect((await server.call(null, 'POST /auth/refresh', { refreshToken })).status).toBe(200);
  expect(await person.ok('GET /me')).toMatchObject({ organization, role: 'owner' });
  expect((await person.call('POST /organizations', { kind: 'agent', name: 'Second' })).body.code).toBe(
    'already-member',
  );
});

test('a currency and a time zone are for suppliers, who need both', async () => {
  const person = await newPerson(server);
  const errorsOf = async (fields) =>
    (await person.call('POST /organizations', { name: 'Delta', ...fields })).body.errors;
  expect(await errorsOf({ kind: 'supplier', currency: 'USD' })).toMatchObject([
    { pointer: '/timeZone', rule: 'required' },
  ]);
  expect(await errorsOf({ kind: 'outlet', currency: 'USD' })).toMatchObject([
    { pointer: '/currency', rule: 'not-allowed' },
  ]);
});

test('the currency is fixed once there is a product', async () => {
  const supplier = await newSupplier(server);
  const patch = (fields) => supplier.call(`PATCH /organizations/${supplier.id}`, fields);
  expect((await patch({ currency: 'EUR' })).body.currency).toBe('EUR');
  await newProduct(supplier);
  expect((await patch({ currency: 'GBP' })).body.code).toBe('currency-fixed');
  expect((await patch({ currency: 'EUR', address: '1 Quay' })).body.address).toBe('1 Quay');
  expect((await patch({})).body).toMatchObject({ currency: 'EUR', address: '1 Quay' });
});

test("a logo uploaded before the business exists can be its own, and nobody else's", async () => {
  const [person, other] = await Promise.all([newPerson(server), newOutlet(server)]);
  const logoUrl = await uploadLogo(person);
  expect((await other.call(`PATCH /organizations/${other.id}`, { logoUrl })).body.errors).toMatchObject([
    { pointer: '/logoUrl' },
  ]);
  const { organization } = await person.ok('POST /organizations', { kind: 'outlet', name: 'Corner', logoUrl });
  expect(organization.logoUrl).toBe(logoUrl);
  expect((await person.ok(`PATCH /organizations/${organization.id}`, { logoUrl: null })).logoUrl).toBeNull();
});

test('linked parties read a business and hear of its changes, but cannot make them', async () => {
  const [supplier, outlet, stranger] = await Promise.all([newSupplier(server), newOutlet(server), newOutlet(server)]);
  await link(supplier, outlet);
  for (const [changer, partner] of [
    [supplier, outlet],
    [outlet, supplier],
  ]) {
    const path = `/organizations/${changer.id}`;
    const socket = await listen(server, partner);
    await changer.ok(`PATCH ${path}`, { name: 'Renamed' });
    expect(await socket.hears({ kind: 'organization', action: 'updated', id: changer.id })).toMatchObject({
      byOrgId: changer.id,
    });
    expect((await partner.ok(`GET ${path}`)).name).toBe('Renamed');
    expect((await partner.call(`PATCH ${path}`, { name: 'Mine' })).status).toBe(404);
    expect((await stranger.call(`GET ${path}`)).status).toBe(404);
  }
});
