import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { expect } from 'vitest';
import { describeApi } from '../src/features/apiDocs/describeApi';
import { routes } from '../src/routes';

export const apiDocument = JSON.parse(JSON.stringify(describeApi(routes)));

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, inlineRefs: false, code: { optimize: false } }));
ajv.addSchema({ $id: 'api', components: { schemas: apiDocument.components.schemas } });

export function expectFits(schema, value, label) {
  const validate = schema.$ref ? ajv.getSchema(`api${schema.$ref}`) : ajv.compile(schema);
  expect(validate(value) ? [] : validate.errors, label).toEqual([]);
}

function routeOf(method, path) {
  const candidates = routes.filter(
    (route) => route.method === method && new RegExp(`^${route.url.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  return candidates.find(({ url }) => url === path) ?? candidates[0];
}

/** An answer must be one that the document gives for its call: status, media type, refusal code, ETag and body. */
export function expectDocumented(method, path, { status, headers, body }) {
  const route = routeOf(method, path);
  if (!route) return;
  const label = `${method} ${route.url} answered ${status} ${status < 400 ? '' : body.code}, which its route must declare`;
  const declared = apiDocument.paths[route.url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].responses[status];
  expect(declared, label).toBeDefined();
  if (!declared.content) return expect(body, label).toHaveLength(0);
  const type = headers.get('content-type').split(';')[0];
  expect(Object.keys(declared.content), label).toContain(type);
  if (!type.includes('json')) return;
  const { schema, examples } = declared.content[type];
  expectFits(schema, body, label);
  expect(headers.has('etag'), label).toBe(Boolean(declared.headers?.ETag));
  if (status >= 400) expect(Object.keys(examples), label).toContain(body.code);
  // The document leaves room for new fields, but today's answer has none to spare.
  else expect(body).toEqual(route.response.parse(body));
}
