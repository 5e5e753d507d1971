import { matchesSearch } from './search';

test.each([
  ['Café Río', 'CAFE rio'],
  ['Cafe Rio', 'café'],
  ['St. Mary’s School', "mary's"],
  ['Oak St & 5th', '5th oak'],
  ['東京駅', '京'],
  ['Elm Park', '  '],
])('finds "%s" by "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test.each([
  ['Elm Park', 'elm road'],
  ['Elm Park', '.*'],
])('does not find "%s" by "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(false);
});
