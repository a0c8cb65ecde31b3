import type { FieldChange } from '@sro/domain/audit/schemas';
import { formatAmount, parseAmount } from '@sro/domain/money';
import { changesBetween } from '../../platform/changesBetween';
import type { products } from '../../schema/products';

type Row = typeof products.$inferSelect;

export const editedFields = [
  'sku',
  'name',
  'unit',
  'price',
  'categoryId',
  'description',
  'imageUrls',
  'barcode',
  'orderMultiple',
  'archived',
  'externalId',
] as const;

/** What differs between two states of a product, as a person reads it: a price in its currency, a category by name. */
export function productChanges(
  before: Row,
  after: Row,
  currency: string,
  nameOf: (categoryId: string) => string,
): FieldChange[] {
  const shown = (row: Row): Row => ({
    ...row,
    price: formatAmount(parseAmount(row.price), currency),
    categoryId: row.categoryId && nameOf(row.categoryId),
  });
  return changesBetween(shown(before), shown(after), editedFields).map((change) =>
    change.field === 'categoryId' ? { ...change, field: 'category' } : change,
  );
}
