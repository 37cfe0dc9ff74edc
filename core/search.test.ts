import { searchByName } from './search';

function searchNames(names: string[], searchText: string) {
  const items = names.map((name) => ({ name }));
  return searchByName(items, searchText).map((item) => item.name);
}

test.each([
  ['case', 'Cold Brew', 'COLD b'],
  ['an accent in the name', 'Café crème', 'cafe creme'],
  ['an accent in the search text', 'Cafe', 'café'],
  ['the normalization form', 'Cafe\u0301', 'Caf\u00e9'],
  ['a letter without a decomposition', 'Łódź Straße Ørsted', 'lodz strasse orsted'],
  ['the dot of a Turkish capital I', 'İstanbul', 'istanbul'],
  ['a typographic apostrophe', "Mother's Day", 'mother’s'],
  ['full-width letters', 'ＳＡＬＥ', 'sale'],
  ['word order and extra spaces', 'Holiday Gift Boxes', '  boxes   holiday '],
])('ignores %s', (_, name, searchText) => {
  expect(searchNames([name, 'Other'], searchText)).toEqual([name]);
});

test('requires every word', () => {
  expect(searchNames(['Gift cards', 'Gift boxes'], 'gift box')).toEqual(['Gift boxes']);
});

test('treats regular expression syntax as text', () => {
  expect(searchNames(['Sale (50%)', 'Sale'], '(50')).toEqual(['Sale (50%)']);
});

test('returns every item for a blank search text', () => {
  expect(searchNames(['A', 'B'], ' ')).toEqual(['A', 'B']);
});
