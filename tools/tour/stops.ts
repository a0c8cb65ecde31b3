import { outletStops } from './outletStops';
import { stop } from './Stop';
import { supplierStops } from './supplierStops';

/**
 * Who walks the tour, and where. A newcomer has no business yet, and `forgetful` has signed in with a code. `desk` is
 * the supplier again, on the screens that a wide window lays out differently.
 */
export const stops = {
  visitor: [
    stop('sign-in', '/sign-in'),
    stop('sign-in-refused', '/sign-in', 'auth.signIn'),
    stop('sign-in-code', '/sign-in', 'auth.useCode'),
    stop('sign-up', '/sign-up'),
    stop('invite', '/invite?token={invitation}'),
  ],
  newcomer: [
    stop('onboarding', '/onboarding'),
    stop('onboarding-supplier', '/onboarding', 'onboarding.kinds.supplier.label'),
  ],
  forgetful: [stop('new-password', '/new-password')],
  outlet: outletStops,
  supplier: supplierStops,
  desk: supplierStops.filter(({ name }) => ['home', 'orders-first', 'review'].includes(name)),
};

export type Walker = keyof typeof stops;
export const walkers = Object.keys(stops) as Walker[];
