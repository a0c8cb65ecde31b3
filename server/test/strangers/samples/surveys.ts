import { browsers, members, repeated, staff } from '../sampleParts';

const surveyInput = (status = 'published') => ({
  title: `Victim ${status} survey`,
  status,
  questions: [{ id: 'note', kind: 'text', label: 'Note', required: false }],
});
const newSurvey = async ({ supplier }, status) => (await supplier.ok('POST /surveys', surveyInput(status))).id;
const responseInput = async (scene, status) => ({ surveyId: await newSurvey(scene, status), answers: {} });
const newResponse = async (scene) => scene.outlet.ok('POST /survey-responses', await responseInput(scene));

export const samples = {
  'POST /surveys': ({ supplierStaff }) => repeated(supplierStaff, '/surveys', surveyInput()),
  'GET /surveys': async (scene) => {
    await Promise.all([newSurvey(scene, 'draft'), newResponse(scene)]);
    return ['', 'status=draft'].map((query) => ({ query, may: members }));
  },
  'GET /surveys/:id': async (scene) => [
    { id: (await newResponse(scene)).surveyId, may: browsers },
    { id: await newSurvey(scene, 'draft'), may: ['supplierStaff'] },
  ],
  'PATCH /surveys/:id': async (scene) => ({
    id: await newSurvey(scene),
    body: { status: 'closed' },
    by: scene.supplierStaff,
  }),
  'POST /survey-responses': async (scene) => [
    await repeated(scene.outletStaff, '/survey-responses', await responseInput(scene)),
    { body: await responseInput(scene), may: ['otherOutlet'], by: scene.outletStaff },
    { body: await responseInput(scene, 'draft'), by: null },
  ],
  'GET /survey-responses': async (scene) => ({
    query: `surveyId=${(await newResponse(scene)).surveyId}`,
    may: members,
  }),
  'GET /survey-responses/:id': async (scene) => ({ id: (await newResponse(scene)).id, may: staff }),
};
