import type { SeededSupplier } from './seedSupplier';

/** An invented key that nobody holds, and a webhook that is paused so that the demo calls no address. */
export async function seedBackOffice({ owner }: SeededSupplier): Promise<void> {
  await owner.api.post('/api-keys', {
    name: 'Accounts system',
    scopes: ['orders:read', 'links:read', 'ledger:read', 'ledger:write'],
  });
  await owner.api.post('/webhooks', {
    url: 'https://warehouse.invalid/hooks/orders',
    eventTypes: ['order.created', 'order.updated'],
    paused: true,
  });
}
