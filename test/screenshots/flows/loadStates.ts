import type { Driver } from '../createDriver';
import type { Flow, Step } from '../flow';

const CAMPAIGN_NAME = 'Subscription launch';
const AD_GROUP_NAME = 'Home baristas';

/** Returns the states of a screen whose data has never loaded. */
function listLoadSteps(screenName: string, getHref: (app: Driver) => string): Step[] {
  return [
    {
      name: `${screenName}-loading`,
      async run(app) {
        await app.setOffline(false);
        await app.navigateTo(getHref(app));
        await app.clearCache('pending');
      },
    },
    { name: `${screenName}-error`, run: (app) => app.clearCache('failing') },
    {
      name: `${screenName}-offline`,
      async run(app) {
        await app.setOffline(true);
        await app.clearCache('working');
      },
    },
  ];
}

export const LOAD_STATE_FLOWS: Flow[] = [
  {
    name: 'uncached-tabs',
    setUp: (app) => app.signIn('founder', { isPro: true }),
    steps: [
      ...listLoadSteps('home', () => '/'),
      ...listLoadSteps('needs-you', () => '/needs-you'),
      ...listLoadSteps('campaigns', () => '/campaigns'),
      ...listLoadSteps('accounts', () => '/accounts'),
    ],
  },
  {
    name: 'uncached-details',
    setUp: (app) => app.signIn('founder', { isPro: true }),
    steps: [
      // A campaign, an ad group and an ad share these three states.
      ...listLoadSteps('campaign', (app) => `/campaign/${app.getEntityId(CAMPAIGN_NAME)}`),
      ...listLoadSteps('history', () => '/history'),
      ...listLoadSteps('edit', (app) => `/edit?type=adGroup&id=${app.getEntityId(AD_GROUP_NAME)}`),
    ],
  },
  {
    name: 'cached',
    setUp: (app) => app.signIn('founder', { isPro: true }).then(app.waitUntilSettled),
    steps: [
      { name: 'home-offline', hasLargeText: true, run: (app) => app.setOffline(true) },
      { name: 'campaigns-offline', run: (app) => app.press('Campaigns', 'tab') },
      { name: 'ad-group-offline', run: (app) => app.navigateTo(`/ad-group/${app.getEntityId(AD_GROUP_NAME)}`) },
      {
        name: 'ad-group-loading',
        async run(app) {
          await app.refreshData('pending');
          await app.setOffline(false);
        },
      },
      { name: 'ad-group-error', run: (app) => app.refreshData('failing') },
      ...(['pending', 'failing'] as const).map((apiState): Step => ({
        name: `communities-${apiState === 'pending' ? 'loading' : 'error'}`,
        async run(app) {
          await app.navigateTo(`/communities?type=adGroup&id=${app.getEntityId(AD_GROUP_NAME)}`);
          await app.refreshData(apiState);
        },
      })),
      {
        name: 'home-refresh-failed',
        async run(app) {
          await app.page.evaluate('pacelight.router.dismissTo("/")');
          await app.refreshData('failing');
        },
      },
      {
        name: 'home-slow',
        async run(app) {
          await app.refreshData('throttled');
          await app.page.getByText('Slow to respond').first().waitFor({ state: 'attached' });
        },
      },
      {
        name: 'crash',
        expectedLog: /RangeError|Crash report/,
        async run(app) {
          await app.page.evaluate(`pacelight.runtime.queryClient.setQueriesData(
            { predicate: ({ queryKey }) => queryKey.includes('dailyTotals') },
            (dated) => ({ ...dated, value: [] }),
          )`);
          await app.page.getByText('Something went wrong').waitFor();
        },
      },
    ],
  },
];
