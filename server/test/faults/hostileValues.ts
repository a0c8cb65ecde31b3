import { randomUUID } from 'node:crypto';
import { writeCursor } from '../../src/platform/database/cursors';

/** JSON that `JSON.stringify` cannot write, by the text that stands for it in a request. */
export const rawJson = {
  '<deep>': `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  '<deep object>': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  '<infinite>': '1e999',
};

const wrongTypes = [undefined, null, true, 7, '', 'x', [], [null], {}, { toString: 1 }, ...Object.keys(rawJson)];
// None of these is a web address, so no webhook can be pointed anywhere by them.
const texts = [
  '\0',
  'a\0b',
  '\ud800',
  ' ',
  "'; --",
  '%_\\',
  '__proto__',
  'constructor',
  '😀',
  '\r\n',
  '\u0301',
  '{a,"',
];
const digits = ['0', '-1', '2147483648', '9'.repeat(19), '9'.repeat(40), '1e3', 'NaN'];
const numbers = [0, -1, 0.5, 1e-7, 32_768, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1e308];
const amounts = ['0.001', '-0', '9'.repeat(10), `${'9'.repeat(15)}.99`, '9'.repeat(20), `1.${'0'.repeat(30)}`];
const dates = ['0000-01-01', '0001-01-01', '1900-01-01', '9999-12-31', '2027-02-30', '+275760-09-13'];
const times = [
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00', '0099-01-01T00:00:00Z', '1900-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59', '2020-01-01T00:00:00+23:59'],
  `2020-01-01T00:00:00.${'1'.repeat(200)}Z`,
];
const keyParts = [...digits, ...numbers, ...dates, ...times.slice(0, 5), '\0', '\ud800', 'x', randomUUID(), null];
const cursors = [1, 2, 3].flatMap((length) => [
  ...keyParts.map((part) => writeCursor(Array(length).fill(part))),
  ...(length > 1 ? keyParts.map((part) => writeCursor([...Array(length - 1).fill(part), randomUUID()])) : []),
]);
const marked = digits.map((position) => `${position}.${'0'.repeat(16)}`);

/** Text that does not compress, which an index has the least room for. */
const noise = (length) =>
  Array.from({ length }, (_, at) => String.fromCharCode(0xac00 + ((at * at * 7919) % 11_000))).join('');
const around = (...bounds) => bounds.flatMap((bound) => (bound === undefined ? [] : [bound - 1, bound, bound + 1]));

function stringsFor({ name, schema, value }, ids) {
  const looksLike = (pattern) => pattern.test(`${name} ${schema.format}`);
  if (name === 'cursor') return [...digits, ...marked, ...texts, ...cursors];
  if (schema.format === 'uuid' || /(^id|Ids?)$/.test(name)) return [...ids, randomUUID(), ...texts.slice(0, 3)];
  if (looksLike(/date|At |time/i)) return [...dates, ...times];
  if (schema.pattern || looksLike(/amount|price/)) return [...amounts, ...digits, ...texts.slice(0, 3)];
  const lengths = around(schema.maxLength ?? 3000);
  return [...texts, ...digits, ...lengths.map(noise), `${value}\0`, 'a '.repeat(100), '\ufdfa'.repeat(200)];
}

/** Values to try in one field: most have the field's own type, so that they get past the schema to the services. */
export function hostileValues(field, ids) {
  const { schema, value } = field;
  const type = [schema.type].flat()[0] ?? (Array.isArray(value) ? 'array' : typeof value);
  if (schema.enum) return [...schema.enum, ...wrongTypes];
  if (type === 'string') return [...stringsFor(field, ids), ...wrongTypes];
  if (type === 'boolean') return [false, ...wrongTypes];
  if (type === 'number' || type === 'integer')
    return [...numbers, ...around(schema.minimum, schema.maximum), ...wrongTypes];
  if (type !== 'array') return [{ ...value, constructor: 1 }, { ...value, 'a\0': 1 }, ...wrongTypes];
  return [...[2, (schema.maxItems ?? 100) + 1].map((length) => Array(length).fill(value?.[0])), ...wrongTypes];
}
