import type { ChangeEvent } from '@sro/domain/changes';
import type { Side } from '@sro/domain/organizations/schemas';
import { allowIconBadge, setIconBadge } from './iconBadge';
import { notificationsOf } from './notificationsOf';
import type { PushGateway, PushNotification } from './PushGateway';

const listeners = new Set<(notification: PushNotification) => void>();
let ownOrgId: string | undefined;
let badge = 0;

/** Needs no vendor, and so reaches only an open app. Its token is the id of the person's business. */
export const pushGateway: PushGateway = {
  async register(token) {
    ownOrgId = token;
    // A count that was set while the question was open did not show.
    if (await allowIconBadge()) await setIconBadge(badge);
  },
  onNotification(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async setBadge(count) {
    badge = count;
    await setIconBadge(count);
  },
};

/** Turns what the socket hears of the other side's work into notifications. */
export function pushLocally(events: ChangeEvent[], side: Side): void {
  for (const notification of notificationsOf(
    events.filter(({ byOrgId }) => byOrgId !== ownOrgId),
    side,
  )) {
    for (const listener of listeners) listener(notification);
  }
}
