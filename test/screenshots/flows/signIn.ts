import type { Flow } from '../flow';

export const SIGN_IN_FLOWS: Flow[] = [
  {
    name: 'sign-in',
    steps: [
      { name: 'welcome', hasLargeText: true, run: (app) => app.findControl('button', 'Connect account').waitFor() },
      {
        name: 'finishing',
        async run(app) {
          await app.page.route('**/exchangeCode', () => undefined);
          await app.authorize('founder');
          await app.findControl('button', 'Finishing sign-in').waitFor();
        },
      },
      { name: 'failed', run: (app) => app.page.getByText('Couldn’t finish sign-in').waitFor() },
    ],
  },
  {
    name: 'first-run',
    steps: [
      {
        name: 'accounts-loading',
        async run(app) {
          await app.setApiState('pending');
          await app.authorize('founder');
          await app.findControl('progressbar', 'Loading accounts').waitFor();
        },
      },
      { name: 'accounts-error', run: (app) => app.clearCache('failing') },
      {
        name: 'choose-account',
        hasLargeText: true,
        async run(app) {
          await app.clearCache('working');
          await app.press('Fernwood Coffee', 'radio');
        },
      },
      {
        name: 'reconnect',
        async run(app) {
          await app.press('Continue');
          await app.waitUntilSettled();
          app.reddit.revokeTokens(app.loginId);
          await app.refreshData('working');
          await app.page.getByText('Please reconnect.').waitFor();
        },
      },
    ],
  },
  {
    name: 'no-accounts',
    steps: [
      {
        name: 'choose-account',
        async run(app) {
          await app.authorize('no-accounts');
          await app.page.getByText('No ad accounts yet').waitFor();
        },
      },
    ],
  },
];
