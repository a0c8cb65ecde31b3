import { AccountDeletion } from '@sro/domain/accounts/schemas';
import { signedIn } from '../../platform/http/access';
import { route, type Route } from '../../platform/http/route';
import { clearCookie } from '../accounts/refreshCookie';
import { deleteAccount } from './deleteAccount';

export const accountDeletionRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/auth/delete-account',
    summary: 'Delete your account. A sole owner closes the organisation with it',
    access: signedIn,
    body: AccountDeletion,
    errors: ['last-owner'],
    async handle(ctx, { body, request, reply }) {
      await deleteAccount(ctx, body, request.ip);
      clearCookie(reply);
    },
  }),
];
