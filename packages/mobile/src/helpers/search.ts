const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2019]/g;

/** Removes case, accents and apostrophes, so that "cafe" matches "Café". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(APOSTROPHES, '').toLowerCase();
}

/** Returns a predicate for normalized text that contains every word of searchText, in any order. */
export function createSearchMatcher(searchText: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(searchText).trim().split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

export function matchesSearch(text: string, searchText: string): boolean {
  return createSearchMatcher(searchText)(normalizeSearchText(text));
}
