import { Batch } from '@sro/domain/batches';
import { mediaTypes } from '@sro/domain/exports/schemas';
import { FeedPage } from '@sro/domain/feed/schemas';
import { limits } from '@sro/domain/limits';
import { z } from 'zod';
import { statusOf, type Route } from '../../platform/http/route';
import { Components, nameIn, type JsonSchema } from './Components';
import { describeAccess } from './describeAccess';
import { describeRefusals } from './describeRefusals';
import { exampleIdOf } from './exampleValues';
import { exampleOfField, makeExample } from './makeExample';
import { publishedSchemas } from './publishedSchemas';
import { tagOf } from './tags';

const text = { type: 'string' };
const IF_MATCH = {
  name: 'If-Match',
  in: 'header',
  description: 'The `ETag` that you last read, such as `"3"`. If the record has changed since, nothing is saved.',
  schema: text,
};
const ETAG = { ETag: { description: "The record's `version` in quotes, for `If-Match`.", schema: text } };
const fileTypes = { spreadsheet: Object.values(mediaTypes), image: ['image/jpeg'] };

const parameterHints: Record<string, string> = {
  cursor: 'The `nextCursor` of the page before.',
  externalId: "The record's id in your back office.",
  q: 'Words to search for.',
};

const callOf = ({ method, url }: Route): string => `${method} ${url}`;

/** `getOrdersById` for `GET /orders/:id`. */
const operationIdOf = ({ method, url }: Route): string =>
  method.toLowerCase() + url.replace(/:/g, 'by-').replace(/[/-](.)/g, (_, first: string) => first.toUpperCase());

function parametersOf(route: Route, components: Components): object[] {
  const place = { components, call: callOf(route), isRequest: true, within: [] };
  const membersOf = (schema?: z.ZodType): ReturnType<Components['membersOf']> =>
    schema ? components.membersOf(Components.inline(schema)) : [];
  return [
    ...membersOf(route.params).map(([name, schema]) => ({
      name,
      in: 'path',
      required: true,
      schema,
      example: exampleIdOf(route.url),
    })),
    // A viewer sends every parameter that has an example, so an optional filter has none.
    ...membersOf(route.query).map(([name, schema, required]) => ({
      name,
      in: 'query',
      description: parameterHints[name],
      schema,
      ...(required && { required, example: exampleOfField(name, schema, place) }),
    })),
    ...(route.versioned ? [IF_MATCH] : []),
  ];
}

function bodySchemaOf({ body, batchItem, multipart }: Route, components: Components): JsonSchema | undefined {
  if (batchItem) {
    const name = `${nameIn(components.add(batchItem, 'input'))?.replace(/^(New|Batch)|(Batch)?Item$/g, '')}Batch`;
    return components.add(Batch.extend({ items: z.array(batchItem).max(limits.batchRows) }), 'input', name);
  }
  if (!multipart) return body && components.add(body, 'input');
  const [fields, name] = multipart === true ? [z.object({}), 'ImageForm'] : [multipart, 'ImportForm'];
  return components.add(fields.extend({ file: z.file() }), 'input', name);
}

function requestBodyOf(route: Route, components: Components): object | undefined {
  const schema = bodySchemaOf(route, components);
  if (!schema) return undefined;
  const example = makeExample(schema, { components, call: callOf(route), isRequest: true });
  return {
    required: !route.body?.safeParse({}).success || route.method === 'PATCH',
    content: { [route.multipart ? 'multipart/form-data' : 'application/json']: { schema, example } },
  };
}

function answerSchemaOf(response: z.ZodType, components: Components): JsonSchema {
  if (response === FeedPage) return components.add(publishedSchemas.ChangePage, 'output');
  const { items } = components.add(response, 'output').properties ?? {};
  const listed = items && nameIn((items as JsonSchema).items as JsonSchema);
  return components.add(response, 'output', listed ? `${listed}Page` : undefined);
}

function answersOf(route: Route, components: Components): Record<number, object> {
  if (route.file) {
    const content = Object.fromEntries(
      fileTypes[route.file].map((type) => [type, { schema: { ...text, format: 'binary' } }]),
    );
    return { 200: { description: `The ${route.file}.`, content } };
  }
  if (!route.response) return { [statusOf(route)]: { description: 'Done. The answer is empty.' } };
  const schema = answerSchemaOf(route.response, components);
  const example = makeExample(schema, { components, call: callOf(route), isRequest: false });
  const answer = {
    ...(components.resolve(schema).properties?.version && { headers: ETAG }),
    content: { 'application/json': { schema, example } },
  };
  if (!route.creates) return { [statusOf(route)]: { description: 'Done.', ...answer } };
  return {
    200: { description: 'This request was made before, and nothing new was created.', ...answer },
    201: { description: 'Created.', ...answer },
  };
}

/** A route's entry in the OpenAPI document. */
export function describeCall(route: Route, components: Components): object {
  const { description, security } = describeAccess(route);
  return {
    operationId: operationIdOf(route),
    summary: route.summary,
    description: [route.details, description].filter(Boolean).join('\n\n'),
    tags: [tagOf(route)],
    security,
    parameters: parametersOf(route, components),
    requestBody: requestBodyOf(route, components),
    responses: { ...answersOf(route, components), ...describeRefusals(route, components) },
  };
}
