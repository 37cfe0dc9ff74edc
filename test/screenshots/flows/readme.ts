import type { Flow } from '../flow';

export const README_FLOW: Flow = {
  name: 'readme',
  steps: [
    { name: 'home', run: (app) => app.enterSampleMode({ isPro: true }) },
    { name: 'needs-you', run: (app) => app.press('Needs You', 'tab') },
    { name: 'campaigns', run: (app) => app.press('Campaigns', 'tab') },
    {
      name: 'ad-group',
      async run(app) {
        await app.press('Cold Brew Subscription');
        await app.press('Coffee lovers, US');
      },
    },
    {
      name: 'edit',
      async run(app) {
        await app.press('Edit');
        await app.press('+25%', 'radio');
      },
    },
  ],
};
