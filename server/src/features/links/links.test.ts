import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { link, newColleague, newOutlet, newProduct, newSupplier } from '../../../test/cast';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';

const server = useServer({ RATE_LIMITS: 'on' });
const badCode = refusal(422, 'invalid-invite-code');
const redeem = (as, { inviteCode }) => as.call('POST /links/redeem', { inviteCode });
const idsOf = async (as, query = '') => (await as.ok(`GET /links?${query}`)).items.map(({ id }) => id);
let supplier, outlet, pending;

beforeEach(async () => {
  [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server, { name: 'Tạp hóa Đông' })]);
  pending = await supplier.ok('POST /links', { name: 'Slow payer', externalId: 'C-7' });
});
afterEach(() => server.setTime(undefined));

test('an outlet claims a link with its code, typed in any case and in groups', async () => {
  expect(pending).toMatchObject({ status: 'pending', outletId: null, outlet: null });
  expect(pending.inviteCode).toMatch(/^[^01OIL]{10}$/);
  const typed = pending.inviteCode.toLowerCase().replace(/^.{5}/, '$& - ');
  expect(await redeem(outlet, { inviteCode: typed })).toMatchObject({
    status: 200,
    body: { id: pending.id, status: 'active', supplierId: supplier.id, outletId: outlet.id },
  });
  expect(await supplier.ok(`GET /links/${pending.id}`)).toMatchObject({
    outlet: { name: 'Tạp hóa Đông' },
    inviteCode: null,
  });
  expect(await redeem(outlet, pending)).toMatchObject(refusal(409, 'already-linked'));
});

test('of two outlets that enter one code at once, one gets the link', async () => {
  const other = await newOutlet(server);
  const answers = await Promise.all([redeem(outlet, pending), redeem(other, pending)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a second code from one supplier is refused and stays unused', async () => {
  await link(supplier, outlet);
  expect(await redeem(outlet, pending)).toMatchObject(refusal(409, 'already-linked'));
  expect((await redeem(await newOutlet(server), pending)).status).toBe(200);
});

test('a code expires after 30 days, and a fresh one replaces it', async () => {
  expect(Date.parse(pending.inviteExpiresAt) - Date.parse(pending.createdAt)).toBe(30 * 86_400_000);
  server.setTime(pending.inviteExpiresAt);
  await Promise.all([supplier.signInAgain(), outlet.signInAgain()]);
  expect(await redeem(outlet, pending)).toMatchObject(badCode);
  const renewed = await supplier.ok(`POST /links/${pending.id}/code`);
  expect(await redeem(outlet, pending)).toMatchObject(badCode);
  expect((await redeem(outlet, renewed)).status).toBe(200);
  expect(await supplier.call(`POST /links/${pending.id}/code`)).toMatchObject(refusal(409, 'link-state'));
});

test('ten wrong codes make that outlet wait, even with a right one, and nobody else', async () => {
  for (let tries = 0; tries < 10; tries++) {
    expect(await redeem(outlet, { inviteCode: 'AAAAAAAAAA' })).toMatchObject(badCode);
  }
  const answer = await redeem(outlet, pending);
  expect(answer).toMatchObject(refusal(429, 'too-many-requests'));
  expect(Number(answer.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await redeem(await newOutlet(server), pending)).status).toBe(200);
});

test('ending a link stops the catalogue, and only the same outlet can revive it', async () => {
  await redeem(outlet, pending);
  const product = await newProduct(supplier);
  const catalogue = `/catalogue?supplierId=${supplier.id}`;
  await outlet.ok(`PATCH /links/${pending.id}`, { status: 'ended' });
  for (const path of [catalogue, `/products/${product.id}`, `/categories?supplierId=${supplier.id}`]) {
    expect(await outlet.call(`GET ${path}`)).toMatchObject(refusal(409, 'link-inactive'));
  }
  expect(await redeem(outlet, pending)).toMatchObject(badCode);

  const renewed = await supplier.ok(`POST /links/${pending.id}/code`);
  expect(await outlet.ok(`GET /links/${pending.id}`)).toMatchObject({ status: 'ended', inviteCode: null });
  expect(await redeem(await newOutlet(server), renewed)).toMatchObject(badCode);
  expect((await redeem(outlet, renewed)).body).toMatchObject({ id: pending.id, status: 'active' });
  expect((await outlet.ok(`GET ${catalogue}`)).items).toHaveLength(1);
});

test('ending an unclaimed link withdraws its code', async () => {
  await supplier.ok(`PATCH /links/${pending.id}`, { status: 'ended' });
  expect(await redeem(outlet, pending)).toMatchObject(badCode);
  expect((await supplier.ok(`POST /links/${pending.id}/code`)).status).toBe('pending');
});

test('a released link is lost to the wrong outlet and free for the right one', async () => {
  const release = `POST /links/${pending.id}/release`;
  expect(await supplier.call(release)).toMatchObject(refusal(409, 'link-state'));
  await redeem(outlet, pending);
  const released = await supplier.ok(release);
  expect(released).toMatchObject({ status: 'pending', outletId: null });
  expect(await idsOf(outlet)).toEqual([]);
  expect(await redeem(outlet, pending)).toMatchObject(badCode);
  expect((await redeem(await newOutlet(server), released)).status).toBe(200);
});

test("codes are for admins, and the supplier's notes are hidden from the outlet", async () => {
  const staff = await newColleague(server, supplier);
  expect(await staff.ok(`GET /links/${pending.id}`)).toMatchObject({ name: 'Slow payer', inviteCode: null });
  expect((await redeem(outlet, pending)).body).toMatchObject({ name: null, externalId: null });
  expect(await idsOf(outlet, 'q=slow')).toEqual([]);
  expect(await outlet.call('GET /links?externalId=C-7')).toMatchObject(fieldRefusal('/externalId', 'not-allowed'));
  expect(await outlet.call(`PATCH /links/${pending.id}`, { name: 'Mine' })).toMatchObject(refusal(403, 'forbidden'));
});

test('a supplier finds links by status, back-office id and either name, a page at a time', async () => {
  const active = await link(supplier, outlet);
  await supplier.ok(`PATCH /links/${pending.id}`, { name: 'Harbour Kiosk' });
  expect(await idsOf(supplier, 'status=active')).toEqual([active.id]);
  expect(await idsOf(supplier, 'externalId=C-7')).toEqual([pending.id]);
  expect(await idsOf(supplier, 'q=kiosk+harb')).toEqual([pending.id]);
  expect(await idsOf(supplier, 'q=dong')).toEqual([active.id]);
  const { items, nextCursor } = await supplier.ok('GET /links?limit=1');
  expect([items[0].id, ...(await idsOf(supplier, `cursor=${nextCursor}`))]).toEqual([active.id, pending.id]);
});

test('a retry makes one link, and a back-office id is used once', async () => {
  const input = { id: randomUUID(), name: 'Twice' };
  const [first, second] = await Promise.all([supplier.call('POST /links', input), supplier.call('POST /links', input)]);
  expect([first.status, second.status].sort()).toEqual([200, 201]);
  expect(first.body).toEqual(second.body);
  expect(await supplier.call('POST /links', { name: 'Copy', externalId: 'C-7' })).toMatchObject(
    refusal(409, 'external-id-taken'),
  );
});
