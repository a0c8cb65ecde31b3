import type { Page } from '@sro/domain/fields';
import type { ApiRequest } from './send';

export type Cursor = string | null;

export type { Page };

/** The `infiniteQueryOptions` of every list. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (last: Page<unknown>): Cursor => last.nextCursor,
};

interface PagedList<Filters> {
  infiniteQueryOptions: typeof byCursor;
  query: (page: { queryArg: Filters; pageParam: Cursor }) => ApiRequest;
}

/** The paging half of a `build.infiniteQuery<Page<Item>, Filters, Cursor>`. Blank filters are left out. */
export function pagedList<Filters extends object | void>(url: string): PagedList<Filters> {
  return {
    infiniteQueryOptions: byCursor,
    query: ({ queryArg, pageParam }) => {
      const params = Object.entries({ ...queryArg, cursor: pageParam });
      return { url, params: Object.fromEntries(params.filter(([, value]) => value !== '')) };
    },
  };
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
