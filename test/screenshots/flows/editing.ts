import type { Flow } from '../flow';

export const EDITING_FLOWS: Flow[] = [
  {
    name: 'edit',
    setUp: (app) => app.signIn('founder', { isPro: true }),
    steps: [
      {
        name: 'ad-group',
        hasLargeText: true,
        async run(app) {
          await app.press('Needs You', 'tab');
          await app.press('Edit budget');
          await app.press('+25%', 'radio');
        },
      },
      { name: 'invalid', run: (app) => app.fillField('Daily budget', '12.345') },
      {
        name: 'offline',
        async run(app) {
          await app.fillField('Daily budget', '30');
          await app.setOffline(true);
        },
      },
      {
        name: 'refused',
        async run(app) {
          await app.setOffline(false);
          const path = `/${app.getEntityId('Cart abandoners')}$`;
          app.reddit.addFault({ method: 'PATCH', path, type: 'status', status: 403 });
          await app.press('Save');
          await app.page.getByText('Couldn’t save').waitFor();
        },
      },
      {
        name: 'conflict',
        async run(app) {
          app.reddit.changeEntity(app.getEntityId('Cart abandoners'), { goal_value: 28e6 });
          await app.press('Save');
          await app.findControl('button', 'Replace it').waitFor();
        },
      },
      {
        name: 'large-increase',
        hasLargeText: true,
        async run(app) {
          await app.press('Keep editing');
          await app.fillField('Daily budget', '250');
          await app.press('Save');
        },
      },
      {
        name: 'discard',
        async run(app) {
          await app.press('Keep editing');
          await app.press('Close');
        },
      },
      {
        name: 'spend-cap',
        async run(app) {
          await app.leaveScreen('Discard');
          await app.press('Campaigns', 'tab');
          await app.press('Retargeting');
          await app.press('Edit');
        },
      },
      {
        name: 'lifetime-budget',
        async run(app) {
          await app.leaveScreen();
          await app.leaveScreen();
          await app.press('Gift boxes');
          await app.press('Edit');
        },
      },
    ],
  },
  {
    name: 'switch',
    setUp: (app) => app.signIn('founder', { isPro: true }).then(() => app.press('Campaigns', 'tab')),
    steps: [
      { name: 'turn-on', hasLargeText: true, run: (app) => app.press('Brewing guides', 'switch') },
      {
        name: 'pause-failed',
        isTransient: true,
        async run(app) {
          if (await app.findControl('button', 'Cancel').isVisible()) await app.leaveScreen('Cancel');
          const path = `/${app.getEntityId('Subscription launch')}$`;
          app.reddit.addFault({ method: 'PATCH', path, type: 'status', status: 403 });
          await app.press('Subscription launch', 'switch');
          await app.page.getByText('Couldn’t pause').waitFor();
        },
      },
      {
        name: 'paused',
        isTransient: true,
        async run(app) {
          await app.page.getByRole('switch', { checked: true }).first().dispatchEvent('click');
          await app.page.getByText(/ paused$/).waitFor();
        },
      },
      {
        name: 'turn-on-already-on',
        run: (app) => app.navigateTo(`/turn-on?type=adGroup&id=${app.getEntityId('Home baristas')}`),
      },
    ],
  },
];
