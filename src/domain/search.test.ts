import { filterByTerms, normalizeText, parseSearchTerms } from './search';

const isMatch = (searchText, name) =>
  filterByTerms([{ searchText: normalizeText(name) }], parseSearchTerms(searchText)).length === 1;

it.each([
  ['clementine', 'Clémentines'],
  ['MILK oat', 'Oat milk'],
  ['(', 'Rice (5 kg)'],
  ['  ', 'Oat milk'],
  ['baker’s', "Baker's yeast"],
  ['smorrebrod', 'Smørrebrød'],
  ['ｺｰﾋｰ', 'ドリップコーヒー'],
  ['ارز ٥', 'أَرز 5 كغ'],
])('finds %j in %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(true);
});

it.each([
  ['.*', 'Oat milk'],
  ['oat soy', 'Oat milk'],
])('does not find %j in %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(false);
});
