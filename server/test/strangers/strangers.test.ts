import { beforeAll, expect, test } from 'vitest';
import { routes } from '../../src/routes';
import { ALLOW_LOOPBACK } from '../startReceiver';
import { useServer } from '../useServer';
import { samples } from './allSamples';
import { keyStrangers } from './keyStrangers';
import { setScene } from './scene';

const server = useServer(ALLOW_LOOPBACK);
const calls = routes.map(({ method, url }) => `${method} ${url}`);
const ACCESS_REFUSALS = ['no-organization', 'forbidden', 'not-found'];
let scene, keysFor, everyRow;

beforeAll(async () => {
  scene = await setScene(server);
  keysFor = await keyStrangers(scene);
  const { rows } = await server.services.pool.query("select tablename from pg_tables where schemaname = 'public'");
  // A change gets its position in the background, whoever calls, and a key's use is noted even when it is refused.
  const selects = rows.map(
    ({ tablename: name }) =>
      `select '${name}' as table, to_jsonb(t) - 'position' - 'last_used_at' as row from ${name} t`,
  );
  everyRow = `${selects.join(' union all ')} order by 1, 2`;
});

async function readDatabase() {
  const { rows } = await server.services.pool.query(everyRow);
  return rows.map((entry) => ({ ...entry, text: JSON.stringify(entry.row) }));
}

const isInsider = (stranger) => scene.victimIds.includes(stranger.id);
const mentions = ({ text }, ids) => ids.some((id) => id && text.includes(id));

/** The victims' rows, but for those that the stranger is a party to. */
const closedTo = (stranger, database) =>
  database.filter((entry) => mentions(entry, scene.victimIds) && !mentions(entry, [stranger.id]));

/** Staff may see their business's records, but not what lets someone in. */
function secretsFrom(stranger, database) {
  const keys = database.flatMap(({ row }) => [
    row.password_hash,
    row.code_hash,
    row.last_nonce,
    row.key_hash,
    row.secret,
  ]);
  if (isInsider(stranger)) return [...keys, ...database.map(({ row }) => row.invite_code)];
  const hidden = closedTo(stranger, database).filter((entry) => !stranger.shares?.(entry));
  const marked = (row) => Object.values(row).filter((value) => String(value).startsWith('Victim'));
  const secrets = hidden.flatMap(({ row }) => [row.id, row.identifier, row.invite_code, ...marked(row)]);
  // Two businesses may invite one address.
  const ownInvites = database.filter(({ table, row }) => table === 'invites' && row.org_id === stranger.id);
  return [...keys, ...secrets.filter((secret) => !ownInvites.some(({ row }) => row.identifier === secret))];
}

async function tryAs(name, stranger, request, { body, may = [], sees, refusals = [] }, before) {
  const answer = await stranger.call(request, body);
  const after = await readDatabase();
  const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
  const label = `${name} sent ${request} and got ${text.slice(0, 300)}`;

  const leaks = secretsFrom(stranger, before).filter((secret) => typeof secret === 'string' && text.includes(secret));
  expect(leaks, label).toEqual([]);
  if (may.includes(name)) {
    expect(answer.status, label).toBeLessThan(300);
    if (!isInsider(stranger)) {
      expect(closedTo(stranger, after), label).toEqual(closedTo(stranger, before));
      if (sees) expect(answer.body, label).toEqual(sees);
    }
  } else {
    const forAccess = name === 'signedOut' ? ['not-signed-in'] : ACCESS_REFUSALS;
    expect([...forAccess, ...refusals], label).toContain(answer.body.code);
    expect(after, label).toEqual(before);
  }
  return after;
}

test('every route has a sample, and every sample a route', () => {
  expect(Object.keys(samples).sort()).toEqual(calls.toSorted());
});

test.each(calls)('%s gives strangers nothing, and lets them change nothing', async (call) => {
  const tried = [await samples[call](scene)].flat();
  expect(tried).not.toHaveLength(0);
  for (const sample of tried) {
    const { id, query = '', body, by = scene.supplier } = sample;
    const request = `${call.replace(':id', id)}?${query}`;
    let database = await readDatabase();
    for (const [name, stranger] of Object.entries(scene.strangers)) {
      if (stranger !== by) database = await tryAs(name, stranger, request, sample, database);
    }
    for (const [name, key, expected] of keysFor(routes[calls.indexOf(call)], sample)) {
      database = await tryAs(name, key, request, expected, database);
    }
    await by?.ok(request, body);
    if (sample.signsOut) await Promise.all([by, ...Object.values(scene.strangers)].map((as) => as.signInAgain?.()));
  }
});
