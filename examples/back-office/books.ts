import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Schemas } from './api';

/** The server's records by id, as they stood at `cursor`. */
export interface Copy {
  cursor?: string;
  links: Record<string, Schemas['Link']>;
  orders: Record<string, Schemas['Order']>;
  entries: Record<string, Schemas['LedgerEntry']>;
}

export type Invoice = Schemas['NewLedgerEntry'] & { linkId: string; externalId: string };

export interface Books {
  copy: Copy;
  /** The back office's own, by their `externalId`. */
  invoices: Record<string, Invoice>;
}

const { BOOKS = 'back-office.json' } = process.env;

export const emptyCopy = (): Copy => ({ links: {}, orders: {}, entries: {} });

export const loadBooks = (): Books =>
  existsSync(BOOKS) ? (JSON.parse(readFileSync(BOOKS, 'utf8')) as Books) : { copy: emptyCopy(), invoices: {} };

/** All or nothing, as a database's transaction would be: the cursor is never saved without the records before it. */
export function saveBooks(books: Books): void {
  writeFileSync(`${BOOKS}.new`, JSON.stringify(books, null, 2), { flush: true });
  renameSync(`${BOOKS}.new`, BOOKS);
}
