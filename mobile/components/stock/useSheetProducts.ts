import { createSelector } from '@reduxjs/toolkit';
import { findProducts } from '@sro/domain/products/savedCatalogue';
import type { Product } from '@sro/domain/products/schemas';
import type { Count } from '@sro/domain/stock/schemas';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useSavedCatalogueQuery } from '@/services/api/catalogue';
import { useCountSheetQuery } from '@/services/api/stockReports';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/reportDrafts';
import type { RootState } from '@/store/store';

interface SheetProducts {
  /** Those that the outlet buys, then others that it has typed a count for. */
  listed: Product[];
  /** The whole catalogue, those that the outlet buys first. */
  all: Product[];
  /** What matches the filters, out of all. */
  found: Product[];
  lastCounts: Map<string, Count | null>;
  query: { error?: unknown; fulfilledTimeStamp?: number; isFetching: boolean; refetch: () => unknown };
}

/** What a count sheet can show, from saved data. Either of its two sources is enough to count with. */
export function useSheetProducts(
  supplierId: string,
  { q, categoryId }: { q: string; categoryId: string },
): SheetProducts {
  const sheetQuery = useCountSheetQuery(supplierId);
  const catalogueQuery = useSavedCatalogueQuery(supplierId);
  const sheet = sheetQuery.currentData?.items;
  // Waiting for the sheet keeps the rows from changing places under a thumb.
  const catalogue = sheet || sheetQuery.error ? catalogueQuery.currentData?.products : undefined;

  const lastCounts = useMemo(() => new Map(sheet?.map((item) => [item.product.id, item.lastCount])), [sheet]);
  const all = useMemo(
    () => [
      ...(sheet ?? []).map(({ product }) => product),
      ...(catalogue ?? []).filter(({ id }) => !lastCounts.has(id)),
    ],
    [sheet, catalogue, lastCounts],
  );
  // Only a count of something that the outlet does not buy changes the list, so other keystrokes redraw one row.
  const selectAdded = useMemo(
    () =>
      createSelector([(state: RootState) => selectDraft(state, { supplierId, form: 'count' }).counts], (counts) =>
        lastCounts.size === 0 ? [] : Object.keys(counts).filter((id) => !lastCounts.has(id)),
      ),
    [supplierId, lastCounts],
  );
  const addedIds = useAppSelector(selectAdded, shallowEqual);
  const listed = useMemo(() => {
    const added = new Set(addedIds);
    return lastCounts.size === 0 ? all : all.filter(({ id }) => lastCounts.has(id) || added.has(id));
  }, [all, lastCounts, addedIds]);
  const found = useMemo(() => (q || categoryId ? findProducts(all, { q, categoryId }) : all), [all, q, categoryId]);

  const source = sheet?.length ? sheetQuery : catalogueQuery;
  const isFetching = all.length === 0 && (sheetQuery.isFetching || catalogueQuery.isFetching);
  return { listed, all, found, lastCounts, query: { ...source, isFetching } };
}
