import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Spins only for a refresh that the person asked for, not for those that run behind. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);

  async function pull(): Promise<void> {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return refresh && <RefreshControl refreshing={refreshing} onRefresh={() => void pull()} />;
}
