import { useEffect, type ReactElement } from 'react';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { useCategoriesQuery } from '@/services/api/categories';
import { useAllLinksQuery } from '@/services/api/links';
import { useUsualItemsQuery } from '@/services/api/usualItems';
import { keepBarcodeDecoder } from '@/services/barcodeDecoder';
import { useOffers } from './useOffers';

function Kept({ supplierId }: { supplierId: string }): null {
  const products = useSavedCatalogueQuery(supplierId).currentData?.products;
  useCategoriesQuery({ supplierId });
  useOffers(supplierId);
  useUsualItemsQuery(supplierId);
  useEffect(() => {
    if (products?.some(({ barcode }) => barcode)) keepBarcodeDecoder();
  }, [products]);
  return null;
}

/** Draws nothing. Keeps what ordering needs from every linked supplier current, for when the signal goes. */
export function CatalogueKeeper(): ReactElement[] {
  const { data: links = [] } = useAllLinksQuery({ status: 'active' });
  return links.map(({ supplierId }) => <Kept key={supplierId} supplierId={supplierId} />);
}
