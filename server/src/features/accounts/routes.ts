import {
  AuthOptions,
  CodeRequest,
  Login,
  Me,
  PasswordChange,
  ProfilePatch,
  RefreshRequest,
  Registration,
  Tokens,
} from '@sro/domain/accounts/schemas';
import type { Person } from '../../platform/context';
import { anyone, signedIn } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { countTry } from '../../platform/throttle';
import { changePassword } from './changePassword';
import { readIdentifier } from './identifiers';
import { sendCode } from './oneTimeCodes';
import { clearCookie, handOver, presentedToken } from './refreshCookie';
import { refreshSession, signOut } from './sessions';
import { register, signIn } from './signIn';
import { renameUser } from './users';

const CODE_REQUESTS = 5;

function viewMe({ userId: id, name, identifier, organization, role }: Person): Me {
  return { user: { id, name, identifier }, organization, role };
}

export const accountRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/auth/options',
    summary: 'See whether this server can send one-time codes, and takes new suppliers',
    access: anyone,
    response: AuthOptions,
    handle: async ({ services: { config } }) => ({
      codeByEmail: Boolean(config.SMTP_URL),
      codeBySms: Boolean(config.SMS_URL),
      supplierSignUp: config.SUPPLIER_SIGN_UP === 'open',
    }),
  }),
  route({
    method: 'POST',
    url: '/auth/register',
    summary: 'Create an account and sign in',
    access: anyone,
    body: Registration,
    response: Tokens,
    status: 201,
    conflicts: { users_identifier: 'identifier-taken' },
    handle: async (ctx, { body, reply }) => handOver(reply, await register(ctx, body)),
  }),
  route({
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in with a password or a one-time code',
    access: anyone,
    body: Login,
    response: Tokens,
    errors: ['wrong-credentials', 'wrong-code'],
    handle: async (ctx, { body, request, reply }) => handOver(reply, await signIn(ctx, body, request.ip)),
  }),
  route({
    method: 'POST',
    url: '/auth/code',
    summary: 'Ask for a one-time code. The answer is the same whether or not the account exists',
    access: anyone,
    body: CodeRequest,
    status: 202,
    async handle(ctx, { body, request }) {
      const identifier = readIdentifier(body);
      await countTry(ctx, { subject: `code-request ${identifier}`, address: request.ip, tries: CODE_REQUESTS });
      await sendCode(ctx, identifier, body.language);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: anyone,
    body: RefreshRequest,
    response: Tokens,
    errors: ['not-signed-in'],
    handle: async (ctx, { body, request, reply }) =>
      handOver(reply, await refreshSession(ctx, presentedToken(request, body))),
  }),
  route({
    method: 'POST',
    url: '/auth/logout',
    summary: 'End a sign-in',
    access: anyone,
    body: RefreshRequest,
    async handle(ctx, { body, request, reply }) {
      await signOut(ctx, presentedToken(request, body));
      clearCookie(reply);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/password',
    summary: 'Set a new password, which ends your other sign-ins',
    access: signedIn,
    body: PasswordChange,
    handle: (ctx, { body, request }) => changePassword(ctx, body, request.ip),
  }),
  route({
    method: 'GET',
    url: '/me',
    summary: 'Read your account, organisation and role',
    access: signedIn,
    response: Me,
    handle: async ({ caller }) => viewMe(caller),
  }),
  route({
    method: 'PATCH',
    url: '/me',
    summary: 'Change your name',
    access: signedIn,
    body: ProfilePatch,
    response: Me,
    async handle(ctx, { body: { name } }) {
      await renameUser(ctx, name);
      return viewMe({ ...ctx.caller, name });
    },
  }),
];
