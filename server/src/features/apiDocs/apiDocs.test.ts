import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { apiDocument, expectFits } from '../../../test/apiDocument';
import { routes } from '../../routes';

const operations = Object.values(apiDocument.paths).flatMap(Object.values);

test('the document is valid OpenAPI 3.1, and names each call differently', async () => {
  const validator = new Validator();
  expect(await validator.validate(structuredClone(apiDocument))).toEqual({ valid: true });
  expect(validator.version).toBe('3.1');
  expect(() => validator.resolveRefs()).not.toThrow();
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(routes.length);
});

test.each(routes)('$method $url has a summary, valid examples, its scope and its errors', (route) => {
  const call = apiDocument.paths[route.url.replace(':id', '{id}')][route.method.toLowerCase()];
  expect(call.summary).toMatch(/^[A-Z].{8,}/);
  expect(call.description).toContain('**Scope:**');
  expect(call.parameters.some(({ name }) => name === 'If-Match')).toBe(Boolean(route.versioned));
  for (const { name, schema, example } of call.parameters.filter(({ required }) => required)) {
    expectFits(schema, example, name);
  }

  const [request] = Object.values(call.requestBody?.content ?? {});
  expect(Boolean(request)).toBe(Boolean(route.body ?? route.multipart));
  if (request) expectFits(request.schema, request.example, 'request');
  // The server's own rules go further than JSON Schema can.
  route.body?.parse(request.example);
  if (route.batchItem) route.batchItem.parse(request.example.items[0]);

  const answers = Object.values(call.responses).flatMap(({ content }) => content?.['application/json'] ?? []);
  expect(answers.length > 0).toBe(Boolean(route.response));
  for (const { schema, example } of answers) expectFits(schema, example, 'answer');

  const refusals = Object.entries(call.responses).filter(([status]) => status >= '400');
  expect(refusals).not.toHaveLength(0);
  for (const [status, { content }] of refusals) {
    const { schema, examples } = content['application/problem+json'];
    for (const code of Object.keys(examples)) {
      const { value } = apiDocument.components.examples[code];
      expectFits(schema, value, code);
      expect(value).toMatchObject({ status: Number(status), code, title: expect.not.stringContaining('{{') });
    }
  }
});

test('a call says which keys may make it', () => {
  const {
    '/ledger': ledger,
    '/changes': changes,
    '/orders/{id}/call-off': callOff,
    '/health': health,
  } = apiDocument.paths;
  const person = { accessToken: [] };
  expect(ledger.get.security).toEqual([{ apiKey: ['ledger:read'] }, person]);
  expect(ledger.post.security).toEqual([{ apiKey: ['ledger:write'] }, person]);
  expect(changes.get.security).toEqual([{ apiKey: [] }, person]);
  expect(callOff.post.security).toEqual([person]);
  expect(health.get.security).toEqual([]);
});

test("a webhook's request is described, with a valid example", () => {
  const { schema, example } = apiDocument.webhooks.change.post.requestBody.content['application/json'];
  expectFits(schema, example, 'webhook');
  expect(example).toMatchObject({ type: 'order.created', data: { status: 'submitted' } });
});
