import type { Problem } from './errors';
import type { ChatEvents } from './issues/events';

export const changeKinds = [
  'organization',
  'member',
  'invite',
  'session',
  'apiKey',
  'webhook',
  'link',
  'category',
  'product',
  'order',
  'program',
  'registration',
  'ledger',
  'post',
  'survey',
  'surveyResponse',
  'stockReport',
  'countRequest',
  'stockSettings',
  'delivery',
  'issue',
  'message',
  'badge',
] as const;
export type ChangeKind = (typeof changeKinds)[number];
export type ChangeAction = 'created' | 'updated' | 'deleted';

/** Enough to raise a toast. An order's has its `number` and `status`. */
export type Notice = Record<string, string>;

/** What a socket hears of a change. The record itself is read through the API. */
export interface ChangeEvent {
  kind: ChangeKind;
  action: ChangeAction;
  id: string;
  /** The organisation that made the change, so that a side can skip toasts for its own work. */
  byOrgId: string | null;
  notice: Notice | null;
}

export interface ServerEvents extends ChatEvents {
  changes: (events: ChangeEvent[]) => void;
  /** Why an event that asked for no acknowledgement was turned down. */
  refused: (problem: Problem) => void;
}
