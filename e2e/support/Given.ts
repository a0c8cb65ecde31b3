import type { Order } from '@sro/domain/orders/schemas';
import type { NewOrganization } from '@sro/domain/organizations/schemas';
import type { NewProduct, Product } from '@sro/domain/products/schemas';
import type { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import { randomUUID } from 'node:crypto';
import { addMember, createOwner, link, register } from '../../tools/support/people';
import type { Account, Member, Person } from '../../tools/support/people';

/** Sets a test's data up through the public API. Anything else is a call on a person's own `api`. */
export class Given {
  readonly member = addMember;
  readonly link = link;

  constructor(private readonly url: string) {}

  /** Someone who has an account and no organisation yet. */
  person(account?: Partial<Account>): Promise<Person> {
    return register(this.url, account);
  }

  supplier(fields: Partial<NewOrganization> = {}): Promise<Member> {
    const defaults = { kind: 'supplier', name: 'Harbour Drinks', currency: 'GBP', timeZone: 'Europe/London' } as const;
    return createOwner(this.url, { ...defaults, ...fields }, { name: 'Priya Nair' });
  }

  outlet(fields: Partial<NewOrganization> = {}): Promise<Member> {
    return createOwner(this.url, { kind: 'outlet', name: 'Corner Shop', address: '12 Mill Lane', ...fields });
  }

  async linkedPair(): Promise<{ supplier: Member; outlet: Member }> {
    const [supplier, outlet] = await Promise.all([this.supplier(), this.outlet()]);
    await link(supplier, outlet);
    return { supplier, outlet };
  }

  product(supplier: Member, fields: Partial<NewProduct> = {}): Promise<Product> {
    const sku = randomUUID().slice(0, 8);
    return supplier.api.post('/products', { sku, name: 'Sparkling water', unit: 'case', price: '10.00', ...fields });
  }

  /** A running promotion that the outlet is approved for. */
  async discount(
    supplier: Member,
    outlet: Member,
    terms: Pick<Program, 'productIds' | 'discountPct'>,
  ): Promise<Program> {
    const fields = {
      type: 'promotion',
      title: 'Ten off',
      body: '',
      status: 'active',
      start: '2000-01-01',
      end: '2999-12-31',
    };
    const program = await supplier.api.post<Program>('/programs', { ...fields, ...terms });
    const { id } = await outlet.api.post<ProgramRegistration>(`/programs/${program.id}/registrations`, {});
    await supplier.api.patch(`/registrations/${id}`, { status: 'approved' });
    return program;
  }

  order(outlet: Member, supplier: Member, lines: { productId: string; qty: number }[], fields = {}): Promise<Order> {
    return outlet.api.post('/orders', { supplierId: supplier.organization.id, lines, ...fields });
  }
}
