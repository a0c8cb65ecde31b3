import { api, inBatches, type Schemas } from './api';

// Invented. A real back office reads these from its own database.
const priceList: Schemas['ProductItem'][] = [
  { externalId: 'P-2031', sku: 'RICE-5KG', name: 'Jasmine rice 5 kg', unit: 'bag', price: '12.50', category: 'Grains' },
  { externalId: 'P-2032', sku: 'OIL-1L', name: 'Sunflower oil 1 l', unit: 'bottle', price: '3.35', category: 'Oils' },
  { externalId: 'P-2033', sku: 'TEA-100', name: 'Green tea, 100 bags', unit: 'box', price: '4.99', category: 'Drinks' },
];

const customers: Schemas['LinkBatchItem'][] = [
  { externalId: 'C-104', name: 'Corner Market' },
  { externalId: 'C-105', name: 'Station Kiosk' },
];

/** Records are matched by `externalId`, so sending them all at each start changes only what differs. */
export async function pushMasterData(): Promise<void> {
  await inBatches('Products', priceList, (body) => api.POST('/products/batch', { body }));
  await inBatches('Customers', customers, (body) => api.POST('/links/batch', { body }));
}
