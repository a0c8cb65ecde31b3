import { Onboarded } from '@sro/domain/accounts/schemas';
import { IdParams } from '@sro/domain/fields';
import { NewOrganization, Organization, OrganizationPatch } from '@sro/domain/organizations/schemas';
import { member, signedIn } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { handOver } from '../accounts/refreshCookie';
import { issueTokens } from '../accounts/sessions';
import { createOrganization, readOrganization, updateOrganization } from './organizations';

export const organizationRoutes: Route[] = [
  creationRoute({
    url: '/organizations',
    summary: 'Set up a supplier, outlet or agent, with you as its owner',
    access: signedIn,
    body: NewOrganization,
    response: Onboarded,
    errors: ['already-member', 'supplier-sign-up-closed'],
    async handle(ctx, { body, reply }) {
      const { created, record: organization } = await createOrganization(ctx, body);
      return { created, record: { organization, ...handOver(reply, await issueTokens(ctx, ctx.caller.sessionId)) } };
    },
  }),
  route({
    method: 'GET',
    url: '/organizations/:id',
    summary: 'Read your organisation, or one that it is linked with',
    access: member({ area: 'any' }),
    params: IdParams,
    response: Organization,
    handle: (ctx, { params }) => readOrganization(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/organizations/:id',
    summary: 'Change your organisation',
    access: member({ adminOnly: true }),
    params: IdParams,
    body: OrganizationPatch,
    response: Organization,
    errors: ['currency-fixed'],
    handle: (ctx, { params, body }) => updateOrganization(ctx, params.id, body),
  }),
];
