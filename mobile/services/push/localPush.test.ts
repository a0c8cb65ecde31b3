import { beforeEach, expect, it, jest } from '@jest/globals';
import type { ChangeEvent } from '@sro/domain/changes';
import { Platform } from 'react-native';
import { pushGateway, pushLocally } from './localPush';
import type { PushNotification } from './PushGateway';

const mockNeedsPermission = Platform.OS === 'ios';
const mockPhone = { status: 'undetermined', answer: 'granted', asked: 0, badge: 0 };
const mockPermission = () => ({ status: mockPhone.status, granted: mockPhone.status === 'granted' });

jest.mock('expo-notifications/build/NotificationPermissions', () => ({
  getPermissionsAsync: async () => mockPermission(),
  async requestPermissionsAsync() {
    Object.assign(mockPhone, { status: mockPhone.answer, asked: mockPhone.asked + 1 });
    return mockPermission();
  },
}));
jest.mock('expo-notifications/build/setBadgeCountAsync', () => ({
  async setBadgeCountAsync(count: number) {
    if (!mockNeedsPermission || mockPermission().granted) mockPhone.badge = count;
  },
}));

function hear(...events: Partial<ChangeEvent>[]) {
  const heard: PushNotification[] = [];
  const stop = pushGateway.onNotification((notification) => heard.push(notification));
  const usual = { kind: 'order', action: 'updated', id: 'a', byOrgId: 'supplier', notice: null } as const;
  pushLocally(
    events.map((event) => ({ ...usual, ...event })),
    'outlet',
  );
  stop();
  return heard;
}

const shipped = { notice: { number: '7', status: 'shipping' } };

beforeEach(() => void Object.assign(mockPhone, { status: 'undetermined', answer: 'granted', asked: 0, badge: 0 }));

it('shows on the icon the count that was set before permission was given', async () => {
  await pushGateway.setBadge(3);
  await pushGateway.register('shop');
  expect(mockPhone.badge).toBe(3);
});

it('asks for permission once, on iOS only, and goes on notifying in the app when it is denied', async () => {
  mockPhone.answer = 'denied';
  await pushGateway.register('shop');
  await pushGateway.register('shop');
  expect(mockPhone.asked).toBe(mockNeedsPermission ? 1 : 0);
  expect(hear(shipped)).toEqual([{ topic: 'orders', text: 'Order 7 is on its way', route: '/order/a' }]);
});

it("leads to each record, or to the list for several, and skips the business's own work", async () => {
  await pushGateway.register('shop');
  const verdict = { kind: 'stockReport', notice: { displayStatus: 'non_compliant', supplierName: 'Harbour' } } as const;
  const message = { kind: 'message', notice: { issueId: 'b', from: 'Harbour', subject: 'Late' } } as const;
  expect(hear({ ...shipped, byOrgId: 'shop' }, { kind: 'product' })).toEqual([]);
  expect(hear(shipped, { ...shipped, id: 'b' }, verdict, message)).toEqual([
    { topic: 'orders', text: 'There is news of 2 orders', route: '/orders' },
    { topic: 'reviews', text: 'Harbour marked your display not compliant', route: '/stock-report/a' },
    { topic: 'chat', text: 'Harbour wrote in “Late”', route: '/issue/b' },
  ]);
});
