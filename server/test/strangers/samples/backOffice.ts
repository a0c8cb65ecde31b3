import { repeated } from '../sampleParts';

const keyInput = { name: 'Victim Key', scopes: ['*'] };
const newKeyId = async ({ supplier }) => (await supplier.ok('POST /api-keys', keyInput)).id;

export const samples = {
  'POST /api-keys': async ({ supplier }) => [
    { body: { name: 'Accounts', scopes: ['*'] }, may: ['otherSupplier'] },
    await repeated(supplier, '/api-keys', keyInput),
  ],
  'GET /api-keys': (scene) => newKeyId(scene).then(() => ({ may: ['otherSupplier'] })),
  'GET /api-keys/:id': async (scene) => ({ id: await newKeyId(scene) }),
  'DELETE /api-keys/:id': async (scene) => ({ id: await newKeyId(scene) }),

  'GET /changes': () => ({ query: 'limit=500', may: ['otherSupplier', 'supplierStaff'] }),
  'GET /audit-trail': ({ supplier, outlet }) =>
    ['limit=500', `byId=${outlet.id}`, `recordId=${supplier.id}`].map((query) => ({ query, may: ['otherSupplier'] })),
};
