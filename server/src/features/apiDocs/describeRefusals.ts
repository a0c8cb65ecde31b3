import { errors, Problem, type ErrorCode } from '@sro/domain/errors';
import type { z } from 'zod';
import type { Route } from '../../platform/http/route';
import { invalidField, Refusal } from '../../platform/Refusal';
import type { Components } from './Components';
import { exampleParams } from './exampleValues';
import { publishedSchemas } from './publishedSchemas';

function codesOf(route: Route): ErrorCode[] {
  const { method, access, params, versioned, errors: own = [], conflicts = {} } = route;
  const codes: ErrorCode[] = [
    ...own,
    ...Object.values(conflicts),
    'invalid',
    'too-many-requests',
    'server-error',
    'unavailable',
  ];
  if (access.who !== 'anyone') codes.push('not-signed-in');
  if (access.who === 'member') codes.push('no-organization');
  if (access.side || access.adminOnly || (access.who !== 'anyone' && !access.area)) codes.push('forbidden');
  if (access.area && access.area !== 'any') codes.push('missing-scope');
  if (versioned) codes.push('stale');
  if (params) codes.push('not-found');
  if (method !== 'GET') codes.push('bad-request', 'too-large');
  return [...new Set(codes)];
}

function schemaFor(codes: ErrorCode[]): z.ZodType {
  if (codes.includes('price-changed')) return publishedSchemas.OrderProblem;
  return codes.includes('choose-columns') ? publishedSchemas.ImportProblem : Problem;
}

const RETRY_AFTER = { 'Retry-After': { description: 'Seconds to wait.', schema: { type: 'integer' } } };

/** A route's refusals by status. Each code is described, and has an example under its own name. */
export function describeRefusals(route: Route, components: Components): Record<number, object> {
  const all = codesOf(route);
  const entries = [...new Set(all.map((code) => errors[code].status))].map((status): [number, object] => {
    const codes = all.filter((code) => errors[code].status === status);
    const examples = Object.fromEntries(codes.map((code) => [code, { $ref: `#/components/examples/${code}` }]));
    return [
      status,
      {
        description: codes.map((code) => `- \`${code}\`: ${errors[code].text.replace(/{{\w+}}/g, '…')}`).join('\n'),
        ...(status === 429 && { headers: RETRY_AFTER }),
        content: { 'application/problem+json': { schema: components.add(schemaFor(codes), 'output'), examples } },
      },
    ];
  });
  return Object.fromEntries(entries);
}

function exampleOf(code: ErrorCode): Problem {
  if (code === 'invalid') return invalidField('/name', { rule: 'required' }).problem;
  const used = Object.entries(exampleParams).filter(([name]) => errors[code].text.includes(`{{${name}}}`));
  const params = { ...Object.fromEntries(used), ...(errors[code].text.includes('limit of') && { limit: '20 MB' }) };
  return new Refusal(code, used.length > 0 ? params : undefined).problem;
}

export const refusalExamples = Object.fromEntries(
  (Object.keys(errors) as ErrorCode[]).map((code) => [code, { summary: code, value: exampleOf(code) }]),
);
