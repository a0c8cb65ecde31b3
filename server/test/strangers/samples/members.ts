import { newColleague, newEmail } from '../../cast';
import { members, otherOwners, repeated } from '../sampleParts';

const newInvite = ({ supplier }) => supplier.ok('POST /invites', { identifier: newEmail(), role: 'admin' });
const newMember = async ({ server, supplier }) => (await (await newColleague(server, supplier)).ok('GET /me')).user;

export const samples = {
  'GET /members': () => ({ may: members }),
  'GET /members/:id': async (scene) => ({ id: (await newMember(scene)).id, may: ['supplierStaff'] }),
  'PATCH /members/:id': async (scene) => ({ id: (await newMember(scene)).id, body: { role: 'admin' } }),
  'DELETE /members/:id': async (scene) => ({ id: (await newMember(scene)).id }),
  'POST /invites': async ({ supplier }) => [
    { body: { identifier: newEmail(), role: 'staff' }, may: otherOwners },
    await repeated(supplier, '/invites', { identifier: newEmail(), role: 'admin' }),
  ],
  'GET /invites': (scene) => newInvite(scene).then(() => ({ may: otherOwners })),
  'GET /invites/:id': async (scene) => ({ id: (await newInvite(scene)).id }),
  'DELETE /invites/:id': async (scene) => ({ id: (await newInvite(scene)).id }),
};
