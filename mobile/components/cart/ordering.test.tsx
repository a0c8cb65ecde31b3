import { expect, it, jest } from '@jest/globals';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Keyboard } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { OutboxScreen } from '@/components/outbox/OutboxScreen';
import { restoreSession, signIn } from '@/store/session';
import { store } from '@/store/store';
import { fakeServer, ok, profileOf, tokensOf } from '@/test/fakeServer';

// There is no native view to measure, so every list is a phone's size and every row 100 tall.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(100),
  };
});

const supplierId = 'harbour';
const onSale = { supplierId, unit: 'case', currency: 'GBP', barcode: null, imageUrls: [], archived: false };
const promotion = {
  status: 'active',
  start: '2000-01-01',
  end: '2999-12-31',
  timeZone: 'UTC',
  discountPct: 10,
  productIds: ['tea'],
  registration: { status: 'approved' },
};
const page = (...items: unknown[]) => ({ items, nextCursor: null });
const answers: Record<string, unknown> = {
  '/health': { status: 'ok' },
  '/me': { ...profileOf('ana'), organization: { id: 'shop', kind: 'outlet' }, role: 'owner' },
  '/links': page({ supplierId, supplier: { name: 'Harbour', currency: 'GBP', minOrderTotal: null, logoUrl: null } }),
  '/programs': page(promotion),
  '/categories': page(),
  '/catalogue/changes': {
    items: [
      { ...onSale, id: 'tea', sku: 'T1', name: 'Green tea', price: '10.00', orderMultiple: 1 },
      { ...onSale, id: 'milk', sku: 'M1', name: 'Sữa', price: '1.25', orderMultiple: 24 },
    ],
    nextCursor: '2',
    more: false,
  },
};

const Layout = () => (
  <Provider store={store}>
    <PaperProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </PaperProvider>
  </Provider>
);

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('takes an order from the catalogue through the cart and the outbox to the server', async () => {
  let hasSignal = true;
  const calls = fakeServer(({ url, body }) => (hasSignal ? ok(answers[url] ?? body) : 'no-signal'));
  const sentOrders = () => calls.filter(({ url }) => url === '/orders').map(({ body }) => body);
  await store.dispatch(restoreSession());
  await store.dispatch(signIn(tokensOf('ana')));
  renderRouter({ _layout: Layout, index: CatalogueScreen, outbox: OutboxScreen });

  await screen.findByText('10% off');
  hasSignal = false;
  await press('Add Green tea to cart');
  fireEvent.changeText(screen.getByLabelText('Quantity of Green tea'), '3');
  fireEvent.changeText(screen.getByLabelText('Search name, SKU or barcode'), 'sua');
  expect(screen.queryByText('Green tea')).toBeNull();
  await press('Add Sữa to cart');

  const [onBack, dismiss] = [jest.spyOn(BackHandler, 'addEventListener'), jest.spyOn(Keyboard, 'dismiss')];
  await press('Open cart: 2 products, £57.00');
  expect(dismiss).toHaveBeenCalledTimes(1);
  act(() => void onBack.mock.lastCall?.[1]({} as never));
  expect(screen.queryByText('Place order')).toBeNull();
  await press('Open cart: 2 products, £57.00');
  expect(await screen.findByText('£3.00')).toBeTruthy();
  await press('Place order');
  await press('1 waiting to send');
  expect(await screen.findByText('3 × Green tea, 24 × Sữa')).toBeTruthy();
  expect(sentOrders()).toEqual([]);

  hasSignal = true;
  await press('Send now');
  expect(screen.queryByText('3 × Green tea, 24 × Sữa')).toBeNull();
  const lines = [
    { productId: 'tea', qty: 3 },
    { productId: 'milk', qty: 24 },
  ];
  expect(sentOrders()).toMatchObject([{ supplierId, lines, expectedTotal: '57.00' }]);
  expect(store.getState().carts.bySupplier).toEqual({});
});
