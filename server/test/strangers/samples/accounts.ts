import { newPerson, PASSWORD } from '../../cast';
import { everyone, people } from '../sampleParts';

export const samples = {
  'GET /health': () => ({ may: everyone }),

  'GET /auth/options': () => ({ may: everyone }),
  'POST /auth/register': ({ supplier: { identifier } }) => ({
    body: { identifier, name: 'Taker', password: 'another password' },
    refusals: ['identifier-taken'],
    by: null,
  }),
  'POST /auth/login': ({ supplier: { identifier } }) => [
    { body: { identifier, password: 'a wrong guess' }, refusals: ['wrong-credentials'], by: null },
    { body: { identifier, code: '123456' }, refusals: ['wrong-code'], by: null },
  ],
  'POST /auth/code': ({ supplier: { identifier } }) => ({ body: { identifier }, may: everyone }),
  'POST /auth/refresh': ({ victimIds }) => ({
    body: { refreshToken: victimIds.at(-1) },
    refusals: ['not-signed-in'],
    by: null,
  }),
  'POST /auth/logout': ({ victimIds }) => ({ body: { refreshToken: victimIds.at(-1) }, may: everyone, signsOut: true }),
  'POST /auth/password': () => ({ body: { password: PASSWORD, currentPassword: PASSWORD }, may: people }),
  'POST /auth/invite/accept': async ({ server, supplier }) => {
    const by = await newPerson(server);
    const { token } = await supplier.ok('POST /invites', { identifier: by.identifier, role: 'admin' });
    const body = { token, name: 'Taker', password: PASSWORD };
    return { body, refusals: ['sign-in-first', 'invite-for-another'], by };
  },
  'GET /me': () => ({ may: people }),
  'PATCH /me': () => ({ body: { name: 'Renamed' }, may: people }),
};
