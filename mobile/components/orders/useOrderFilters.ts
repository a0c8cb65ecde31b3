import { date, id } from '@sro/domain/fields';
import { closedStatuses, openStatuses, orderStatuses, type OrderStatus } from '@sro/domain/orders/statuses';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useSession } from '@/hooks/useSession';
import type { OrderFilters } from '@/services/api/orders';

export type OrderView = 'open' | 'history';
type Params = Partial<Record<'view' | 'status' | 'day' | 'outletId' | 'supplierId', string>>;

export interface ListFilters {
  view: OrderView;
  /** Those of the view, or all of them when a day is chosen. */
  statuses: readonly OrderStatus[];
  status?: OrderStatus;
  day?: string;
  /** The outlet for a supplier, and the supplier for an outlet. */
  partyId?: string;
  search: string;
  /** Whether anything but view and status narrows the list. */
  isNarrowed: boolean;
  request: OrderFilters;
  setView: (view: OrderView) => void;
  setStatus: (status?: OrderStatus) => void;
  setPartyId: (partyId?: string) => void;
  setSearch: (search: string) => void;
  clearDay: () => void;
  clear: () => void;
}

const change = (params: Params): void => router.setParams(params);

/** The filters live in the route, so that Home and other screens can link to a filtered list. */
export function useOrderFilters(): ListFilters {
  const params = useLocalSearchParams<Params>();
  const partyKey = useSession().side === 'supplier' ? 'outletId' : 'supplierId';
  const [search, setSearch] = useState('');
  const q = useDebounced(search).trim();

  const status = orderStatuses.find((known) => known === params.status);
  const day = date.safeParse(params.day).data;
  const partyId = id.safeParse(params[partyKey]).data;
  const isHistory = status ? closedStatuses.includes(status) : params.view === 'history';
  const view = isHistory ? 'history' : 'open';
  const statuses = day ? orderStatuses : { open: openStatuses, history: closedStatuses }[view];

  return {
    view,
    statuses,
    status,
    day,
    partyId,
    search,
    isNarrowed: Boolean(day || partyId || q),
    request: { status: status ?? statuses.join(','), [partyKey]: partyId, from: day, to: day, q },
    setView: (next) => change({ view: next, status: undefined }),
    setStatus: (next) => change({ view, status: next }),
    setPartyId: (next) => change({ [partyKey]: next }),
    setSearch,
    clearDay: () => change({ day: undefined }),
    clear: () => {
      setSearch('');
      change({ view, status: undefined, day: undefined, [partyKey]: undefined });
    },
  };
}
