import { formWith, newUpload, plainImage } from '../../images';
import { everyone, members, people, staff } from '../sampleParts';

export const samples = {
  'POST /uploads': async ({ supplier, supplierStaff, outletStaff, upload }) => {
    const body = formWith(await plainImage().png().toBuffer());
    return [
      { query: 'purpose=logo', body, may: people, noKeys: true },
      { query: 'purpose=product', body, may: ['otherSupplier'], by: supplierStaff, scope: 'products:write' },
      { query: 'purpose=shelf', body, may: ['unlinkedOutlet', 'otherOutlet'], by: outletStaff },
      { query: 'purpose=chat', body, may: members, scope: 'issues:write' },
      { query: `purpose=product&id=${upload.id}`, body, refusals: ['id-reused'], by: supplier },
    ];
  },
  'GET /uploads/:id': async ({ upload, supplier, outlet }) => {
    const [sent, unsent] = [await newUpload(outlet, 'shelf'), await newUpload(outlet, 'shelf')];
    await outlet.ok('POST /stock-reports', { supplierId: supplier.id, photoUrls: [sent.url] });
    return [
      { id: upload.id, may: everyone },
      { id: sent.id, may: staff, scope: 'stock:read' },
      { id: sent.id, query: 'size=thumb', may: staff },
      { id: unsent.id, may: ['outletStaff'], by: outlet },
    ];
  },
};
