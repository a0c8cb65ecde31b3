/** The parts of the API that a key can be given, each to read and to write. */
export const areas = [
  'products',
  'links',
  'orders',
  'programs',
  'stock',
  'ledger',
  'posts',
  'surveys',
  'issues',
  'webhooks',
] as const;
export type Area = (typeof areas)[number];

export type Scope = '*' | `${Area}:${'read' | 'write'}`;

export const grants = (scopes: readonly Scope[], needed: Scope): boolean =>
  scopes.includes('*') || scopes.includes(needed);
