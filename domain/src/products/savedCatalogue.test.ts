import { expect, test } from 'vitest';
import { applyChanges, findProducts } from './savedCatalogue';
import type { Product } from './schemas';

const product = (id: string, name: string, fields: Partial<Product> = {}) =>
  ({ id, name, sku: id, barcode: null, categoryId: null, archived: false, ...fields }) as Product;
const names = (products: Product[]) => products.map(({ name }) => name);

const saved = applyChanges(
  [],
  [
    product('a', 'Sữa tươi'.normalize('NFD'), { categoryId: 'dairy' }),
    product('b', 'Đường', { barcode: '5012345' }),
    product('c', 'eggs', { categoryId: 'dairy' }),
  ],
);

test('changes add, replace and remove products, and the last word on each stands', () => {
  const changes = [
    product('a', 'Milk', { archived: true }),
    product('b', 'Sugar', { archived: true }),
    product('d', 'Apples'),
    product('b', 'Sugar'),
  ];
  expect(names(applyChanges(saved, changes))).toEqual(['Apples', 'eggs', 'Sugar']);
});

test('no changes leave the very same list, so that nothing is drawn or stored again', () => {
  expect(applyChanges(saved, [])).toBe(saved);
});

test.each([
  ['', '', ['b', 'c', 'a']],
  ['duong', '', ['b']],
  ['TUOI sữa', '', ['a']],
  ['1234', '', ['b']],
  ['', 'dairy', ['c', 'a']],
  ['duong', 'dairy', []],
])('searching %j in category %j finds %j', (q, categoryId, ids) => {
  expect(findProducts(saved, { q, categoryId }).map(({ id }) => id)).toEqual(ids);
});
