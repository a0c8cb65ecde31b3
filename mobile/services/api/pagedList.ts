import type { Page } from '@sro/domain/fields';
import type { ApiRequest } from './send';

export type Cursor = string | null;

export type { Page };

interface PagedList<Filters> {
  infiniteQueryOptions: { initialPageParam: Cursor; getNextPageParam: (last: Page<unknown>) => Cursor };
  query: (page: { queryArg: Filters; pageParam: Cursor }) => ApiRequest;
}

/** The paging half of a `build.infiniteQuery<Page<Item>, Filters, Cursor>`. Blank filters are left out. */
export function pagedList<Filters extends object | void>(url: string): PagedList<Filters> {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (last) => last.nextCursor },
    query: ({ queryArg, pageParam }) => {
      const params = Object.entries({ ...queryArg, cursor: pageParam });
      return { url, params: Object.fromEntries(params.filter(([, value]) => value !== '')) };
    },
  };
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
