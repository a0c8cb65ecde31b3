import { IdParams, pageOf, PageQuery } from '@sro/domain/fields';
import {
  NewProgram,
  NewRegistration,
  Program,
  ProgramPatch,
  ProgramQuery,
  ProgramRegistration,
  RegistrationPatch,
  RegistrationQuery,
} from '@sro/domain/programs/schemas';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { programs, registrations } from '../../schema/programs';
import { listPrograms, readProgram } from './readPrograms';
import {
  decideRegistration,
  listAllRegistrations,
  listRegistrations,
  readRegistration,
  register,
} from './registrations';
import { createProgram, updateProgram } from './writePrograms';

const supplier = member({ area: 'programs', side: 'supplier' });

export const programRoutes: Route[] = [
  creationRoute({
    url: '/programs',
    summary: 'Create a program',
    access: supplier,
    body: NewProgram,
    response: Program,
    handle: (ctx, { body }) => createProgram(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/programs',
    summary: "List your own or your suppliers' programs, newest first",
    access: member({ area: 'programs' }),
    query: ProgramQuery,
    response: pageOf(Program),
    handle: (ctx, { query }) => listPrograms(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/programs/:id',
    summary: 'Get a program',
    access: member({ area: 'programs' }),
    params: IdParams,
    response: Program,
    handle: (ctx, { params }) => readProgram(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/programs/:id',
    summary: 'Change a program. Orders already placed keep their terms',
    access: supplier,
    params: IdParams,
    body: ProgramPatch,
    response: Program,
    versioned: programs,
    handle: (ctx, { params, body }) => updateProgram(ctx, params.id, body),
  }),
  creationRoute({
    url: '/programs/:id/registrations',
    summary: 'Register for a running program',
    access: member({ side: 'outlet' }),
    params: IdParams,
    body: NewRegistration,
    response: ProgramRegistration,
    errors: ['program-closed', 'link-inactive'],
    conflicts: { registrations_once: 'already-registered' },
    handle: (ctx, { params, body }) => register(ctx, params.id, body),
  }),
  route({
    method: 'GET',
    url: '/programs/:id/registrations',
    summary: "List a program's registrations with their progress. An outlet gets only its own",
    access: member({ area: 'programs' }),
    params: IdParams,
    query: PageQuery,
    response: pageOf(ProgramRegistration),
    handle: (ctx, { params, query }) => listRegistrations(ctx, params.id, query),
  }),
  route({
    method: 'GET',
    url: '/registrations',
    summary: 'List the registrations for all programs, newest first',
    access: member({ area: 'programs' }),
    query: RegistrationQuery,
    response: pageOf(ProgramRegistration),
    handle: (ctx, { query }) => listAllRegistrations(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/registrations/:id',
    summary: 'Get a registration',
    access: member({ area: 'programs' }),
    params: IdParams,
    response: ProgramRegistration,
    handle: (ctx, { params }) => readRegistration(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/registrations/:id',
    summary: 'Approve or reject a registration',
    access: supplier,
    params: IdParams,
    body: RegistrationPatch,
    response: ProgramRegistration,
    versioned: registrations,
    handle: (ctx, { params, body }) => decideRegistration(ctx, params.id, body),
  }),
];
