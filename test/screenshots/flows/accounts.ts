import type { Flow } from '../flow';

export const ACCOUNT_FLOWS: Flow[] = [
  {
    name: 'agency',
    steps: [
      {
        name: 'choose-account',
        async run(app) {
          await app.authorize('agency');
          await app.press(/, [A-Z]{3}$/, 'radio');
        },
      },
      {
        name: 'accounts-checking',
        async run(app) {
          await app.press('Continue');
          await app.waitUntilSettled();
          await app.setApiState('pending');
          await app.becomePro();
          await app.press('switch account');
        },
      },
      {
        name: 'accounts',
        hasLargeText: true,
        async run(app) {
          await app.setApiState('working');
          await app.page.getByText('Partial total').waitFor({ state: 'hidden', timeout: 120_000 });
        },
      },
      { name: 'accounts-search-empty', run: (app) => app.fillField('Search accounts', 'zzz') },
      {
        name: 'needs-you-all',
        async run(app) {
          await app.press('Clear search');
          await app.press('need you in');
        },
      },
      {
        name: 'campaigns-after-switch',
        async run(app) {
          await app.press('Campaigns', 'tab');
          await app.press('switch account');
          await app.page.getByRole('radio', { name: /today/, checked: false }).first().click();
        },
      },
    ],
  },
];
