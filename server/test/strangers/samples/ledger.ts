import { randomUUID } from 'node:crypto';
import { members, repeated, staff } from '../sampleParts';

const invoice = ({ activeLink }) => ({
  linkId: activeLink.id,
  kind: 'invoice',
  amount: '10.00',
  ref: `Victim ${randomUUID()}`,
});
const posted = (scene) => scene.supplier.ok('POST /ledger', invoice(scene));

export const samples = {
  'POST /ledger': async (scene) => [
    { body: invoice(scene), refusals: ['invalid'] },
    await repeated(scene.supplier, '/ledger', invoice(scene), ['invalid']),
  ],
  'POST /ledger/batch': (scene) => ({ body: { items: [invoice(scene)] }, may: ['otherSupplier'] }),
  'GET /ledger': async (scene) => {
    await posted(scene);
    return [
      { query: `linkId=${scene.activeLink.id}`, may: staff },
      { query: `supplierId=${scene.supplier.id}`, may: ['otherOutlet', 'otherSupplier', ...staff] },
      { query: `outletId=${scene.outlet.id}`, may: ['otherSupplier', 'supplierStaff'], refusals: ['invalid'] },
      { may: ['otherSupplier', 'supplierStaff'], refusals: ['invalid'] },
    ];
  },
  'GET /ledger/balances': async (scene) => {
    await posted(scene);
    return [{ may: members }, { query: `outletId=${scene.outlet.id}`, may: members }];
  },
  'GET /ledger/:id': async (scene) => ({ id: (await posted(scene)).id, may: staff }),
};
