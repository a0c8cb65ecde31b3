import { link, newOutlet } from '../../cast';
import { members, repeated, staff } from '../sampleParts';

const newLink = async ({ server, supplier }) => link(supplier, await newOutlet(server));

export const samples = {
  'POST /links': async ({ supplier }) => [
    { body: { name: 'Kiosk' }, may: ['otherSupplier'] },
    await repeated(supplier, '/links', { name: 'Victim Kiosk' }),
  ],
  'POST /links/redeem': async ({ server, supplier }) => {
    const by = await newOutlet(server);
    const { id } = await link(supplier, by);
    await by.ok(`PATCH /links/${id}`, { status: 'ended' });
    const { inviteCode } = await supplier.ok(`POST /links/${id}/code`);
    return { body: { inviteCode }, refusals: ['invalid-invite-code'], by };
  },
  'POST /links/batch': () => ({ body: { items: [{ externalId: 'B-1', name: 'Kiosk' }] }, may: ['otherSupplier'] }),
  'GET /links': () => [{ may: members }, { query: 'q=victim', may: members }],
  'GET /links/:id': ({ activeLink: { id } }) => ({ id, may: staff }),
  'PATCH /links/:id': async (scene) => [
    { id: scene.activeLink.id, body: { name: 'Victim Renamed' } },
    { id: (await newLink(scene)).id, body: { status: 'ended' } },
  ],
  'POST /links/:id/code': async ({ supplier }) => ({
    id: (await supplier.ok('POST /links', { name: 'Victim Lead' })).id,
  }),
  'POST /links/:id/release': async (scene) => ({ id: (await newLink(scene)).id }),
};
