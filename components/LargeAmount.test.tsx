import { render, screen } from '@testing-library/react-native';

import { LargeAmount } from './LargeAmount';

const DIMMED_PART = /^[.,]/;

test.each([
  ['$1,284.60', '.60'],
  ['1.284,60 €', ',60 €'],
  ['₹1,28,460.50', '.50'],
])('sets the decimals of %s apart as %s', async (text, expectedDecimals) => {
  await render(<LargeAmount text={text} />);

  expect(screen.getByText(DIMMED_PART)).toHaveTextContent(expectedDecimals);
});

test('does not take a thousands group for decimals', async () => {
  await render(<LargeAmount text="¥28,755" />);

  expect(screen.queryByText(DIMMED_PART)).toBeNull();
});
