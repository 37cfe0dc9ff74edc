import type { Flow } from '../flow';

/** Excludes the header button, because the account has the same name as its first campaign. */
const LONG_NAME = /^Internationale(?!.*switch account)/;

export const EXTREME_FLOWS: Flow[] = [
  {
    name: 'extreme',
    locale: 'de-DE',
    setUp: (app) => app.signIn('extreme', { isPro: true }),
    steps: [
      { name: 'home', hasLargeText: true, run: (app) => app.press('Home', 'tab') },
      { name: 'needs-you', run: (app) => app.press('Needs You', 'tab') },
      { name: 'campaigns', run: (app) => app.press('Campaigns', 'tab').then(() => app.press('30 days', 'radio')) },
      { name: 'campaign', hasLargeText: true, run: (app) => app.press(LONG_NAME) },
      { name: 'ad-group', run: (app) => app.press(LONG_NAME) },
      { name: 'edit', run: (app) => app.press('Edit') },
      { name: 'ad', run: (app) => app.leaveScreen().then(() => app.press(LONG_NAME)) },
      {
        name: 'over-budget',
        async run(app) {
          await app.page.evaluate('pacelight.router.dismissTo("/campaigns")');
          await app.press('Mega sale');
          await app.press(/^🚀/);
        },
      },
      {
        name: 'turn-on',
        async run(app) {
          await app.page.evaluate('pacelight.router.dismissTo("/campaigns")');
          await app.press(LONG_NAME, 'switch');
          await app.page.getByText(/ paused$/).waitFor();
          await app.press(LONG_NAME, 'switch');
        },
      },
      { name: 'widgets', run: (app) => app.leaveScreen('Cancel').then(() => app.navigateTo('/widgets')) },
      { name: 'accounts', run: (app) => app.leaveScreen().then(() => app.navigateTo('/accounts')) },
      { name: 'yen-campaigns', run: (app) => app.press('東京', 'radio') },
      { name: 'yen-home', run: (app) => app.press('Home', 'tab') },
    ],
  },
];
