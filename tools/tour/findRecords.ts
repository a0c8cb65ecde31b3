import type { Member } from '../support/people';

type Row = Record<string, unknown> & { id: string };

/** The ids behind the names in a stop's path: records between the demo's first supplier and its first outlet. */
export async function findRecords({ api, organization }: Member, outlet: Member): Promise<Record<string, string>> {
  const outletId = outlet.organization.id;
  async function first(path: string, fits: (row: Row) => unknown = () => true): Promise<string> {
    const row = (await api.list<Row>(path)).find(fits);
    if (!row) throw new Error(`The demo lacks a record of ${path} that the tour needs.`);
    return row.id;
  }
  const ours = (row: Row): boolean => row.outletId === outletId;
  const lines = (await api.list<Row>('/products')).slice(0, 4).map(({ id }) => ({ productId: id, qty: 12 }));
  const order = await outlet.api.post<Row>('/orders', {
    supplierId: organization.id,
    lines,
    note: 'Use the back door',
  });
  const invitation = await api.post<{ token: string }>('/invites', {
    identifier: 'new.clerk@example.com',
    role: 'staff',
  });

  return {
    supplier: organization.id,
    outlet: outletId,
    product: await first('/products'),
    submitted: order.id,
    confirmed: await first('/orders', (row) => row.status === 'confirmed'),
    delivered: await first('/orders', (row) => ours(row) && row.status === 'delivered'),
    count: await first('/stock-reports', (row) => ours(row) && !row.programId),
    shelf: await first('/stock-reports', (row) => ours(row) && row.programId),
    program: await first('/programs', (row) => row.type === 'promotion' && row.status === 'active'),
    display: await first('/programs', (row) => row.type === 'display'),
    post: await first('/posts'),
    survey: await first('/surveys', (row) => row.status === 'published'),
    issue: await first('/issues', (row) => ours(row) && row.status === 'open'),
    link: await first('/links', ours),
    invited: (await api.post<Row>('/links', { name: 'Quayside Grocer' })).id,
    invitation: invitation.token,
    webhook: await first('/webhooks'),
  };
}
