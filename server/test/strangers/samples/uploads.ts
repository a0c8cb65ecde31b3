import { formWith, plainImage } from '../../images';
import { everyone, people } from '../sampleParts';

export const samples = {
  'POST /uploads': async ({ supplier, supplierStaff, upload }) => {
    const body = formWith(await plainImage().png().toBuffer());
    return [
      { query: 'purpose=logo', body, may: people },
      { query: 'purpose=product', body, may: ['otherSupplier'], by: supplierStaff },
      { query: `purpose=product&id=${upload.id}`, body, refusals: ['id-reused'], by: supplier },
    ];
  },
  'GET /uploads/:id': ({ upload: { id } }) => ({ id, may: everyone }),
};
