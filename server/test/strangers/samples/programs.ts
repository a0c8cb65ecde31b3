import { newProgram, programInput } from '../../programs';
import { members, browsers, repeated, staff } from '../sampleParts';

export const samples = {
  'POST /programs': async ({ supplierStaff: by, product }) => [
    { body: programInput({ productIds: [product.id] }), refusals: ['invalid'], by },
    await repeated(by, '/programs', programInput()),
  ],
  'GET /programs': ({ supplier }) =>
    ['', `supplierId=${supplier.id}`, 'status=draft'].map((query) => ({ query, may: members })),
  'GET /programs/:id': ({ program, draft }) => [
    { id: program.id, may: browsers },
    { id: draft.id, may: ['supplierStaff'] },
  ],
  'PATCH /programs/:id': ({ program: { id }, supplierStaff: by }) => ({ id, body: { discountPct: 5 }, by }),
  'POST /programs/:id/registrations': async ({ supplier, outletStaff: by, draft }) => {
    const { id } = await newProgram(supplier);
    return [
      { id, ...(await repeated(by, `/programs/${id}/registrations`, {})) },
      { id: (await newProgram(supplier)).id, may: ['otherOutlet'], by },
      { id: draft.id, by: null },
    ];
  },
  'GET /programs/:id/registrations': ({ program: { id } }) => ({ id, may: browsers }),
  'GET /registrations': () => ({ may: members }),
  'GET /registrations/:id': ({ registration: { id } }) => ({ id, may: staff }),
  'PATCH /registrations/:id': ({ registration: { id }, supplierStaff: by }) => ({
    id,
    body: { status: 'approved' },
    by,
  }),
};
