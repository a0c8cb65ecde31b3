import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { api, markAllStale } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { OutletHome } from './OutletHome';
import { SupplierHome } from './SupplierHome';

export function HomeScreen(): ReactElement {
  const { organization, side } = useSession();
  const dispatch = useAppDispatch();

  function refresh(): Promise<unknown> {
    dispatch(markAllStale);
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen section="home" subtitle={organization?.name} onRefresh={refresh}>
      {side === 'supplier' ? <SupplierHome /> : <OutletHome />}
    </Screen>
  );
}
