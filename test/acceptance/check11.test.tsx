import { screen, waitFor } from '@testing-library/react-native';

import { createCrashReporter } from '@/lib/crash/createCrashReporter';
import { startReportReceiver } from '@/test/crash/reportReceiver';
import { findSwitch, pressSwitch } from '@/test/editing/shopApp';
import { renderApp } from '@/test/helpers/renderApp';
import { addTeardown } from '@/test/helpers/teardown';

const PRIVATE_MESSAGE = 'Bearer secret-token failed for Fernway Coffee at /ad_accounts/a2_shop?page.token=abc';

jest.mock('@/features/settings/components/PrivacyScreen', () => ({
  PrivacyScreen() {
    throw new TypeError(PRIVATE_MESSAGE);
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function renderSettings(options = { login: 'founder' }) {
  const receiver = await startReportReceiver();
  addTeardown(receiver.close);
  const crashReporter = createCrashReporter({ reportUrl: receiver.reportUrl, appVersion: '1.0.0', platform: 'ios' });
  const reportError = jest.spyOn(crashReporter, 'reportError');
  const app = await renderApp({ ...options, initialUrl: '/settings', overrides: { crashReporter } });

  /** Resolves when every report of the crash has been sent or withheld. */
  async function forceCrash(renderedApp) {
    await renderedApp.navigateTo('/privacy');
    await screen.findByText('Something went wrong');
    expect(reportError).toHaveBeenCalled();
    await Promise.all(reportError.mock.results.map(({ value }) => value));
  }
  return { app, receiver, forceCrash };
}

async function turnOffCrashReports() {
  await pressSwitch('Send crash reports');
  await waitFor(async () => expect(await findSwitch('Send crash reports')).not.toBeChecked());
}

test('check 11: with crash reports off, a crash sends no request', async () => {
  const { app, receiver, forceCrash } = await renderSettings();
  await turnOffCrashReports();

  await forceCrash(app);

  expect(receiver.requests).toEqual([]);
});

test('check 11, twin: with crash reports on, a crash sends exactly one scrubbed report', async () => {
  const { app, receiver, forceCrash } = await renderSettings();

  await forceCrash(app);

  expect(receiver.requests).toHaveLength(1);
  const [{ url, headers, body }] = receiver.requests;
  const { frames, ...fields } = JSON.parse(body);
  expect(fields).toEqual({
    appVersion: '1.0.0',
    platform: 'ios',
    source: 'render',
    errorName: 'TypeError',
    errorCode: null,
  });
  expect(JSON.stringify(frames)).toMatch(/^\[(\{"line":\d+,"column":\d+\},?)+\]$/);
  expect([url, headers.authorization, headers.cookie]).toEqual(['/reports', undefined, undefined]);
});

test('check 11: crash reports stay off after a restart', async () => {
  const { app, receiver, forceCrash } = await renderSettings();
  await turnOffCrashReports();

  await forceCrash(await app.restart());

  expect(receiver.requests).toEqual([]);
});

test('check 11: a crash in sample mode sends no request', async () => {
  const { app, receiver, forceCrash } = await renderSettings({ isSample: true });

  await forceCrash(app);

  expect(receiver.requests).toEqual([]);
});
