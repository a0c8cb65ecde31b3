import { api, dataOf, type Schemas } from './api';
import { emptyCopy, saveBooks, type Books, type Copy } from './books';
import { pushMasterData } from './pushMasterData';

const PAGE_SIZE = 500;

/** `data` is the whole record, so taking an entry twice does no harm. */
function take(copy: Copy, change: Schemas['Change']): void {
  switch (change.type) {
    case 'link.created':
    case 'link.updated':
      copy.links[change.data.id] = change.data;
      break;
    case 'order.created':
    case 'order.updated':
      copy.orders[change.data.id] = change.data;
      break;
    case 'ledger.created':
      copy.entries[change.data.id] = change.data;
  }
}

/** Reads from the saved cursor until it has caught up. */
export async function followFeed(books: Books): Promise<void> {
  for (;;) {
    const answer = await api.GET('/changes', { params: { query: { cursor: books.copy.cursor, limit: PAGE_SIZE } } });
    if (answer.error?.code === 'cursor-gone') {
      console.log('The server was restored from a backup. Sending our records again, and reading from the start.');
      await pushMasterData();
      books.copy = emptyCopy();
      continue;
    }
    const { items, nextCursor } = dataOf(answer);
    if (nextCursor === books.copy.cursor) return;
    for (const change of items) take(books.copy, change);
    books.copy.cursor = nextCursor;
    saveBooks(books);
    if (items.length < PAGE_SIZE) return;
  }
}
