import { getNameComparator } from './nameComparator';

const listSortedNames = (entities, locale) => [...entities].sort(getNameComparator(locale)).map(({ name }) => name);

test('orders the same entities by the rules of each locale', () => {
  const entities = [{ name: 'Zebra' }, { name: 'Äpple' }];
  expect(listSortedNames(entities, 'de-DE')).toEqual(['Äpple', 'Zebra']);
  expect(listSortedNames(entities, 'sv-SE')).toEqual(['Zebra', 'Äpple']);
});

test('orders a renamed entity by its new name', () => {
  const unchanged = { name: 'Sale 5' };
  expect(listSortedNames([{ name: 'Sale 2' }, unchanged], 'en-US')).toEqual(['Sale 2', 'Sale 5']);
  expect(listSortedNames([{ name: 'Sale 10' }, unchanged], 'en-US')).toEqual(['Sale 5', 'Sale 10']);
});
