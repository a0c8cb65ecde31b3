import type { Route } from '../../platform/http/route';
import { Components } from './Components';
import { securitySchemes } from './describeAccess';
import { describeCall } from './describeCall';
import { refusalExamples } from './describeRefusals';
import { makeExample } from './makeExample';
import { publishedSchemas } from './publishedSchemas';
import { tags } from './tags';

const INTRODUCTION = `One API serves the app and a supplier's back office. An admin makes an API key under Menu, Back office; \
give it to **Authorize** to try the calls here. The manual's \`docs/integration.md\` sets up a two-way sync, and \
\`docs/api.md\` has the rules that all calls share. The examples are invented.`;

const signedHeaders = {
  'webhook-id': "The change's id in the feed. It is the same on every try.",
  'webhook-timestamp': 'When this try was made, in seconds since 1970.',
  'webhook-signature': 'A signature by each secret in use, with spaces between.',
};

function describeWebhook(components: Components): object {
  const schema = components.add(publishedSchemas.WebhookEvent, 'output');
  const example = makeExample(schema, { components, call: 'webhook', isRequest: false });
  return {
    operationId: 'receiveChange',
    summary: 'Receive a change, signed to the Standard Webhooks specification',
    description: "The body is the feed's entry, with `at` repeated as `timestamp`.",
    tags: ['Webhooks'],
    security: [],
    parameters: Object.entries(signedHeaders).map(([name, description]) => ({
      name,
      in: 'header',
      required: true,
      description,
      schema: { type: 'string' },
    })),
    requestBody: { required: true, content: { 'application/json': { schema, example } } },
    responses: {
      '2XX': { description: 'Accepted.' },
      410: { description: 'Pauses the webhook.' },
      default: { description: 'Tried again with growing pauses, for three days.' },
    },
  };
}

/** The OpenAPI 3.1 document. */
export function describeApi(routes: Route[]): object {
  const components = new Components();
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = describeCall(route, components);
  }
  const webhooks = { change: { post: describeWebhook(components) } };
  const schemas = Object.fromEntries(Object.entries(components.schemas).sort(([a], [b]) => a.localeCompare(b, 'en')));
  return {
    openapi: '3.1.0',
    info: { title: 'Supplier Retail Ordering API', version: '1', description: INTRODUCTION },
    servers: [{ url: '/' }],
    tags,
    paths,
    webhooks,
    components: { securitySchemes, schemas, examples: refusalExamples },
  };
}
