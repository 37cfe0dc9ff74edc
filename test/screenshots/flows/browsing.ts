import type { Flow } from '../flow';

export const BROWSING_FLOWS: Flow[] = [
  {
    name: 'sample',
    setUp: (app) => app.enterSampleMode({ isPro: true }),
    steps: [
      { name: 'home', hasLargeText: true, run: (app) => app.press('Home', 'tab') },
      { name: 'home-earlier-day', run: (app) => app.page.getByRole('radio').nth(3).click() },
      { name: 'needs-you', hasLargeText: true, run: (app) => app.press('Needs You', 'tab') },
      { name: 'campaigns', hasLargeText: true, run: (app) => app.press('Campaigns', 'tab') },
      { name: 'sort', hasLargeText: true, run: (app) => app.press('Sort by') },
      {
        name: 'share',
        async run(app) {
          await app.leaveScreen();
          await app.press('Share');
        },
      },
      {
        name: 'search-empty',
        async run(app) {
          await app.leaveScreen();
          await app.press('Search');
          await app.fillField('Search campaigns', 'tea');
        },
      },
      {
        name: 'campaign',
        hasLargeText: true,
        async run(app) {
          await app.press('Cancel');
          await app.press('30 days', 'radio');
          await app.press('Cold Brew Subscription');
        },
      },
      { name: 'campaign-selected-bar', run: (app) => app.press('Spend by date', 'slider') },
      { name: 'communities', hasLargeText: true, run: (app) => app.press('Top communities') },
      {
        name: 'ad-group',
        hasLargeText: true,
        async run(app) {
          await app.leaveScreen();
          await app.press('Today', 'radio');
          await app.press('Coffee lovers, US');
        },
      },
      { name: 'ad-rejected', hasLargeText: true, run: (app) => app.press('Morning ritual video') },
      { name: 'campaign-held', run: (app) => app.navigateTo('/campaign/sample-spring-launch') },
      { name: 'history', hasLargeText: true, run: (app) => app.navigateTo('/history') },
    ],
  },
  {
    name: 'free',
    setUp: (app) => app.signIn('founder'),
    steps: [
      { name: 'home', run: (app) => app.press('Home', 'tab') },
      { name: 'accounts', run: (app) => app.press('view account') },
      {
        name: 'needs-you',
        async run(app) {
          await app.leaveScreen();
          await app.press('See all');
        },
      },
      { name: 'campaigns', run: (app) => app.press('Campaigns', 'tab') },
      { name: 'campaign', run: (app) => app.press('Cold brew kits') },
      { name: 'ad-group', run: (app) => app.press('Lookalikes') },
      { name: 'ad', run: (app) => app.press(/\d clicks?$/) },
      { name: 'not-found', run: (app) => app.navigateTo('/campaign/deleted') },
      { name: 'unknown-link', run: (app) => app.navigateTo('/unknown') },
    ],
  },
  {
    name: 'empty',
    setUp: (app) => app.signIn('empty'),
    steps: [
      { name: 'home', run: (app) => app.press('Home', 'tab') },
      { name: 'needs-you', run: (app) => app.press('Needs You', 'tab') },
      { name: 'campaigns', run: (app) => app.press('Campaigns', 'tab') },
      { name: 'history', run: (app) => app.navigateTo('/history') },
    ],
  },
  {
    name: 'unfunded',
    setUp: (app) => app.signIn('unfunded'),
    steps: [
      { name: 'home', run: (app) => app.press('Home', 'tab') },
      { name: 'needs-you', run: (app) => app.press('Needs You', 'tab') },
      { name: 'campaigns', run: (app) => app.press('Campaigns', 'tab') },
      {
        name: 'communities-empty',
        run: (app) => app.navigateTo(`/communities?type=campaign&id=${app.getEntityId('Store opening')}`),
      },
    ],
  },
];
