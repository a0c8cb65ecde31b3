import { sql } from 'drizzle-orm';
import { organizations } from '../../schema/organizations';

/** For a select that has the supplier as `organizations`. A supplier always has both. */
export const supplierTerms = {
  currency: sql<string>`${organizations.currency}`,
  timeZone: sql<string>`${organizations.timeZone}`,
};
