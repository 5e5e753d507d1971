import { useMemo } from 'react';

import { createSearchMatcher, normalizeSearchText } from '../helpers/search';
import { compareSortKeys, getSortKey } from '../helpers/sorting';

/**
 * Returns the items that match searchText, ordered by their text. Sorting and normalizing run once
 * per list, not per keystroke, so getText must be a stable function.
 */
export function useSearchResults<Item>(
  items: readonly Item[] | undefined,
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const entries = useMemo(
    () =>
      (items ?? [])
        .map(item => ({ item, text: normalizeSearchText(getText(item)) }))
        .map(entry => ({ ...entry, sortKey: getSortKey(entry.text) }))
        .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey)),
    [items, getText],
  );
  return useMemo(() => {
    const isMatch = createSearchMatcher(searchText);
    return entries.filter(entry => isMatch(entry.text)).map(entry => entry.item);
  }, [entries, searchText]);
}
