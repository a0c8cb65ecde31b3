import { newPerson } from '../../cast';
import { browsers, repeated, staff } from '../sampleParts';

export const samples = {
  'POST /organizations': async ({ server, outlet }) => [
    await repeated(await newPerson(server), '/organizations', { kind: 'outlet', name: 'Kiosk' }),
    { body: { id: outlet.id, kind: 'outlet', name: 'Kiosk' }, refusals: ['id-reused', 'already-member'], by: null },
  ],
  'GET /organizations/:id': ({ supplier, outlet }) => [
    { id: supplier.id, may: browsers },
    { id: outlet.id, may: ['otherSupplier', ...staff] },
  ],
  'PATCH /organizations/:id': ({ supplier, outlet }) =>
    [supplier, outlet].map((by) => ({ id: by.id, body: { lat: 1 }, by })),
};
