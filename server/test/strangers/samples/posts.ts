import { browsers, members, repeated } from '../sampleParts';

const newPost = ({ supplier }) => supplier.ok('POST /posts', { title: 'Victim Post' });

export const samples = {
  'POST /posts': ({ supplierStaff }) => repeated(supplierStaff, '/posts', { title: 'Victim Post' }),
  'GET /posts': async (scene) => {
    await newPost(scene);
    return ['', `supplierId=${scene.supplier.id}`].map((query) => ({ query, may: members }));
  },
  'GET /posts/:id': async (scene) => ({ id: (await newPost(scene)).id, may: browsers }),
  'PATCH /posts/:id': async (scene) => ({
    id: (await newPost(scene)).id,
    body: { body: 'Text' },
    by: scene.supplierStaff,
  }),
  'DELETE /posts/:id': async (scene) => ({ id: (await newPost(scene)).id, by: scene.supplierStaff }),
};
