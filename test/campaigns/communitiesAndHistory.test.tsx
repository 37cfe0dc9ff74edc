import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

import { listRequests, pressButton, selectOption, waitUntilIdle } from './screenQueries';
import { buildLogin, SHOP_LOGIN } from './shopLogin';

describe('top communities', () => {
  function expectRows(expectedTexts: string[]) {
    const rows = screen.getAllByText(/^r\//).map((name) => name.parent?.parent);
    expect(rows).toHaveLength(expectedTexts.length);
    expectedTexts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
  }

  test('loads them with one report when opened, with spend, clicks and CPC', async () => {
    const app = await renderApp({ login: SHOP_LOGIN, initialUrl: '/ad-group/baristas' });
    await waitUntilIdle(app);
    app.reddit.clearRequests();

    await pressButton(/Top communities/);
    await waitUntilIdle(app);

    expect(listRequests(app)).toEqual(['report AD_GROUP_ID,COMMUNITY,DATE']);
    expectRows(['r/coffee$40.0080 clicks · CPC $0.50', 'r/espresso$10.005 clicks · CPC $2.00']);
  });

  test('ranks them by the spend of the selected range, without those of other campaigns', async () => {
    const app = await renderApp({ login: SHOP_LOGIN, initialUrl: '/communities?type=campaign&id=cafe' });
    await selectOption('7 days');
    await waitUntilIdle(app);
    expectRows(['r/espresso$60.0055 clicks · CPC $1.09', 'r/coffee$40.0080 clicks · CPC $0.50']);
  });

  test('says when the range has none', async () => {
    await renderApp({ login: SHOP_LOGIN, initialUrl: '/communities?type=campaign&id=winter' });
    expect(await screen.findByText('No community spend')).toBeOnTheScreen();
  });
});

describe('change history', () => {
  function buildChange(date: string, fieldName: string, before: string | null, after: string) {
    return {
      changed_at: `${date}T12:00:00Z`,
      field_name: fieldName,
      before_value: before,
      after_value: after,
      reddit_username: 'media_buyer',
    };
  }

  const login = buildLogin([
    {
      id: 'cafe',
      name: 'Café launch',
      history: [
        buildChange('2026-05-19', 'spend_cap', null, '500000000'),
        buildChange('2026-05-17', 'name', 'Draft', 'Café launch'),
      ],
      adGroups: [
        {
          id: 'baristas',
          name: 'Baristas',
          history: [buildChange('2026-06-16', 'goal_value', '80000000', '100000000')],
        },
      ],
    },
    {
      name: 'Tea sale',
      history: [
        buildChange('2026-06-15', 'configured_status', 'ACTIVE', 'PAUSED'),
        buildChange('2026-06-14', 'pacing_mode', 'STANDARD', 'FRONT_LOADED'),
      ],
    },
    { id: 'unchanged' },
  ]);

  async function expectChanges(expectedTexts: string[]) {
    const changes = await screen.findAllByText(/ from .* to /);
    expect(changes).toHaveLength(expectedTexts.length);
    expectedTexts.forEach((text, index) => expect(changes[index]).toHaveTextContent(text));
  }

  test('lists the last 30 days of the account in words, newest first', async () => {
    await renderApp({ login, initialUrl: '/history' });
    await expectChanges([
      'Budget from $80.00 to $100.00',
      'Status from On to Paused',
      'Pacing mode from Standard to Front loaded',
      'Spend cap from None to $500.00',
    ]);
  });

  test('limits the history of a campaign to it and its children', async () => {
    await renderApp({ login, initialUrl: '/campaign/cafe' });
    await pressButton(/Change history/);
    await expectChanges(['Budget from $80.00 to $100.00', 'Spend cap from None to $500.00']);
  });

  test('says who made a change and when, and opens its entity', async () => {
    const app = await renderApp({ login, initialUrl: '/history?type=campaign&id=cafe' });
    expect(await screen.findByText(/^\d+:\d\d\s[AP]M · Ad group · media_buyer$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Jun 16, 2026' })).toBeOnTheScreen();
    await pressButton(/Baristas/);
    expect(app.getPathname()).toBe('/ad-group/baristas');
  });

  test('says when nothing changed', async () => {
    await renderApp({ login, initialUrl: '/history?type=campaign&id=unchanged' });
    expect(await screen.findByText('No recent changes')).toBeOnTheScreen();
  });
});
