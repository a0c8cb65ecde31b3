import { randomUUID } from 'node:crypto';
import { markAt } from '../../../src/features/changes/markAt';
import { browsers, repeated } from '../sampleParts';

const newCategory = ({ supplier }) => supplier.ok('POST /categories', { name: `Victim ${randomUUID()}` });
const productInput = () => ({ sku: randomUUID(), name: 'Tea', unit: 'box', price: '1.00' });

export const samples = {
  'POST /categories': async ({ supplierStaff: by }) => [
    { body: { name: 'Drinks' }, may: ['otherSupplier'], by },
    await repeated(by, '/categories', { name: 'Victim Snacks' }),
  ],
  'GET /categories': ({ supplier }) => ({ query: `supplierId=${supplier.id}`, may: browsers }),
  'GET /categories/:id': ({ category: { id } }) => ({ id, may: browsers }),
  'PATCH /categories/:id': ({ category: { id }, supplierStaff: by }) => ({ id, body: { sort: 3 }, by }),
  'DELETE /categories/:id': async (scene) => ({ id: (await newCategory(scene)).id, by: scene.supplierStaff }),

  'POST /products': async ({ supplierStaff: by, category, upload }) => [
    { body: productInput(), may: ['otherSupplier'], by },
    { body: { ...productInput(), categoryId: category.id }, refusals: ['invalid'], by },
    { body: { ...productInput(), imageUrls: [upload.url] }, refusals: ['invalid'], by },
    await repeated(by, '/products', productInput()),
  ],
  'POST /products/batch': ({ supplierStaff: by, category, upload, product: { id, sku } }) => {
    const extras = [{ sku }, { id }, { categoryId: category.id }, { imageUrls: [upload.url] }];
    return { body: { items: extras.map((extra) => ({ ...productInput(), ...extra })) }, may: ['otherSupplier'], by };
  },
  'GET /products': ({ category }) =>
    ['', `categoryId=${category.id}`].map((query) => ({ query, may: ['otherSupplier', 'supplierStaff'] })),
  'GET /products/:id': ({ product: { id } }) => ({ id, may: browsers }),
  'PATCH /products/:id': ({ product: { id }, supplierStaff: by }) => ({ id, body: { price: '9.00' }, by }),
  'GET /catalogue': ({ supplier }) => ({ query: `supplierId=${supplier.id}`, may: browsers }),
  'GET /catalogue/changes': async ({ supplier, server }) => {
    const first = `&cursor=0.${await markAt(server.services.db, supplier.id, 0)}`;
    return ['', first].map((cursor) => ({ query: `supplierId=${supplier.id}${cursor}`, may: browsers }));
  },
  'GET /usual-items': ({ supplier, outletStaff: by }) => ({
    query: `supplierId=${supplier.id}`,
    may: ['otherOutlet'],
    sees: { items: [] },
    by,
  }),
};
