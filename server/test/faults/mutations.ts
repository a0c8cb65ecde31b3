import { hostileValues, rawJson } from './hostileValues';

/** Follows references, and takes the first choice of a union. */
function resolve(schema = {}, document) {
  const { $ref, anyOf, oneOf, allOf } = schema;
  const next = $ref ? document.components.schemas[$ref.split('/').at(-1)] : (anyOf ?? oneOf ?? allOf)?.[0];
  return next ? resolve(next, document) : schema;
}

/** Every field that the schema or the sample has, at any depth. */
function* fieldsOf(document, given, value, path) {
  const schema = resolve(given, document);
  yield { path, schema, value, name: path.findLast((step) => typeof step === 'string') };
  if (schema.items || Array.isArray(value)) return yield* fieldsOf(document, schema.items, value?.[0], [...path, 0]);
  const names = Object.keys({ ...schema.properties, ...(typeof value === 'object' && value) });
  for (const name of names) yield* fieldsOf(document, schema.properties?.[name], value?.[name], [...path, name]);
}

function withValue(holder, [step, ...rest], value) {
  if (step === undefined) return value;
  const copy = typeof step === 'number' ? [...(holder ?? [])] : { ...holder };
  return Object.assign(copy, { [step]: withValue(holder?.[step], rest, value) });
}

function schemaOf(document, method, url) {
  const operation = document.paths[url.replace(':id', '{id}')][method.toLowerCase()];
  const query = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  return {
    id: url.includes(':id') ? { type: 'string', format: 'uuid' } : undefined,
    query: { properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])) },
    body: Object.values(operation.requestBody?.content ?? {})[0]?.schema,
  };
}

function partsOf({ id, query, body }) {
  const fields = body instanceof FormData ? Object.fromEntries([...body].filter(([name]) => name !== 'file')) : body;
  return { id, query: Object.fromEntries(new URLSearchParams(query)), body: fields };
}

/** Every way to spoil one field of a valid request, as the field's path and its new value. */
export function mutationsOf(document, { method, url }, sample, ids) {
  const parts = partsOf(sample);
  return Object.entries(schemaOf(document, method, url))
    .flatMap(([part, schema]) => (schema ? [...fieldsOf(document, schema, parts[part], [part])] : []))
    .filter(({ path }) => path.join() !== 'query')
    .flatMap((field) => hostileValues(field, ids).map((value) => ({ path: field.path, value })));
}

const textOf = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

function bodyOf(sample, fields) {
  if (fields === undefined) return undefined;
  if (sample.body instanceof FormData) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ file: sample.body.get('file'), ...fields }))
      if (value !== undefined) form.append(name, value instanceof Blob ? value : textOf(value));
    return form;
  }
  const json = JSON.stringify(fields).replace(/"(<[a-z ]+>)"/g, (text, name) => rawJson[name] ?? text);
  return new Blob([json], { type: 'application/json' });
}

/** The call and the body of a sample with one field spoilt. A list in the query becomes a repeated key. */
export function mutate({ method, url }, sample, { path, value }) {
  const { id, query, body } = withValue(partsOf(sample), path, value);
  const pairs = Object.entries(query).flatMap(([name, given]) =>
    (Array.isArray(given) ? ['1', ...given.slice(0, 2)] : [given]).flatMap((item) =>
      item === undefined ? [] : [[name, textOf(item)]],
    ),
  );
  const address = url.replace(':id', encodeURIComponent((textOf(id) ?? '').toWellFormed()));
  return [`${method} ${address}?${new URLSearchParams(pairs)}`, bodyOf(sample, body)];
}
