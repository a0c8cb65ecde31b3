import { matchesSearch, searchText, searchWords } from '@sro/domain/search';
import { useMemo } from 'react';

/** The items that match a search, by the server's rule. Define `wordsOf` outside the component. */
export function useMatches<Item>(
  items: readonly Item[],
  wordsOf: (item: Item) => string,
  search: string,
): readonly Item[] {
  return useMemo(() => {
    const words = searchWords(search);
    return words.length === 0 ? items : items.filter((item) => matchesSearch(searchText(wordsOf(item)), words));
  }, [items, wordsOf, search]);
}
