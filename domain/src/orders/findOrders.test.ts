import { expect, test } from 'vitest';
import { findOrders } from './findOrders';

const order = (number, status, orderDate, outletName) => ({
  number,
  status,
  orderDate,
  createdAt: `${orderDate}T09:00:00.000Z`,
  outletId: outletName,
  outletName,
  supplierId: 'harbour',
  supplierName: 'Harbour Drinks',
});
const saved = [
  order('1', 'delivered', '2031-03-01', 'Tạp hóa Đông'),
  order('2', 'submitted', '2031-03-02', 'Kiosk 1'),
  order('12', 'confirmed', '2031-03-03', 'Corner Shop'),
];

test.each([
  [{}, 'supplier', ['12', '2', '1']],
  [{ status: 'submitted,confirmed' }, 'supplier', ['12', '2']],
  [{ from: '2031-03-02' }, 'supplier', ['12', '2']],
  [{ from: '2031-03-02', to: '2031-03-02' }, 'supplier', ['2']],
  [{ outletId: 'Kiosk 1' }, 'supplier', ['2']],
  [{ supplierId: 'other' }, 'outlet', []],
  [{ q: 'dong tap' }, 'supplier', ['1']],
  [{ q: '1' }, 'supplier', ['2', '1']],
  [{ q: '#12' }, 'supplier', ['12']],
  [{ q: 'corner' }, 'outlet', []],
])('%j as the %s finds %j', (filters, side, numbers) => {
  expect(findOrders(saved, filters, side).map(({ number }) => number)).toEqual(numbers);
});
