import { screen } from '@testing-library/react-native';

import { Switch } from '@/components/Switch';
import { renderApp } from '@/test/helpers/renderApp';

import { pressSwitch } from './shopApp';

jest.mock('@/components/Switch', () => ({ Switch: jest.fn(jest.requireActual('@/components/Switch').Switch) }));

test('pausing one of 200 campaigns renders no other switch', async () => {
  const campaigns = Array.from({ length: 200 }, (_, index) => ({
    name: `Campaign ${index}`,
    records: [{ hour: '2026-06-17T09:00:00Z', spend: (200 - index) * 1e4 }],
  }));
  await renderApp({ login: { id: 'many', accounts: [{ campaigns }] }, isPro: true, initialUrl: '/campaigns' });
  await screen.findByText('$2.00');
  Switch.mockClear();

  await pressSwitch('Campaign 1');
  await screen.findByText('Campaign 1 paused');

  expect(new Set(Switch.mock.calls.map(([{ label }]) => label))).toEqual(new Set(['Campaign 1']));
});
