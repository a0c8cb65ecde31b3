import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { DiscardGuard } from './DiscardGuard';

interface Props {
  isDirty: boolean;
  isSaved: boolean;
  to: Extract<Href, string>;
}

/** Guards an editor's unsaved typing. After the save it leaves, which must wait until the guard has been lifted. */
export function LeaveWhenSaved({ isDirty, isSaved, to }: Props): ReactElement {
  useEffect(() => {
    if (isSaved) router.dismissTo(to);
  }, [isSaved, to]);
  return <DiscardGuard when={isDirty && !isSaved} />;
}
