import { router } from 'expo-router';

/** Goes to a supplier's catalogue with its cart open, from a tab or from a screen pushed over the tabs. */
export function showCart(supplierId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/catalogue', params: { supplierId, cart: 'open' } });
}
