import { useSyncExternalStore } from 'react';
import { isReachable, watchReachability } from '@/services/reachability';

export function useIsReachable(): boolean {
  return useSyncExternalStore(watchReachability, isReachable);
}
