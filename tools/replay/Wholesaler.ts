import type { Order } from '@sro/domain/orders/schemas';
import type { Product } from '@sro/domain/products/schemas';
import { parseAmount } from '@sro/domain/money';
import { mapConcurrently } from '../support/mapConcurrently';
import { createOwner, link, type Member } from '../support/people';
import { required } from '../support/required';
import type { Row } from './readRows';
import { CURRENCY, type Invoice } from './sortInvoices';

/** The files' seller and its customers, acting through the public API. Each run makes a new one. */
export class Wholesaler {
  private readonly products = new Map<string, Product>();
  private readonly outlets = new Map<string, Member>();

  private constructor(readonly owner: Member) {}

  static async create(url: string): Promise<Wholesaler> {
    const fields = {
      kind: 'supplier',
      name: 'Replay Giftware',
      currency: CURRENCY,
      timeZone: 'Europe/London',
    } as const;
    return new Wholesaler(await createOwner(url, fields, { name: 'Order desk' }));
  }

  outletOf(invoice: Invoice): Member {
    return required(this.outlets, invoice.customer);
  }

  async addOutlet({ CustomerID, Country }: Row): Promise<void> {
    const name = `Customer ${CustomerID}`;
    const outlet = await createOwner(this.owner.api.url, { kind: 'outlet', name, address: Country }, { name: 'Buyer' });
    await link(this.owner, outlet);
    this.outlets.set(CustomerID, outlet);
  }

  async addProduct({ StockCode: sku, Description, UnitPrice: price }: Row): Promise<void> {
    const fields = { sku, name: Description || sku, unit: 'each', price };
    this.products.set(sku, await this.owner.api.post<Product>('/products', fields));
  }

  /** Prices are shared by all outlets, so one call must end before the next begins. */
  async place(invoice: Invoice): Promise<Order> {
    await mapConcurrently(invoice.rows, (row) => this.setPrice(row));
    return this.outletOf(invoice).api.post<Order>('/orders', {
      supplierId: this.owner.organization.id,
      lines: invoice.rows.map((row) => ({ productId: required(this.products, row.StockCode).id, qty: row.Quantity })),
      note: `Invoice ${invoice.number}`,
    });
  }

  async deliver(orderId: string): Promise<void> {
    for (const status of ['confirmed', 'shipping', 'delivered']) {
      await this.owner.api.patch(`/orders/${orderId}/status`, { status });
    }
  }

  private async setPrice({ StockCode: sku, UnitPrice: price }: Row): Promise<void> {
    const product = required(this.products, sku);
    if (parseAmount(product.price) === parseAmount(price)) return;
    this.products.set(sku, await this.owner.api.patch<Product>(`/products/${product.id}`, { price }));
  }
}
