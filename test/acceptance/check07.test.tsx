import { screen } from '@testing-library/react-native';

import { getButton, listWrites, openEditSheet, pressButton, typeAmount } from '@/test/editing/shopApp';

test.each([
  ['0', 'Enter an amount above 0.'],
  ['12.345', 'Use at most two decimals, or leave out the thousands separator.'],
])('check 7: a daily budget of %s disables Save with an inline message', async (text, message) => {
  const app = await openEditSheet('/ad-group/g1');
  await typeAmount('Daily budget', '120');
  expect(getButton('Save')).toBeEnabled();

  await typeAmount('Daily budget', text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
  expect(listWrites(app)).toEqual([]);
});
