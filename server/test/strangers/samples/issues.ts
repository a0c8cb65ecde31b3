import { members, repeated, staff } from '../sampleParts';

async function newThread({ supplier, outlet, order }) {
  const issue = await outlet.ok('POST /issues', {
    supplierId: supplier.id,
    orderId: order.id,
    subject: 'Victim Issue',
  });
  const message = await outlet.ok(`POST /issues/${issue.id}/messages`, { text: 'Victim Message' });
  return { id: issue.id, messageId: message.id };
}

const onThread = (sample) => async (scene) => ({ id: (await newThread(scene)).id, may: staff, ...sample });

export const samples = {
  'POST /issues': async ({ supplier, outlet, order, outletStaff: by }) => {
    const body = { supplierId: supplier.id, outletId: outlet.id, orderId: order.id, subject: 'Victim Issue' };
    return [{ body, may: staff, refusals: ['invalid'] }, await repeated(by, '/issues', body)];
  },
  'GET /issues': async (scene) => {
    await newThread(scene);
    const filters = ['', `supplierId=${scene.supplier.id}`, `outletId=${scene.outlet.id}`, `orderId=${scene.order.id}`];
    return filters.map((query) => ({ query, may: members }));
  },
  'GET /issues/counts': () => ({ may: members, sees: { open: 0 } }),
  'GET /issues/:id': onThread(),
  'PATCH /issues/:id': onThread({ body: { status: 'closed' }, may: ['supplierStaff'] }),
  'POST /issues/:id/messages': async (scene) => {
    const { id } = await newThread(scene);
    const retry = await repeated(scene.outletStaff, `/issues/${id}/messages`, { text: 'Victim Retry' });
    return [
      { id, body: { text: 'Hello' }, may: staff },
      { id, ...retry },
    ];
  },
  'GET /issues/:id/messages': onThread(),
  'GET /messages/:id': async (scene) => ({ id: (await newThread(scene)).messageId, may: staff }),
  'POST /issues/:id/read': onThread({ body: { timetoken: 1 } }),
  'GET /badges': () => ({ may: members }),
  'POST /badges/seen': () => ({ body: { topic: 'orders', upTo: 1 }, may: members }),
  'POST /auth/delete-account': () => ({
    body: { currentPassword: 'a wrong guess', closeOrganization: true },
    refusals: ['invalid'],
    by: null,
  }),
};
