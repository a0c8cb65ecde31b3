import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OutboxScreen } from '@/components/outbox/OutboxScreen';
import { serverAnswers } from '@/services/api/serverAnswers';
import { sendEverything } from '@/store/outbox/sendOutbox';
import { store } from '@/store/store';
import { pickedFile, restart, signInAs, wipePhone } from '@/test/fakePhone';
import { fakeServer, ok } from '@/test/fakeServer';
import { CountScreen } from './CountScreen';
import { DisplayReportScreen } from './DisplayReportScreen';

const uuid = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const [supplierId, programId] = [uuid(1), uuid(2)];
const mockParams = { supplierId, programId };
const mockPicked = () => pickedFile('shelf').uri;

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn(), replace: jest.fn() },
  useLocalSearchParams: () => mockParams,
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///camera/shelf.heic', width: 4000, height: 3000 }] }),
}));
jest.mock('@/services/photos/toJpeg', () => ({ toJpeg: async () => mockPicked() }));
// Nothing is laid out under Jest, so the list would draw no rows.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = require('react-native');
  return { FlashList: (props: object) => <FlatList {...props} onScrollToIndexFailed={() => {}} /> };
});
// The cache keeps unused answers on a timer, which would outlive the tests.
jest.useFakeTimers();

const products = ['Tea', 'Rice', 'Salt'].map((name, n) => ({
  id: uuid(n + 3),
  supplierId,
  name,
  sku: name,
  unit: 'box',
}));
const display = { programId, title: 'Tea corner', rules: 'Three facings at eye level.', state: 'silent' };
const answers: Record<string, unknown> = {
  '/stock-status': { items: [{ supplierId, supplierName: 'Harbour', displays: [display] }] },
  '/count-sheet': { items: products.map((product) => ({ product, lastCount: { qty: 50, countedAt: '2026-03-01' } })) },
};

function serve() {
  const calls = fakeServer(({ url, params, body }) => {
    if (url === '/uploads') return ok({ url: `/uploads/${(params as { id: string }).id}` });
    return ok(answers[url] ?? body ?? { items: [], nextCursor: null });
  });
  return (path: string) => calls.filter(({ url }) => url === path);
}

async function loseSignal() {
  fakeServer(() => 'no-signal');
  await act(serverAnswers);
}

function show(element: ReactElement) {
  const metrics = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
  render(
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={metrics}>
        <PaperProvider>{element}</PaperProvider>
      </SafeAreaProvider>
    </Provider>,
  );
}

async function reopen(element: ReactElement) {
  screen.unmount();
  await restart();
  show(element);
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const field = (name: string) => screen.findByLabelText(`On hand: ${name}`);

beforeEach(async () => {
  jest.mocked(router.dismissTo).mockClear();
  await wipePhone();
  await signInAs('ana');
  serve();
});

it('counts with no signal, across a restart, and sends a zero but not a blank', async () => {
  show(<CountScreen />);
  expect(await field('Tea')).toHaveDisplayValue('');
  await loseSignal();
  fireEvent.changeText(await field('Tea'), '12');
  fireEvent.changeText(await field('Salt'), '0.5');
  await press('Send count (2)');
  await screen.findByText(/Enter a whole number/);
  expect(store.getState().outbox).toEqual([]);

  await reopen(<CountScreen />);
  expect(await field('Tea')).toHaveDisplayValue('12');
  fireEvent.changeText(await field('Salt'), '0');
  await press('Send count (2)');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/stock'));

  await reopen(<OutboxScreen />);
  await screen.findByText('Stock count for Harbour');
  const callsTo = serve();
  await press('Send now');
  await screen.findByText('Nothing is waiting');
  const lines = [
    { productId: products[0]!.id, qtyOnHand: 12 },
    { productId: products[2]!.id, qtyOnHand: 0 },
  ];
  expect(callsTo('/stock-reports')).toMatchObject([{ body: { supplierId, lines } }]);
});

it('gives the count sheet the room of its buttons while the keyboard is open', async () => {
  const keyboard = (move: string) =>
    act(() => DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${move}`, {}));
  show(<CountScreen />);
  await field('Tea');
  await keyboard('Show');
  expect(screen.queryByRole('button', { name: 'Send count' })).toBeNull();
  await keyboard('Hide');
  expect(screen.getByRole('button', { name: 'Send count' })).toBeVisible();
});

it('asks a display report for a photo, and sends the camera’s once the signal returns', async () => {
  show(<DisplayReportScreen />);
  await screen.findByText(display.rules);
  await loseSignal();
  await press('Send report');
  await screen.findByText('A display report needs at least one photo.');

  await press('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled());
  await press('Send report');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/stock'));

  const callsTo = serve();
  await act(() => store.dispatch(sendEverything()));
  const uploads = callsTo('/uploads').map(({ params }) => params as { id: string });
  expect(uploads).toMatchObject([{ purpose: 'shelf' }]);
  expect(callsTo('/stock-reports')).toMatchObject([{ body: { programId, photoUrls: [`/uploads/${uploads[0]?.id}`] } }]);
});
