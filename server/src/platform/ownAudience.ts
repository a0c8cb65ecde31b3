import type { Organization } from '@sro/domain/organizations/schemas';

/** Who may know of a change that concerns one organisation alone. */
export function ownAudience({
  id,
  kind,
}: Pick<Organization, 'id' | 'kind'>): { supplierId: string } | { outletId: string } {
  return kind === 'supplier' ? { supplierId: id } : { outletId: id };
}
