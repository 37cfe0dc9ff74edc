import { startReportReceiver } from '@/test/crash/reportReceiver';
import { createCrashReporter } from './createCrashReporter';

let receiver;

async function startReporter(receiverOptions) {
  receiver = await startReportReceiver(receiverOptions);
  return createCrashReporter({ reportUrl: receiver.reportUrl, appVersion: '1.2.3', platform: 'android' });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await receiver.close();
});

test('posts only the allowlisted fields', async () => {
  const reporter = await startReporter();
  reporter.setEnabled(true);
  const stack = 'Error: Fernway\n    at load (index.bundle:1:20)';
  await reporter.reportError(Object.assign(new Error('Fernway'), { stack, accountId: 'a2_secret' }), 'render');
  expect(receiver.requests.map(({ method, url, body }) => [method, url, JSON.parse(body)])).toEqual([
    [
      'POST',
      '/reports',
      {
        appVersion: '1.2.3',
        platform: 'android',
        source: 'render',
        errorName: 'Error',
        errorCode: null,
        frames: [{ line: 1, column: 20 }],
      },
    ],
  ]);
});

test('sends nothing before it is enabled', async () => {
  const reporter = await startReporter();
  await reporter.reportError(new Error('Failed'), 'global');
  expect(receiver.requests).toEqual([]);
});

test('sends nothing as soon as it is disabled', async () => {
  const reporter = await startReporter();
  reporter.setEnabled(true);
  reporter.setEnabled(false);
  await reporter.reportError(new Error('Failed'), 'global');
  expect(receiver.requests).toEqual([]);
});

test('sends nothing without a reportUrl', async () => {
  receiver = await startReportReceiver();
  const sendReport = jest.fn();
  const reporter = createCrashReporter({ reportUrl: null, appVersion: '1.2.3', platform: 'ios', sendReport });
  reporter.setEnabled(true);
  await reporter.reportError(new Error('Failed'), 'global');
  expect(sendReport).not.toHaveBeenCalled();
});

test('stops after ten reports in one launch', async () => {
  const reporter = await startReporter();
  reporter.setEnabled(true);
  await Promise.all(Array.from({ length: 25 }, () => reporter.reportError(new Error('Failed'), 'handled')));
  expect(receiver.requests).toHaveLength(10);
});

test('resolves with a warning when the receiver never answers', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const reporter = await startReporter({ responds: false });
  reporter.setEnabled(true);
  await reporter.reportError(new Error('Failed'), 'global');
  expect(warn).toHaveBeenCalledTimes(1);
});
