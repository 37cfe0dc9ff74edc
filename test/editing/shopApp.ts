import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

const CURRENT_TIME = '2026-06-17T14:30:00Z';
const TODAY_HOUR = '2026-06-17T09:00:00Z';

const CAMPAIGNS = [
  {
    id: 'c1',
    name: 'Spring Sale',
    spend_cap: 5000e6,
    created_at: '2026-01-05T00:00:00Z',
    adGroups: [
      {
        id: 'g1',
        name: 'Coffee lovers',
        goal_value: 100e6,
        bid_value: 853_400,
        ads: [{ id: 'ad1', name: 'Morning video', records: [{ hour: TODAY_HOUR, spend: 92e6, impressions: 900 }] }],
      },
      {
        id: 'g2',
        name: 'Long run',
        goal_type: 'LIFETIME_SPEND',
        goal_value: 1000e6,
        records: [
          { hour: '2026-02-01T09:00:00Z', spend: 600e6 },
          { hour: TODAY_HOUR, spend: 40e6 },
        ],
      },
    ],
  },
  {
    id: 'c2',
    name: 'Holiday Boxes',
    configured_status: 'PAUSED',
    adGroups: [
      {
        id: 'g3',
        name: 'Gift givers',
        goal_value: 150e6,
        ads: [{ id: 'ad2', name: 'Box photo', configured_status: 'PAUSED' }],
      },
      { id: 'g4', name: 'Offices', goal_value: 100e6 },
      { id: 'g5', name: 'Last year', goal_value: 70e6, configured_status: 'PAUSED' },
    ],
  },
  {
    id: 'c3',
    name: 'Optimized',
    is_campaign_budget_optimization: true,
    goal_type: 'LIFETIME_SPEND',
    goal_value: 3000e6,
    adGroups: [{ id: 'g6', name: 'Shared pool' }],
  },
];

const ACCOUNTS = [
  { id: 'a2_shop', name: 'Shop', campaigns: CAMPAIGNS },
  {
    id: 'a2_berlin',
    name: 'Berlin',
    currency: 'EUR',
    campaigns: [
      {
        id: 'c9',
        name: 'Herbst',
        configured_status: 'PAUSED',
        adGroups: [{ id: 'g9', name: 'Leser', goal_value: 1200e6 }],
      },
    ],
  },
];

/** Renders the app at `initialUrl` for a Pro user of the accounts above, unless `options` says otherwise. */
export function renderShopApp(initialUrl, { isReadOnly = false, ...options } = {}) {
  const login = { id: 'shop', isReadOnly, accounts: ACCOUNTS };
  return renderApp({ login, isPro: true, currentTime: CURRENT_TIME, initialUrl, ...options });
}

/** Lists each PATCH that the simulator received, as [path, changed fields]. */
export function listWrites({ reddit }) {
  return reddit.requests.filter(({ method }) => method === 'PATCH').map(({ path, body }) => [path, body.data]);
}

export const findSwitch = (name) => screen.findByRole('switch', { name });
export const getButton = (name) => screen.getByRole('button', { name });
export const pressSwitch = async (name) => fireEvent.press(await findSwitch(name));
export const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
export const typeAmount = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const waitForPathname = (app, pathname) => waitFor(() => expect(app.getPathname()).toBe(pathname));

/** Opens a campaign's or an ad group's screen and then its edit sheet. */
export async function openEditSheet(detailUrl, options) {
  const app = await renderShopApp(detailUrl, options);
  await pressButton(/^Edit/);
  await screen.findByRole('button', { name: 'Save' });
  return app;
}
