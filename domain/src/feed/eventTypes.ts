import { grants, type Area, type Scope } from '../apiKeys/scopes';
import type { ChangeAction, ChangeKind } from '../changes';

/** The kinds of record that the feed and webhooks carry: the area whose read scope opens each, and what befalls it. */
const feedKinds = {
  product: { area: 'products', actions: ['created', 'updated'] },
  category: { area: 'products', actions: ['created', 'updated', 'deleted'] },
  link: { area: 'links', actions: ['created', 'updated'] },
  order: { area: 'orders', actions: ['created', 'updated'] },
  program: { area: 'programs', actions: ['created', 'updated'] },
  registration: { area: 'programs', actions: ['created', 'updated'] },
  stockReport: { area: 'stock', actions: ['created', 'updated'] },
  countRequest: { area: 'stock', actions: ['created'] },
  delivery: { area: 'stock', actions: ['created', 'updated'] },
  ledger: { area: 'ledger', actions: ['created'] },
  post: { area: 'posts', actions: ['created', 'updated', 'deleted'] },
  survey: { area: 'surveys', actions: ['created', 'updated'] },
  surveyResponse: { area: 'surveys', actions: ['created'] },
  issue: { area: 'issues', actions: ['created', 'updated'] },
  message: { area: 'issues', actions: ['created'] },
} as const satisfies Partial<Record<ChangeKind, { area: Area; actions: ChangeAction[] }>>;

export type FeedKind = keyof typeof feedKinds;
export type EventType = `${FeedKind}.${ChangeAction}`;

const allKinds = Object.keys(feedKinds) as FeedKind[];

export const isFeedKind = (kind: string): kind is FeedKind => kind in feedKinds;
export const kindOf = (type: EventType): FeedKind => type.split('.')[0] as FeedKind;
export const scopeToRead = (kind: FeedKind): Scope => `${feedKinds[kind].area}:read`;

export const eventTypes = allKinds.flatMap((kind) =>
  feedKinds[kind].actions.map((action): EventType => `${kind}.${action}`),
);

/** A person has no scopes, and sees every kind. */
export const kindsOpenTo = (scopes: readonly Scope[] = ['*']): FeedKind[] =>
  allKinds.filter((kind) => grants(scopes, scopeToRead(kind)));
