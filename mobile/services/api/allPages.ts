import { limits } from '@sro/domain/limits';
import type { ApiError } from './ApiError';
import type { Cursor, Page } from './pagedList';
import type { ApiRequest } from './send';

type Reply = { data?: unknown; error?: ApiError };

/** What a `queryFn` is given to call the server with. */
export type SendCall = (call: ApiRequest) => Reply | PromiseLike<Reply>;

/** The body of a `queryFn` that reads a whole list, for pickers and chips. */
export async function allPages<Item>(
  fetchPage: SendCall,
  url: string,
  filters: object | void,
): Promise<{ data: Item[] } | { error: ApiError }> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const reply: Reply = await fetchPage({ url, params: { ...filters, limit: limits.pageRows, cursor } });
    if (reply.error) return { error: reply.error };
    const page = reply.data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
