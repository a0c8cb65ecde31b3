import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** Whether the cart's sheet is open. Other screens open it with `?cart=open`. */
export function useSheetOpen(): [boolean, (open: boolean) => void] {
  const [open, setOpen] = useState(false);
  const isAskedFor = useLocalSearchParams<{ cart?: string }>().cart === 'open';

  function change(next: boolean): void {
    setOpen(next);
    if (isAskedFor) router.setParams({ cart: undefined });
  }

  return [open || isAskedFor, change];
}
