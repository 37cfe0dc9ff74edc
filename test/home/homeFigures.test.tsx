import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

import { createAccount, createLogin, createRecord, CURRENT_TIME, SHOP_LOGIN } from './fixtures';

async function renderHome(login = SHOP_LOGIN) {
  const app = await renderApp({ login, currentTime: CURRENT_TIME });
  await screen.findByText('Spent today');
  return app;
}

const renderHomeWithRecords = (...records) => renderHome(createLogin(createAccount('Shop', { records })));

test('shows the spend, clicks and running campaigns of today', async () => {
  await renderHome();

  expect(screen.getByText('$92.00')).toBeOnTheScreen();
  expect(screen.getByText('23')).toBeOnTheScreen();
  expect(await screen.findByText('1 campaign')).toBeOnTheScreen();
});

test('takes three report requests', async () => {
  const { reddit } = await renderHome();
  await screen.findByText('20% vs this time yesterday');
  await screen.findByText('Shop readers');

  expect(reddit.requests.filter(({ path }) => path.endsWith('/reports'))).toHaveLength(3);
});

describe('change', () => {
  test('92.00 against all of yesterday’s 200.00 is down 54%', async () => {
    await renderHome();

    expect(screen.getByLabelText('Spend down 54% vs yesterday')).toBeOnTheScreen();
  });

  test('60.00 against 50.00 in the whole hours before the cutoff is up 20%', async () => {
    await renderHome();

    expect(await screen.findByLabelText('Spend up 20% vs this time yesterday')).toBeOnTheScreen();
  });

  test('reads New when yesterday had no spend', async () => {
    await renderHomeWithRecords(createRecord('06-17T12', 5));

    expect(screen.getByText('New vs yesterday')).toBeOnTheScreen();
  });

  test('has no direction when spend is unchanged', async () => {
    await renderHomeWithRecords(createRecord('06-16T12', 5), createRecord('06-17T12', 5));

    expect(screen.getByLabelText('Spend 0% vs yesterday')).toBeOnTheScreen();
  });

  test('is replaced by a sentence when neither day had spend', async () => {
    await renderHomeWithRecords();

    expect(screen.getByText('No spend yesterday either')).toBeOnTheScreen();
  });
});

describe('pacing', () => {
  test('the month so far leaves out May', async () => {
    await renderHome();

    expect(screen.getByText('June so far')).toBeOnTheScreen();
    expect(screen.getByText('$1,012')).toBeOnTheScreen();
  });

  test('projects 920.00 through June 16 plus 14 days at 870.00 a week as 2,660', async () => {
    await renderHome();

    expect(screen.getByText('$2,660')).toBeOnTheScreen();
  });

  test('hides the projection after two days of spend', async () => {
    await renderHomeWithRecords(createRecord('06-15T16', 10), createRecord('06-16T16', 10));

    expect(screen.getByText('$20')).toBeOnTheScreen();
    expect(screen.queryByText('On pace for')).toBeNull();
  });
});

describe('bars', () => {
  test('each has its date, spend and clicks as its name', async () => {
    await renderHome();

    expect(screen.getAllByRole('radio').map((bar) => bar.props.accessibilityLabel)).toEqual([
      'Thu, Jun 11: $100.00, 20 clicks',
      'Fri, Jun 12: $110.00, 30 clicks',
      'Sat, Jun 13: $120.00, 40 clicks',
      'Sun, Jun 14: $130.00, 50 clicks',
      'Mon, Jun 15: $140.00, 60 clicks',
      'Tue, Jun 16: $200.00, 80 clicks',
      'Today: $92.00, 23 clicks',
    ]);
  });

  test('a tap shows that day’s spend and clicks', async () => {
    await renderHome();
    await userEvent.press(screen.getByRole('radio', { name: /Jun 12/ }));

    expect(screen.getByText('Spent Fri, Jun 12')).toBeOnTheScreen();
    expect(screen.getByText('$110.00')).toBeOnTheScreen();
    expect(screen.getByText('30 clicks')).toBeOnTheScreen();
  });

  test('a second tap returns to today', async () => {
    await renderHome();
    await userEvent.press(screen.getByRole('radio', { name: /Jun 12/ }));
    await userEvent.press(screen.getByRole('radio', { name: /Jun 12/ }));

    expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
  });
});

describe('text summary', () => {
  test('has the figures, dates, currency and time zone', async () => {
    const { services } = await renderHome();
    await userEvent.press(screen.getByRole('button', { name: 'Share summary' }));

    expect(services.shareSheet.sharedTexts[0].split('\n')).toEqual([
      'Shop: Reddit Ads',
      'Jun 17 so far: $92.00 spent, 23 clicks',
      'Jun 16: $200.00 spent, 80 clicks',
      'Jun 11 to Jun 17: $892.00 spent, 303 clicks',
      'June so far: $1,012.00 spent, on pace for $2,660',
      'Amounts in USD. Dates in the America/New_York time zone.',
      expect.stringMatching(/^Updated Jun 1[78], 2026, /),
    ]);
  });

  test('says Sample in sample mode', async () => {
    const { services } = await renderApp({ isSample: true });
    await screen.findByText('Spent today');
    await userEvent.press(screen.getByRole('button', { name: 'Share summary' }));

    expect(services.shareSheet.sharedTexts[0]).toMatch(/^Fernway Coffee: Reddit Ads \(Sample data\)\n/);
  });

  test('a share sheet that fails shows a message', async () => {
    const { services } = await renderHome();
    jest.spyOn(services.shareSheet, 'shareText').mockRejectedValue(new Error('share sheet is unavailable'));
    await userEvent.press(screen.getByRole('button', { name: 'Share summary' }));

    expect(await screen.findByText('Couldn’t share the summary. Try again.')).toBeOnTheScreen();
  });
});

test.each([
  [/^Running/, '/campaigns'],
  ['Needs you, 1. See all', '/needs-you'],
  [/Shop readers/, '/ad-group/shop_group'],
  [/Change history/, '/history'],
])('the button %s opens %s', async (name, pathname) => {
  const app = await renderHome();
  await userEvent.press(await screen.findByRole('button', { name }));

  expect(app.getPathname()).toBe(pathname);
});

test('the Running tile replaces the Off filter with On', async () => {
  const app = await renderHome();
  await app.navigateTo('/campaigns');
  await userEvent.press(await screen.findByRole('radio', { name: 'Off 0' }));
  await app.navigateTo('/');
  await userEvent.press(await screen.findByRole('button', { name: /^Running/ }));

  expect(await screen.findByRole('radio', { name: 'On 1' })).toBeChecked();
});
