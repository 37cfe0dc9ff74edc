import { screen } from '@testing-library/react-native';

import { getButton, listWrites, pressButton, pressSwitch, renderShopApp, typeAmount, waitForPathname } from './shopApp';

describe('a free user', () => {
  test.each([
    ['/campaigns', 'Spring Sale', pressSwitch],
    ['/campaigns', 'Holiday Boxes', pressSwitch],
    ['/campaign/c1', 'Spring Sale', pressSwitch],
    ['/campaign/c1', 'Coffee lovers', pressSwitch],
    ['/campaign/c1', 'Edit, needs Pacelight Pro', pressButton],
    ['/ad-group/g1', 'Coffee lovers', pressSwitch],
    ['/ad-group/g1', 'Morning video', pressSwitch],
    ['/ad-group/g1', 'Edit, needs Pacelight Pro', pressButton],
    ['/ad/ad1', 'Morning video', pressSwitch],
    ['/needs-you', 'Pause Coffee lovers, needs Pacelight Pro', pressButton],
    ['/needs-you', 'Edit budget of Coffee lovers, needs Pacelight Pro', pressButton],
  ])('gets the Paywall and no PATCH on %s from "%s"', async (url, name, pressControl) => {
    const app = await renderShopApp(url, { isPro: false });

    await pressControl(name);

    await waitForPathname(app, '/paywall');
    expect(listWrites(app)).toEqual([]);
  });

  test.each(['/turn-on?type=campaign&id=c2', '/edit?type=adGroup&id=g1'])(
    'gets the Paywall and no PATCH from the link %s',
    async (url) => {
      const app = await renderShopApp(url, { isPro: false });

      await waitForPathname(app, '/paywall');
      await pressButton('Close');

      await waitForPathname(app, '/');
      expect(listWrites(app)).toEqual([]);
    },
  );
});

describe('a Pro user’s deep link', () => {
  test.each([
    ['/turn-on?type=campaign&id=c2&confirm=true', 'Confirm'],
    ['/edit?type=adGroup&id=g1&dailyBudgetMicro=900000000', 'Save'],
  ])('%s opens its sheet and writes nothing', async (url, buttonName) => {
    const app = await renderShopApp(url);

    await screen.findByRole('button', { name: buttonName });

    expect(listWrites(app)).toEqual([]);
  });

  test.each([
    '/turn-on?type=campaign&id=c9',
    '/turn-on?type=ad&id=missing',
    '/edit?type=adGroup&id=g9',
    '/edit?type=account&id=a2_shop',
    '/edit',
  ])('%s shows not found', async (url) => {
    await renderShopApp(url);

    expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
  });

  test('to the edit sheet of an ad says that there is nothing to edit', async () => {
    await renderShopApp('/edit?type=ad&id=ad1');

    expect(await screen.findByText('Morning video has no budget or bid of its own.')).toBeOnTheScreen();
  });

  test('to another entity does not inherit the typed amount', async () => {
    const app = await renderShopApp('/edit?type=adGroup&id=g1');
    await typeAmount('Daily budget', '175');

    await app.navigateTo('/edit?type=adGroup&id=g3');

    expect(await screen.findByLabelText('Daily budget')).toHaveDisplayValue('150.00');
    expect(getButton('Save')).toBeDisabled();
  });
});
