import { members, staff, repeated } from '../sampleParts';

async function orderAfter({ supplier, outlet, orderInput }, ...statuses) {
  const { id } = await outlet.ok('POST /orders', orderInput);
  for (const status of statuses) await supplier.ok(`PATCH /orders/${id}/status`, { status });
  return id;
}

export const samples = {
  'POST /orders': async ({ outlet, outletStaff, supplierStaff, orderInput }) => [
    await repeated(outletStaff, '/orders', orderInput, ['invalid']),
    { body: { outletId: outlet.id, lines: orderInput.lines }, refusals: ['invalid'], by: supplierStaff },
  ],
  'POST /orders/status/batch': async (scene) => ({
    body: { items: [{ id: await orderAfter(scene), status: 'confirmed' }] },
    may: ['otherSupplier'],
    by: scene.supplierStaff,
  }),
  'POST /orders/:id/call-off': async (scene) => ({
    id: await orderAfter(scene, 'confirmed'),
    body: { reason: 'Lost' },
  }),
  'PATCH /orders/:id': async (scene) => ({
    id: await orderAfter(scene, 'confirmed', 'shipping', 'delivered'),
    body: { deliveredAt: new Date().toISOString() },
  }),
  'GET /orders': ({ supplier, outlet, order }) =>
    ['', `supplierId=${supplier.id}`, `outletId=${outlet.id}`, `q=${order.number}`].map((query) => ({
      query,
      may: members,
    })),
  'GET /exports/orders': ({ supplier, outlet }) =>
    ['', `supplierId=${supplier.id}`, `outletId=${outlet.id}`].map((query) => ({ query, may: members })),
  'GET /orders/counts': () => ({ may: members, sees: { today: 0, submitted: 0, confirmed: 0, shipping: 0 } }),
  'GET /orders/:id': ({ order: { id } }) => ({ id, may: staff }),
  'PATCH /orders/:id/status': async ({ outlet, orderInput, supplierStaff, outletStaff }) => [
    { id: (await outlet.ok('POST /orders', orderInput)).id, body: { status: 'confirmed' }, by: supplierStaff },
    { id: (await outlet.ok('POST /orders', orderInput)).id, body: { status: 'cancelled' }, by: outletStaff },
  ],
};
