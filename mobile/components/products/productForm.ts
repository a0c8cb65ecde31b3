import { NewProduct, type Product, type ProductPatch } from '@sro/domain/products/schemas';
import { z } from 'zod';
import { typedAmount } from '@/utils/typedAmount';

export interface TypedProduct extends Pick<
  Product,
  'name' | 'sku' | 'unit' | 'price' | 'categoryId' | 'description' | 'imageUrls'
> {
  barcode: string;
  orderMultiple: string;
}

export function typedProduct(product: Product | undefined): TypedProduct {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    unit: product?.unit ?? '',
    price: product?.price ?? '',
    categoryId: product?.categoryId ?? null,
    description: product?.description ?? '',
    imageUrls: product?.imageUrls ?? [],
    barcode: product?.barcode ?? '',
    orderMultiple: String(product?.orderMultiple ?? 1),
  };
}

/** Reads what was typed into what the API takes, by the API's own rules. */
export function productForm(currency: string): z.ZodType<NewProduct, TypedProduct> {
  const { name, sku, unit, categoryId, description, imageUrls, barcode, orderMultiple } = NewProduct.shape;
  return z.object({
    name,
    sku,
    unit,
    categoryId: categoryId.unwrap(),
    description: description.unwrap(),
    imageUrls: imageUrls.unwrap(),
    price: typedAmount(currency),
    barcode: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(barcode.unwrap()),
    orderMultiple: z
      .string()
      .trim()
      .regex(/^\d*$/, 'whole-number')
      .transform((text) => Number(text || 1))
      .pipe(orderMultiple.unwrap()),
  });
}

/** Only these are sent, so that an edit keeps what a colleague or the back office changed meanwhile. */
export function changedFields(opened: Product, edited: ProductPatch): ProductPatch {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field as keyof ProductPatch]),
    ),
  );
}
