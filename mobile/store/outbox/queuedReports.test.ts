import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NewStockReport } from '@sro/domain/stock/schemas';
import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { File } from 'expo-file-system';
import { holdPhoto } from '@/services/photos/heldPhotos';
import { listCopies } from '@/services/photos/photoCopies';
import { loadAnswer, saveAnswer } from '@/services/savedAnswers';
import { noteServerTime } from '@/services/serverClock';
import { pickedFile, restart, signInAs, wipePhone } from '@/test/fakePhone';
import { fakeServer, ok, refusal, tokensOf, type Reply } from '@/test/fakeServer';
import { newId } from '@/utils/newId';
import { deleteAccount } from '../deleteAccount';
import { dropClosedDisplays } from '../dropClosedDisplays';
import { draftActions, selectDraft } from '../reportDrafts';
import { signOut } from '../session';
import { store } from '../store';
import { discard, queue } from './changeOutbox';
import { orderWork } from './orderWork';
import type { OutboxItem, ReportWork } from './outboxSlice';
import { queueReport } from './queueReport';
import { returnToDraft } from './returnToDraft';
import { sendEverything, sendOutbox } from './sendOutbox';
import { sweepHeldPhotos } from './sweepHeldPhotos';

// An upload's body becomes the content of the file that the phone would stream.
jest.mock('@/services/photos/photoPart', () => ({
  photoPart: (uri: string) => new (require('expo-file-system').File)(uri).text(),
}));

const [supplierId, tea, rice] = [newId(), newId(), newId()];
const subject = { supplierId, form: 'count', supplierName: 'Harbour' } as const;
const outbox = () => store.getState().outbox as OutboxItem<ReportWork>[];
const states = () => outbox().map(({ state }) => state);
const send = () => store.dispatch(sendEverything());
const type = (productId: string, text: string) =>
  store.dispatch(draftActions.countTyped({ subject, productId, text, at: Date.now() }));

async function addPhotos(...contents: string[]) {
  const photoUrls = await Promise.all(contents.map((content) => holdPhoto(pickedFile(content).uri)));
  store.dispatch(draftActions.photosChanged({ subject, photoUrls, at: Date.now() }));
  return photoUrls;
}

async function report(...photos: string[]) {
  type(tea, '5');
  const photoUrls = await addPhotos(...photos);
  expect(await store.dispatch(queueReport(subject))).toBeUndefined();
  return photoUrls;
}

type Fault = (what: string) => Reply | undefined | Promise<undefined>;

/** `fault` is asked about each photo by its content, and about each record by its address. */
function serve(fault: Fault = () => undefined) {
  const got = { uploads: [] as { id: string; content: string }[], reports: [] as NewStockReport[] };
  fakeServer(async ({ url, params, body }) => {
    if (url === '/health') return ok({ status: 'ok' });
    if (url === '/auth/refresh') return ok(tokensOf('ana', 2));
    if (url === '/uploads') {
      const upload = { id: (params as { id: string }).id, content: String((body as FormData).getAll('file')[0]) };
      got.uploads.push(upload);
      return (await fault(upload.content)) ?? ok({ url: `/uploads/${upload.id}` });
    }
    if (url === '/stock-reports') got.reports.push(body as NewStockReport);
    return (await fault(url)) ?? ok(body);
  });
  return got;
}

beforeEach(async () => {
  await wipePhone();
  await signInAs('ana');
});

afterEach(() => void jest.useRealTimers());

it('keeps a report queued through a 500, a 401 and a Wi-Fi portal, and sends the same body each time', async () => {
  await report();
  const bodies = [];
  for (const reply of [refusal('server-error'), refusal('not-signed-in'), ok('<html>Log in</html>')]) {
    const got = serve(() => reply);
    await send();
    await signInAs('ana');
    expect(states()).toEqual(['sent']);
    bodies.push(...got.reports);
  }
  const { reports } = serve();
  await send();
  expect(states()).toEqual([]);
  expect(bodies).toEqual(Array(4).fill(reports[0]));
});

it('keeps 12,000 saved products and a report of 5,000 lines in storage that fails above 2 MB a value', async () => {
  const data = Array.from({ length: 12_000 }, (_, sku) => ({ sku, description: 'Đường 🍬 '.repeat(30) }));
  await expect(AsyncStorage.setItem('whole', JSON.stringify(data))).rejects.toThrow('Row too big');
  await saveAnswer('catalogue', { data, fulfilledTimeStamp: 1 });
  await saveAnswer('catalogue', { data, fulfilledTimeStamp: 2 });
  const counts = Object.fromEntries(Array.from({ length: 5000 }, (_, n) => [tea.slice(0, 32) + (1000 + n), `${n}`]));
  store.dispatch(draftActions.reportReturned({ subject, returned: { counts, photoUrls: [], note: '' } }));
  await store.dispatch(queueReport(subject));
  await restart();

  expect(await loadAnswer('catalogue')).toEqual({ data, fulfilledTimeStamp: 2 });
  const { reports } = serve();
  await send();
  expect(reports.map(({ lines }) => lines.length)).toEqual([5000]);
});

it('sends one report with exactly three photos after the second upload is cut', async () => {
  const photoUrls = await report('left', 'middle', 'right');
  const cut = serve((what) => (what === 'middle' ? 'no-signal' : undefined));
  await send();
  expect([states(), cut.reports]).toEqual([['waiting'], []]);

  await restart();
  const retried = serve();
  await send();
  expect(retried.uploads.map(({ content }) => content)).toEqual(['middle', 'right']);
  expect(retried.uploads[0]).toEqual(cut.uploads[1]);
  expect([cut.uploads[0], ...retried.uploads].map((upload) => `/uploads/${upload?.id}`)).toEqual(photoUrls);
  expect(retried.reports).toMatchObject([{ photoUrls }]);
  expect([states(), await listCopies('ana')]).toEqual([[], []]);
});

