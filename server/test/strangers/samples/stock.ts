import { newDisplay, newShelfPhoto } from '../../stock';
import { members, repeated, staff } from '../sampleParts';

const nothing = { items: [], nextCursor: null };
const suppliers = ['otherSupplier', 'supplierStaff'];
const outlets = ['unlinkedOutlet', 'otherOutlet', 'outletStaff'];
const RANGE = 'from=2000-01-01&to=2999-12-31';
let made;

async function makeRecords({ supplier, outlet, product, activeLink }) {
  const program = await newDisplay(supplier, [outlet], { title: 'Victim Display' });
  const input = { supplierId: supplier.id, lines: [{ productId: product.id, qtyOnHand: 5 }], note: 'Victim Shelf' };
  const photoUrls = [await newShelfPhoto(outlet)];
  const report = await outlet.ok('POST /stock-reports', { ...input, programId: program.id, photoUrls });
  const request = await supplier.ok('POST /count-requests', { outletIds: [outlet.id], note: 'Victim Request' });
  const lines = [{ sku: product.sku, qty: 3 }];
  const item = { externalId: 'Victim-D1', linkId: activeLink.id, deliveredAt: report.countedAt, lines };
  const { results } = await supplier.ok('POST /deliveries/batch', { items: [item] });
  return { program, input, report, request, item, deliveryId: results[0].id };
}

/** Adds the stock records to the scene, which are made once, for the first sample that needs them. */
const withStock = (sample) => async (scene) => sample({ ...scene, ...(await (made ??= makeRecords(scene))) });

export const samples = {
  'POST /stock-reports': withStock(async ({ outletStaff: by, input, report }) => [
    { body: { ...input, photoUrls: report.photoUrls }, refusals: ['invalid'], by },
    await repeated(by, '/stock-reports', input),
  ]),
  'GET /stock-reports': withStock(({ supplier, outlet }) =>
    ['', `supplierId=${supplier.id}`, `outletId=${outlet.id}`].map((query) => ({ query, may: members, sees: nothing })),
  ),
  'GET /stock-reports/:id': withStock(({ report: { id } }) => ({ id, may: staff })),
  'GET /review-queue': withStock(() => ({ may: suppliers, sees: { ...nothing, total: 0 } })),
  'PATCH /stock-reports/:id/review': withStock(({ report: { id }, supplierStaff: by }) => ({
    id,
    body: { displayStatus: 'compliant' },
    by,
  })),
  'GET /stock-status': withStock(({ outlet: by }) => ({ may: outlets, by })),
  'GET /count-sheet': withStock(({ supplier, outlet: by }) => ({
    query: `supplierId=${supplier.id}`,
    may: ['otherOutlet', 'outletStaff'],
    sees: { items: [] },
    by,
  })),
  'POST /count-requests': async ({ supplierStaff: by, outlet }) =>
    repeated(by, '/count-requests', { outletIds: [outlet.id] }),
  'GET /count-requests': withStock(() => ({ may: members, sees: nothing })),
  'GET /count-requests/:id': withStock(({ request: { id } }) => ({ id, may: staff })),
  'GET /stock-settings': () => ({ may: suppliers }),
  'PATCH /stock-settings': () => ({ body: { coverDays: 10 }, may: ['otherSupplier'] }),
  'POST /deliveries/batch': withStock(({ item }) => ({ body: { items: [item] }, may: suppliers })),
  'GET /deliveries': withStock(({ activeLink, outlet }) =>
    ['', `linkId=${activeLink.id}`, `outletId=${outlet.id}`].map((query) => ({ query, may: members, sees: nothing })),
  ),
  'GET /deliveries/:id': withStock(({ deliveryId: id }) => ({ id, may: staff })),
  'GET /stock-monitor': withStock(() => ({ may: suppliers })),
  'GET /stock-cover': withStock(({ supplier, outlet }) => ({
    query: `supplierId=${supplier.id}&outletId=${outlet.id}`,
    may: ['otherOutlet', 'otherSupplier', ...staff],
  })),
  'GET /stock-cover/working': withStock(({ supplier, outlet, product }) => ({
    query: `supplierId=${supplier.id}&outletId=${outlet.id}&productId=${product.id}`,
    may: ['otherOutlet', ...staff],
  })),
  'GET /analytics': withStock(({ product }) => ({ query: `${RANGE}&productId=${product.id}`, may: ['supplierStaff'] })),
  'GET /exports/analytics': withStock(({ product }) => ({
    query: `${RANGE}&productId=${product.id}`,
    may: ['supplierStaff'],
  })),
  'GET /analytics/outlets/:id': withStock(({ outlet: { id } }) => ({ id, may: suppliers })),
  'GET /programs/:id/compliance': withStock(({ program: { id } }) => ({ id, may: ['supplierStaff'] })),
  'GET /exports/compliance': withStock(({ program }) => ({ query: `programId=${program.id}`, may: ['supplierStaff'] })),
};
