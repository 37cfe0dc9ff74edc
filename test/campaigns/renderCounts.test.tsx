import { fireEvent, screen } from '@testing-library/react-native';

import * as switchModule from '@/components/Switch';
import { renderApp } from '@/test/helpers/renderApp';

import { listSwitchNames, waitUntilIdle } from './screenQueries';
import { buildLogin } from './shopLogin';

function buildNamedEntities(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => ({ name: `${prefix} ${index + 1}` }));
}

const LISTS = [
  { url: '/campaigns', prefix: 'Campaign', campaigns: buildNamedEntities('Campaign', 200) },
  {
    url: '/campaign/parent',
    prefix: 'Group',
    campaigns: [{ id: 'parent', name: 'Parent', adGroups: buildNamedEntities('Group', 1_000) }],
  },
  {
    url: '/ad-group/parent',
    prefix: 'Ad',
    campaigns: [{ adGroups: [{ id: 'parent', name: 'Parent', ads: buildNamedEntities('Ad', 1_000) }] }],
  },
];

afterEach(() => jest.restoreAllMocks());

test.each(LISTS)('mounts at most 40 rows of $url', async ({ url, prefix, campaigns }) => {
  await waitUntilIdle(await renderApp({ login: buildLogin(campaigns), initialUrl: url }));
  expect(listSwitchNames()).toContain(`${prefix} 1`);
  expect(listSwitchNames().length).toBeLessThanOrEqual(40);
});

test.each(LISTS)('renders no other row of $url for a toggle', async ({ url, prefix, campaigns }) => {
  const switchSpy = jest.spyOn(switchModule, 'Switch');
  const app = await renderApp({ login: buildLogin(campaigns), isPro: true, initialUrl: url });
  await waitUntilIdle(app);
  const name = `${prefix} 2`;
  const fault = app.reddit.addFault({ method: 'PATCH', type: 'hold' });
  switchSpy.mockClear();

  await fireEvent.press(screen.getByRole('switch', { name }));
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  await fault.matched;
  fault.release();
  await screen.findByText(new RegExp(`${name}.* paused`));
  await waitUntilIdle(app);

  const renderedRowNames = switchSpy.mock.calls.map(([{ label }]) => label).filter((label) => label !== 'Parent');
  expect([...new Set(renderedRowNames)]).toEqual([name]);
});