it('uploads a photo whose file the picker has since deleted', async () => {
  await report('shelf');
  pickedFile('shelf').delete();
  await restart();
  const { uploads, reports } = serve();
  await send();
  expect(uploads).toMatchObject([{ content: 'shelf' }]);
  expect(reports).toHaveLength(1);
});

it('sends an order while a photo is stuck, and drops a report that is withdrawn meanwhile', async () => {
  await report('slow');
  let finish = (_: undefined) => {};
  let start = () => {};
  const started = new Promise<void>((resolve) => (start = resolve));
  const got = serve((what) => {
    if (what !== 'slow') return undefined;
    start();
    return new Promise((resolve) => (finish = resolve));
  });
  const photos = send();
  await started;
  const cart = { lines: [], note: '', requestedDate: null };
  await store.dispatch(
    queue(orderWork('A', { supplierId, supplierName: 'Harbour', currency: 'GBP', total: '1', cart })),
  );
  await store.dispatch(sendOutbox());
  expect(outbox()).toMatchObject([{ kind: 'stockReport', state: 'waiting' }]);

  expect(await store.dispatch(discard(outbox()[0]!))).toBe(true);
  finish(undefined);
  await photos;
  expect([states(), got.reports, await listCopies('ana')]).toEqual([[], [], []]);
});

it('keeps a refused report with its photo, and hands it back to edit with the time of its count', async () => {
  const photoUrls = await report('shelf');
  serve((what) => (what === '/stock-reports' ? refusal('program-closed') : undefined));
  await send();
  const [refused] = outbox();
  expect(refused).toMatchObject({ state: 'refused', problem: { code: 'program-closed' } });

  await store.dispatch(returnToDraft(refused!));
  store.dispatch(draftActions.countTyped({ subject, productId: tea, text: '6', at: Date.now() + 60_000 }));
  await store.dispatch(queueReport(subject));
  const { reports, uploads } = serve();
  await send();
  expect(uploads).toMatchObject([{ content: 'shelf' }]);
  expect(reports).toMatchObject([{ photoUrls, lines: [{ qtyOnHand: 6 }], countedAt: refused!.body.countedAt }]);
});

it('gives up on a photo that is gone from the device, and sends the reports behind it', async () => {
  const [lost] = await report('lost');
  await report('kept');
  new File(`file:///mock/document/photos/ana/${lost!.split('/')[2]}.jpg`).delete();
  const { reports } = serve();
  await send();
  expect([states(), reports.length]).toEqual([['refused'], 1]);
});

it('dates a count by the server’s clock, at the time it was typed', async () => {
  jest.useFakeTimers({ now: new Date('2026-03-01T08:00:00Z'), advanceTimers: true });
  noteServerTime('Tue, 03 Mar 2026 08:00:00 GMT');
  type(tea, '5');
  jest.setSystemTime(new Date('2026-03-01T17:00:00Z'));
  await store.dispatch(queueReport(subject));
  expect(outbox()[0]?.body.countedAt).toMatch(/^2026-03-03T08:00/);
});

it('keeps a half-done count for its owner alone, and sweeps only the photos that nothing names', async () => {
  await report('queued');
  type(rice, '0');
  const [drafted] = await addPhotos('drafted');
  const abandoned = await holdPhoto(pickedFile('abandoned').uri);
  await store.dispatch(signOut());
  await signInAs('ben');
  expect(selectDraft(store.getState(), subject).counts).toEqual({});

  await signInAs('ana');
  expect(selectDraft(store.getState(), subject)).toMatchObject({ counts: { [rice]: '0' }, photoUrls: [drafted] });
  await store.dispatch(sweepHeldPhotos('ana'));
  expect(await listCopies('ana')).toHaveLength(3);
  jest.useFakeTimers({ now: Date.now() + 2 * 86_400_000, advanceTimers: true });
  await store.dispatch(sweepHeldPhotos('ana'));
  const kept = await listCopies('ana');
  expect(kept).toHaveLength(2);
  expect(kept).not.toContain(abandoned.split('/')[2]);
});

it('leaves no work or photo of a deleted account, however new, and leaves those of others alone', async () => {
  await signInAs('ben');
  await addPhotos('kept');
  await signInAs('ana');
  await report('queued');
  await addPhotos('drafted');

  fakeServer(() => ({ status: 204, data: '' }));
  await store.dispatch(deleteAccount({ currentPassword: 'a long password' }));
  expect(await listCopies('ana')).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ana'))).toEqual([]);
  expect(await listCopies('ben')).toHaveLength(1);
});

it('drops the draft of a display that has closed, with its photo, and keeps the others', async () => {
  type(tea, '5');
  const displayOf = (programId: string) => ({ supplierId, form: 'display', programId }) as const;
  for (const programId of ['running', 'ended']) {
    const photoUrls = [await holdPhoto(pickedFile(programId).uri)];
    store.dispatch(draftActions.photosChanged({ subject: displayOf(programId), photoUrls, at: Date.now() }));
  }

  store.dispatch(dropClosedDisplays([{ displays: [{ programId: 'running' }] } as StockStatus]));
  expect(selectDraft(store.getState(), displayOf('ended')).photoUrls).toEqual([]);
  expect(selectDraft(store.getState(), displayOf('running')).photoUrls).toHaveLength(1);
  expect(selectDraft(store.getState(), subject).counts).toEqual({ [tea]: '5' });
  expect(await listCopies('ana')).toHaveLength(1);
});
