import { randomUUID } from 'node:crypto';
import { importForm } from '../../spreadsheets';

const exported = () => ({ may: ['otherSupplier', 'supplierStaff'] });

export const samples = {
  'POST /imports/products': ({ supplierStaff: by }) => ({
    body: importForm('SKU,Name,Price\nI-1,Tea,1.50'),
    may: ['otherSupplier'],
    by,
  }),
  'POST /imports/outlets': ({ activeLink }) => ({
    body: importForm(`Name,Link id\nRenamed,${activeLink.id}`),
    may: ['otherSupplier'],
  }),
  'POST /imports/ledger': ({ activeLink }) => ({
    body: importForm(`Link id,Kind,Reference,Amount\n${activeLink.id},invoice,I-1,5`),
    may: ['otherSupplier'],
  }),
  'GET /imports/:id': async ({ supplier, supplierStaff: by }) => {
    const id = randomUUID();
    await supplier.ok('POST /imports/products', importForm('SKU', { progressId: id }));
    return { id, by };
  },
  'GET /exports/products': exported,
  'GET /exports/outlets': exported,
  'GET /exports/ledger': exported,
};
