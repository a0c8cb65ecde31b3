import type { ReactElement } from 'react';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { useCategoriesQuery } from '@/services/api/categories';
import { useAllLinksQuery } from '@/services/api/links';
import { useOffers } from './useOffers';

function Kept({ supplierId }: { supplierId: string }): null {
  useSavedCatalogueQuery(supplierId);
  useCategoriesQuery({ supplierId });
  useOffers(supplierId);
  return null;
}

/** Draws nothing. Keeps what ordering needs from every linked supplier current, for when the signal goes. */
export function CatalogueKeeper(): ReactElement[] {
  const { data: links = [] } = useAllLinksQuery({ status: 'active' });
  return links.map(({ supplierId }) => <Kept key={supplierId} supplierId={supplierId} />);
}
