import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import {
  Issue,
  IssueCounts,
  IssuePatch,
  IssueQuery,
  Message,
  NewIssue,
  NewMessage,
  ReadMarker,
} from '@sro/domain/issues/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { issues } from '../../schema/issues';
import { listMessages, markRead, readMessage, sendMessage } from './messages';
import { countIssues, listIssues, readIssue } from './readIssues';
import { closeIssue, openIssue } from './writeIssues';

const eitherSide = member({ area: 'issues' });

export const issueRoutes: Route[] = [
  creationRoute({
    url: '/issues',
    summary: 'Open an issue with a linked supplier or outlet',
    access: eitherSide,
    body: NewIssue,
    response: Issue,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { body }) => openIssue(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/issues',
    summary: 'List your issues, newest first',
    access: eitherSide,
    query: IssueQuery,
    response: pageOf(Issue),
    handle: (ctx, { query }) => listIssues(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/issues/counts',
    summary: 'Count your open issues',
    access: eitherSide,
    response: IssueCounts,
    handle: countIssues,
  }),
  route({
    method: 'GET',
    url: '/issues/:id',
    summary: 'Get an issue',
    access: eitherSide,
    params: IdParams,
    response: Issue,
    handle: (ctx, { params }) => readIssue(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/issues/:id',
    summary: 'Close an issue. Its thread stays readable',
    access: member({ area: 'issues', side: 'supplier' }),
    versioned: issues,
    params: IdParams,
    body: IssuePatch,
    response: Issue,
    handle: (ctx, { params }) => closeIssue(ctx, params.id),
  }),
  creationRoute({
    url: '/issues/:id/messages',
    summary: "Send a message, as the socket's message:send does",
    access: eitherSide,
    params: IdParams,
    body: NewMessage,
    response: Message,
    errors: ['issue-closed', 'link-inactive'],
    handle: (ctx, { params, body }) => sendMessage(ctx, params.id, body),
  }),
  route({
    method: 'GET',
    url: '/issues/:id/messages',
    summary: "List an issue's messages, newest first",
    access: eitherSide,
    params: IdParams,
    query: PageQuery,
    response: pageOf(Message),
    handle: (ctx, { params, query }) => listMessages(ctx, params.id, query),
  }),
  route({
    method: 'GET',
    url: '/messages/:id',
    summary: 'Get a message',
    access: eitherSide,
    params: IdParams,
    response: Message,
    handle: (ctx, { params }) => readMessage(ctx, params.id),
  }),
  route({
    method: 'POST',
    url: '/issues/:id/read',
    summary: 'Move your read marker forward to a message',
    access: member(),
    params: IdParams,
    body: ReadMarker,
    handle: (ctx, { params, body }) => markRead(ctx, params.id, body.timetoken),
  }),
];
