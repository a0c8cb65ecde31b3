import type { Category } from '@sro/domain/categories/schemas';
import type { NewProduct, Product } from '@sro/domain/products/schemas';
import { addMember, createOwner, type Member } from '../support/people';
import type { DemoSupplier } from './businesses';
import { drawLogo, drawProduct } from './drawPicture';
import { roll } from './roll';

const TIME_ZONE = 'Europe/London';

export interface SeededSupplier {
  owner: Member;
  clerk: Member;
  products: Product[];
}

/** An EAN-13 from the range that starts with 20, which is never given to a real product. */
function inventBarcode(sku: string): string {
  const digits = `20${String(roll(sku, 1e9)).padStart(10, '0')}`;
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

/** Makes a supplier with its logo, a clerk and its catalogue. */
export async function seedSupplier(url: string, supplier: DemoSupplier, password: string): Promise<SeededSupplier> {
  const { name, address, code, minOrderTotal } = supplier;
  const owner = await createOwner(
    url,
    { kind: 'supplier', name, address, currency: 'GBP', timeZone: TIME_ZONE, minOrderTotal },
    { name: supplier.owner, identifier: `${code}@example.com`, password },
  );
  const { api, organization } = owner;
  await api.patch(`/organizations/${organization.id}`, {
    logoUrl: await api.upload('logo', await drawLogo(supplier.colour)),
  });
  const clerk = await addMember(owner, 'staff', {
    name: supplier.clerk,
    identifier: `${code}.desk@example.com`,
    password,
  });

  const products: Product[] = [];
  for (const [sort, [categoryName, entries]] of Object.entries(supplier.categories).entries()) {
    const category = await api.post<Category>('/categories', { name: categoryName, sort });
    for (const [productName, unit, price, shape, colour, orderMultiple] of entries) {
      const sku = `${code.slice(0, 3).toUpperCase()}-${101 + products.length}`;
      const product: NewProduct = {
        sku,
        barcode: inventBarcode(sku),
        name: productName,
        unit,
        price,
        orderMultiple,
        categoryId: category.id,
        description: `From the ${categoryName.toLowerCase()} range of ${name}, sold by the ${unit}. Invented for the demo.`,
        imageUrls: [await api.upload('product', await drawProduct(shape, colour))],
      };
      products.push(await api.post<Product>('/products', product));
    }
  }
  return { owner, clerk, products };
}
