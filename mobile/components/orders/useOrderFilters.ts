import { date, id } from '@sro/domain/fields';
import { closedStatuses, openStatuses, orderStatuses, type OrderStatus } from '@sro/domain/orders/statuses';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useSession } from '@/hooks/useSession';
import type { OrderFilters } from '@/services/api/orders';

export type OrderView = 'open' | 'history';
type Params = Partial<Record<'view' | 'status' | 'day' | 'from' | 'to' | 'outletId' | 'supplierId' | 'sort', string>>;

export interface ListFilters {
  view: OrderView;
  /** Those of the view, or all of them when days are chosen. */
  statuses: readonly OrderStatus[];
  status?: OrderStatus;
  from?: string;
  to?: string;
  hasDays: boolean;
  /** The outlet for a supplier, and the supplier for an outlet. */
  partyId?: string;
  search: string;
  /** Whether anything but view and status narrows the list. */
  isNarrowed: boolean;
  request: OrderFilters;
  /** Only a supplier's open orders can be listed by outlet. */
  isSortable: boolean;
  sort?: 'outlet';
  setSort: (sort?: 'outlet') => void;
  setView: (view: OrderView) => void;
  setStatus: (status?: OrderStatus) => void;
  setPartyId: (partyId?: string) => void;
  setSearch: (search: string) => void;
  setDays: (from?: string, to?: string) => void;
  clear: () => void;
}

const viewStatuses = { open: openStatuses, history: closedStatuses };

/** What a view asks for when nothing narrows it. */
export const viewRequest = (view: OrderView): OrderFilters => ({ status: viewStatuses[view].join(',') });

const change = (params: Params): void => router.setParams(params);

/** A link from another screen means all the orders that it names, so it drops what was left in the search box. */
function useSearch(link: string): [string, (search: string) => void] {
  const [search, setSearch] = useState('');
  const isFocused = useIsFocused();
  const [before, setBefore] = useState({ link, isFocused });
  if (before.link !== link || before.isFocused !== isFocused) {
    setBefore({ link, isFocused });
    if (!before.isFocused && before.link !== link) setSearch('');
  }
  return [search, setSearch];
}

/** The filters live in the route, so that Home and other screens can link to a filtered list. */
export function useOrderFilters(): ListFilters {
  const params = useLocalSearchParams<Params>();
  const partyKey = useSession().side === 'supplier' ? 'outletId' : 'supplierId';
  const [search, setSearch] = useSearch(JSON.stringify(params));
  const q = useDebounced(search).trim();

  const status = orderStatuses.find((known) => known === params.status);
  const from = date.safeParse(params.day ?? params.from).data;
  const to = date.safeParse(params.day ?? params.to).data;
  const hasDays = Boolean(from ?? to);
  const partyId = id.safeParse(params[partyKey]).data;
  const isHistory = status ? closedStatuses.includes(status) : params.view === 'history';
  const view = isHistory ? 'history' : 'open';
  const statuses = hasDays ? orderStatuses : viewStatuses[view];
  const isSortable = partyKey === 'outletId' && !partyId && !isHistory && (!hasDays || status !== undefined);

  return {
    view,
    statuses,
    status,
    from,
    to,
    hasDays,
    partyId,
    search,
    isNarrowed: hasDays || Boolean(partyId ?? q),
    request: { status: status ?? statuses.join(','), [partyKey]: partyId, from, to, q: q || undefined },
    isSortable,
    sort: isSortable && params.sort === 'outlet' ? 'outlet' : undefined,
    setSort: (sort) => change({ sort }),
    setView: (next) => change({ view: next, status: undefined }),
    setStatus: (next) => change({ view, status: next }),
    setPartyId: (next) => change({ [partyKey]: next }),
    setSearch,
    setDays: (first, last) => change({ day: undefined, from: first, to: last }),
    clear: () => {
      setSearch('');
      change({ view, status: undefined, day: undefined, from: undefined, to: undefined, [partyKey]: undefined });
    },
  };
}
