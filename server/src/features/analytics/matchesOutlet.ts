import { or, type SQL } from 'drizzle-orm';
import { hasWords } from '../../platform/database/hasWords';
import { links } from '../../schema/links';
import { organizations } from '../../schema/organizations';

/** For a select that joins a link with its outlet. The supplier may know it by its own name for it, or its back-office id. */
export const matchesOutlet = (q: string | undefined): SQL | undefined =>
  or(hasWords(organizations.searchText, q), hasWords(links.searchText, q));
