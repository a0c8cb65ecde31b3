import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { link, newOutlet, newSupplier } from '../../../test/cast';
import { newUpload } from '../../../test/images';
import { fieldRefusal, refusal } from '../../../test/refusal';
import { useServer } from '../../../test/useServer';
import { sweepUploads } from '../uploads/sweepUploads';

const server = useServer();
afterEach(() => server.setTime(undefined));

const questions = [
  { id: 'size', kind: 'single', label: 'Best size', options: ['Small', 'Large'], required: true },
  { id: 'days', kind: 'multiple', label: 'Delivery days', options: ['Mon', 'Tue', 'Wed'], required: false },
  { id: 'fridges', kind: 'number', label: 'Fridges', required: true },
  { id: 'note', kind: 'text', label: 'Anything else', required: false },
  { id: 'front', kind: 'photo', label: 'Shop front', required: false },
];
const enough = { size: 'Small', fridges: 0 };

async function surveyed(fields = {}) {
  const [supplier, outlet] = await Promise.all([newSupplier(server), newOutlet(server)]);
  const { id: linkId } = await link(supplier, outlet);
  const { id } = await supplier.ok('POST /surveys', { title: 'Shops', status: 'published', questions, ...fields });
  const answer = (answers, more = {}) => outlet.call('POST /survey-responses', { surveyId: id, answers, ...more });
  const change = (patch) => supplier.call(`PATCH /surveys/${id}`, patch);
  const openCount = async () => (await outlet.ok('GET /surveys?open=true')).items.length;
  return { supplier, outlet, linkId, id, answer, change, openCount };
}

test('questions that cannot be answered are refused', async () => {
  const supplier = await newSupplier(server);
  const [single, , number, , photo] = questions;
  for (const [list, pointer, rule] of [
    [[], '/questions', 'too-few'],
    [[number, number], '/questions', 'repeated'],
    [[{ ...single, options: ['Only'] }], '/questions/0/options', 'too-few'],
    [[{ ...single, options: ['A', ' A'] }], '/questions/0/options', 'repeated'],
    [[{ ...number, options: ['A'] }], '/questions/0/options', 'not-allowed'],
    [[{ ...number, id: 'constructor' }], '/questions/0/id', 'invalid'],
    [Array.from({ length: 11 }, (_, id) => ({ ...photo, id: `${id}` })), '/questions', 'too-many-photo-questions'],
  ]) {
    const answer = await supplier.call('POST /surveys', { title: 'A', status: 'draft', questions: list });
    expect(answer).toMatchObject(fieldRefusal(pointer, rule));
  }
});

test('a draft is unseen and editable, a published survey keeps its questions, and a closed one is read-only', async () => {
  const { outlet, id, answer, change, openCount } = await surveyed({ status: 'draft', questions: questions.slice(1) });
  expect((await outlet.ok('GET /surveys')).items).toEqual([]);
  expect(await answer(enough)).toMatchObject(refusal(404, 'not-found'));
  expect((await change({ questions, status: 'published' })).status).toBe(200);
  expect(await openCount()).toBe(1);
  expect(await change({ questions: questions.slice(1) })).toMatchObject(refusal(409, 'survey-published'));
  expect(await change({ status: 'draft' })).toMatchObject(refusal(409, 'survey-published'));
  expect((await change({ questions, status: 'closed' })).status).toBe(200);
  expect(await change({ status: 'published' })).toMatchObject(refusal(409, 'survey-closed'));
  expect(await answer(enough)).toMatchObject(refusal(409, 'survey-closed'));
  expect(await outlet.ok(`GET /surveys/${id}`)).toMatchObject({ status: 'closed', responseCount: null });
  expect(await openCount()).toBe(0);
});

test('each answer must fit its question, and a blank is no answer', async () => {
  const { answer } = await surveyed();
  for (const [answers, pointer, rule] of [
    [{ size: ' ' }, '/answers/size', 'required'],
    [{ fridges: null }, '/answers/fridges', 'required'],
    [{ size: 'Medium' }, '/answers/size', 'one-of'],
    [{ days: ['Mon', 'Sun'] }, '/answers/days', 'one-of'],
    [{ fridges: '2' }, '/answers/fridges', 'number'],
    [{ note: 'a\0' }, '/answers/note', 'bad-character'],
    [{ front: (await newUpload(await newOutlet(server), 'survey')).url }, '/answers/front', 'upload'],
    [{ other: 'x' }, '/answers', 'unknown-field'],
  ]) {
    expect(await answer({ ...enough, ...answers })).toMatchObject(fieldRefusal(pointer, rule));
  }
  expect((await answer({ ...enough, days: [], note: '', front: null })).body.answers).toEqual(enough);
});

test('the first response stands, its retry outlasts the closing, and its photo is kept for the supplier', async () => {
  const { supplier, outlet, id, answer, change, openCount } = await surveyed();
  const { url } = await newUpload(outlet, 'survey');
  const answers = { ...enough, days: ['Wed', 'Mon'], front: url };
  const ids = [randomUUID(), randomUUID()];
  const rivals = await Promise.all(ids.map((responseId) => answer(answers, { id: responseId })));
  expect(rivals.map(({ body }) => body.code).sort()).toEqual(['already-answered', undefined]);
  expect(await openCount()).toBe(0);
  await change({ status: 'closed' });
  const first = rivals.find(({ status }) => status === 201).body;
  expect(await answer(answers, { id: first.id })).toMatchObject({ status: 200, body: first });
  expect((await outlet.ok(`GET /surveys/${id}`)).response.answers).toEqual({ ...answers, days: ['Mon', 'Wed'] });
  expect((await supplier.ok(`GET /surveys/${id}`)).responseCount).toBe(1);
  expect((await supplier.ok(`GET /survey-responses?surveyId=${id}`)).items).toEqual([first]);

  server.setTime(Date.now() + 40 * 86_400_000);
  await sweepUploads(server.services);
  server.setTime(undefined);
  expect((await supplier.call(`GET ${url}`)).status).toBe(200);
});

test('answers stop at the closing time, and when the link ends', async () => {
  server.setTime('2026-05-01T09:59:59Z');
  const { outlet, linkId, answer, change, openCount } = await surveyed({ closesAt: '2026-05-01T12:00:00+02:00' });
  expect(await openCount()).toBe(1);
  server.setTime('2026-05-01T10:00:00Z');
  expect(await openCount()).toBe(0);
  expect(await answer(enough)).toMatchObject(refusal(409, 'survey-closed'));
  await change({ closesAt: null });
  await outlet.ok(`PATCH /links/${linkId}`, { status: 'ended' });
  expect(await answer(enough)).toMatchObject(refusal(409, 'link-inactive'));
});
