import { afterEach, beforeEach } from 'vitest';
import { link, newOutlet, newProduct, newSupplier } from './cast';

/** Day 0 is 1 June 2030. */
export const dayTime = (day, hour = 12) => new Date(Date.UTC(2030, 5, 1 + day, hour)).toISOString();
export const dayDate = (day) => dayTime(day).slice(0, 10);

/** For each test, a supplier of tea with one outlet, on day 20. Tokens outlive no move of the clock but `goTo`. */
export function useShelf(server) {
  const shelf = {
    async addShop(name) {
      const shop = await newOutlet(server, { name });
      return Object.assign(shop, { linkId: (await link(shelf.supplier, shop)).id });
    },
    async goTo(day) {
      server.setTime(dayTime(day));
      await Promise.all([shelf.supplier, shelf.shop].map((as) => as.signInAgain()));
    },
    count: (qtyOnHand, countedAt, { shop = shelf.shop, product = shelf.tea } = {}) =>
      shop.ok('POST /stock-reports', {
        supplierId: shelf.supplier.id,
        lines: [{ productId: product.id, qtyOnHand }],
        countedAt,
      }),
    /** An item for a batch of outside deliveries. */
    delivery: (qty, deliveredAt, fields = {}) => ({
      externalId: `${qty} at ${deliveredAt}`,
      linkId: shelf.shop.linkId,
      deliveredAt,
      lines: [{ sku: shelf.tea.sku, qty }],
      ...fields,
    }),
    deliver: (...items) => shelf.supplier.ok('POST /deliveries/batch', { items }),
    analytics: (query = '', [from, to] = [0, 29]) =>
      shelf.supplier.ok(`GET /analytics?from=${dayDate(from)}&to=${dayDate(to)}&productId=${shelf.tea.id}&${query}`),
    monitor: (query = '') => shelf.supplier.ok(`GET /stock-monitor?${query}`),
  };
  beforeEach(async () => {
    server.setTime(dayTime(20));
    shelf.supplier = await newSupplier(server);
    shelf.tea = await newProduct(shelf.supplier, { name: 'Tea', sku: '0017' });
    shelf.shop = await shelf.addShop('Shop');
  });
  afterEach(() => server.setTime(undefined));
  return shelf;
}
