import { InviteAcceptance, Tokens } from '@sro/domain/accounts/schemas';
import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import { Invite, IssuedInvite, Member, MemberPatch, NewInvite } from '@sro/domain/members/schemas';
import { anyone, member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { handOver } from '../accounts/refreshCookie';
import { acceptInvite } from './acceptInvite';
import { createInvite, listInvites, readOpenInvite, withdrawInvite } from './invites';
import { listMembers, readMember, setRole } from './members';

const admin = member({ adminOnly: true });

export const memberRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/members',
    summary: 'List the people of your organisation, longest-serving first',
    access: member(),
    query: PageQuery,
    response: pageOf(Member),
    handle: (ctx, { query }) => listMembers(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/members/:id',
    summary: 'Read a member',
    access: member(),
    params: IdParams,
    response: Member,
    handle: (ctx, { params }) => readMember(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/members/:id',
    summary: "Change a member's role",
    access: admin,
    params: IdParams,
    body: MemberPatch,
    response: Member,
    errors: ['last-owner'],
    handle: async (ctx, { params, body: { role } }) => ({ ...(await setRole(ctx, params.id, role)), role }),
  }),
  route({
    method: 'DELETE',
    url: '/members/:id',
    summary: 'Remove a member, who keeps their account',
    access: admin,
    params: IdParams,
    errors: ['last-owner'],
    async handle(ctx, { params }) {
      await setRole(ctx, params.id, null);
    },
  }),
  creationRoute({
    url: '/invites',
    summary: 'Invite someone to your organisation, replacing an earlier invitation to them',
    access: admin,
    body: NewInvite,
    response: IssuedInvite,
    errors: ['already-member'],
    handle: (ctx, { body, request }) => createInvite(ctx, body, `${request.protocol}://${request.host}`),
  }),
  route({
    method: 'GET',
    url: '/invites',
    summary: 'List open invitations',
    access: admin,
    query: PageQuery,
    response: pageOf(Invite),
    handle: (ctx, { query }) => listInvites(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/invites/:id',
    summary: 'Read an open invitation',
    access: admin,
    params: IdParams,
    response: Invite,
    handle: (ctx, { params }) => readOpenInvite(ctx, params.id),
  }),
  route({
    method: 'DELETE',
    url: '/invites/:id',
    summary: 'Withdraw an invitation',
    access: admin,
    params: IdParams,
    handle: (ctx, { params }) => withdrawInvite(ctx, params.id),
  }),
  route({
    method: 'POST',
    url: '/auth/invite/accept',
    summary: 'Accept an invitation, setting a first password if you are new',
    access: anyone,
    body: InviteAcceptance,
    response: Tokens,
    errors: ['invalid-invite', 'sign-in-first', 'invite-for-another', 'already-member'],
    conflicts: { users_identifier: 'sign-in-first' },
    handle: async (ctx, { body, reply }) => handOver(reply, await acceptInvite(ctx, body)),
  }),
];
