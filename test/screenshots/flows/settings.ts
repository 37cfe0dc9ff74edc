import type { Driver } from '../createDriver';
import type { Flow } from '../flow';

async function startPurchase(app: Driver, outcome: string): Promise<void> {
  await app.page.evaluate(`pacelight.store.setNextOutcome('${outcome}')`);
  await app.press('free trial');
}

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings',
    setUp: (app) => app.signIn('founder'),
    steps: [
      { name: 'free', run: (app) => app.press('Settings', 'tab') },
      { name: 'alerts-free', run: (app) => app.navigateTo('/alerts') },
      { name: 'widgets-free', run: (app) => app.leaveScreen().then(() => app.navigateTo('/widgets')) },
      { name: 'pro', hasLargeText: true, run: (app) => app.leaveScreen().then(app.becomePro) },
      { name: 'alerts', hasLargeText: true, run: (app) => app.press('Alerts') },
      {
        name: 'alerts-denied',
        async run(app) {
          await app.page.evaluate(`pacelight.alerts.permissionStatus = 'denied'`);
          await app.refreshData('working');
        },
      },
      { name: 'widgets', hasLargeText: true, run: (app) => app.leaveScreen().then(() => app.press('Widgets')) },
      { name: 'privacy', run: (app) => app.leaveScreen().then(() => app.press('How your data is handled')) },
      {
        name: 'delete-account',
        hasLargeText: true,
        run: (app) => app.leaveScreen().then(() => app.press('Delete account')),
      },
    ],
  },
  {
    name: 'paywall',
    setUp: (app) => app.signIn('founder'),
    steps: [
      {
        name: 'plans',
        hasLargeText: true,
        run: (app) => app.press('Campaigns', 'tab').then(() => app.press('Retargeting', 'switch')),
      },
      { name: 'nothing-to-restore', run: (app) => app.press('Restore') },
      { name: 'declined', run: (app) => startPurchase(app, 'deny') },
      { name: 'offline', run: (app) => app.setOffline(true) },
      {
        name: 'store-unavailable',
        async run(app) {
          await app.setOffline(false);
          await app.leaveScreen();
          await app.page.evaluate('pacelight.store.setAvailable(false)');
          await app.navigateTo('/paywall');
          await app.clearCache('working');
        },
      },
      {
        name: 'pending',
        async run(app) {
          await app.page.evaluate('pacelight.store.setAvailable(true)');
          await app.clearCache('working');
          await startPurchase(app, 'pending');
          await app.page.getByText('Waiting for approval').waitFor();
        },
      },
      {
        name: 'subscribed',
        async run(app) {
          await app.page.evaluate('pacelight.store.approvePendingPurchase()');
          await app.page.getByText('You have Pacelight Pro').waitFor();
        },
      },
    ],
  },
  {
    name: 'sample-free',
    setUp: (app) => app.enterSampleMode(),
    steps: [
      { name: 'home', run: (app) => app.press('Home', 'tab') },
      { name: 'settings', run: (app) => app.press('Settings', 'tab') },
      { name: 'paywall', run: (app) => app.press('Get Pacelight Pro') },
      { name: 'alerts', run: (app) => app.leaveScreen('Try Pro').then(() => app.press('Alerts')) },
    ],
  },
];
