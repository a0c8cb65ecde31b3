import { applyChanges } from '@sro/domain/products/savedCatalogue';
import type { CatalogueChanges, Product } from '@sro/domain/products/schemas';
import { lastAnswer } from '@/store/savedCache';
import { api } from './api';
import { isNetworkError, type ApiError } from './ApiError';
import type { SendCall } from './allPages';

interface SavedCatalogue {
  /** All that is on sale, by name. */
  products: Product[];
  /** Where the next refresh takes up. */
  cursor: string;
}

type Outcome = { data: SavedCatalogue } | { error: ApiError };

interface Download {
  /** The cursor of the saved catalogue that these changes follow. */
  since: string | undefined;
  changes: Product[];
  cursor: string | undefined;
}

/** By supplier. A long download on a patchy signal would never finish if each cut sent it back to the start. */
const unfinished = new Map<string, Download>();

async function catchUp(send: SendCall, supplierId: string, saved: SavedCatalogue | undefined): Promise<Outcome> {
  const since = saved?.cursor;
  const earlier = unfinished.get(supplierId);
  unfinished.delete(supplierId);
  const download = earlier && earlier.since === since ? earlier : { since, changes: [], cursor: since };
  let page: CatalogueChanges;
  do {
    const { cursor } = download;
    const { data, error } = await send({ url: '/catalogue/changes', params: { supplierId, cursor } });
    // The server no longer knows the cursor, as after a restore from a backup.
    if (cursor && error?.code === 'invalid') return catchUp(send, supplierId, undefined);
    if (isNetworkError(error)) unfinished.set(supplierId, download);
    if (error) return { error };
    page = data as CatalogueChanges;
    download.changes.push(...page.items);
    download.cursor = page.nextCursor;
  } while (page.more);

  if (saved && since === page.nextCursor && download.changes.length === 0) return { data: saved };
  return { data: { products: applyChanges(saved?.products ?? [], download.changes), cursor: page.nextCursor } };
}

export const catalogueApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A supplier's whole catalogue. After the first download, a refresh fetches only what changed. */
    savedCatalogue: build.query<SavedCatalogue, string>({
      queryFn: async (supplierId, query, _options, send): Promise<Outcome> =>
        catchUp(send, supplierId, await lastAnswer<SavedCatalogue>(query)),
      // `applyChanges` already keeps each unchanged product, without walking thousands of them field by field.
      structuralSharing: false,
      providesTags: ['product', 'category', 'link'],
    }),
  }),
});

export const { useSavedCatalogueQuery } = catalogueApi;
