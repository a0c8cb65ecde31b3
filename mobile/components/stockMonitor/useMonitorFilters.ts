import { monitorFilters, type MonitorFilter, type MonitorSort } from '@sro/domain/stock/statusSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Sorting } from '@/components/ui/SortControl';
import { useDebounced } from '@/hooks/useDebounced';
import type { MonitorFilters } from '@/services/api/stockMonitor';

export interface MonitorChoices {
  search: string;
  request: MonitorFilters;
  setSearch: (search: string) => void;
  setFilter: (filter?: MonitorFilter) => void;
  setSorting: (sorting: Sorting<MonitorSort>) => void;
}

/** The filter lives in the route, so that another screen can link to it. */
export function useMonitorFilters(): MonitorChoices {
  const params = useLocalSearchParams<{ filter?: string }>();
  const [search, setSearch] = useState('');
  const [sorting, setSorting] = useState<Sorting<MonitorSort>>({ sort: 'outletName', direction: 'asc' });
  const q = useDebounced(search).trim() || undefined;
  return {
    search,
    request: { q, filter: monitorFilters.find((known) => known === params.filter), ...sorting },
    setSearch,
    setFilter: (filter) => router.setParams({ filter }),
    setSorting: ({ sort, direction }) => setSorting({ sort, direction }),
  };
}
