import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { api } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';

export function HomeScreen(): ReactElement {
  const { organization } = useSession();
  const dispatch = useAppDispatch();
  return (
    <Screen
      section="home"
      subtitle={organization?.name}
      onRefresh={() => dispatch(api.util.invalidateTags(['order', 'link', 'product']))}
    >
      {null}
    </Screen>
  );
}
