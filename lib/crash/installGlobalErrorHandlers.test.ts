import { createRecordingCrashReporter } from '@/test/crash/recordingCrashReporter';
import { installGlobalErrorHandlers } from './installGlobalErrorHandlers';

function installHandlers(crashReporter) {
  const engine = { previousHandler: jest.fn() };
  installGlobalErrorHandlers(crashReporter, {
    ErrorUtils: {
      getGlobalHandler: () => engine.previousHandler,
      setGlobalHandler: (handler) => (engine.throwUncaught = handler),
    },
    HermesInternal: { enablePromiseRejectionTracker: ({ onUnhandled }) => (engine.rejectUnhandled = onUnhandled) },
  });
  return engine;
}

const flushPromises = () => new Promise(setImmediate);

test('reports uncaught errors and unhandled rejections with their source', () => {
  const crashReporter = createRecordingCrashReporter();
  crashReporter.setEnabled(true);
  const engine = installHandlers(crashReporter);
  engine.throwUncaught(new TypeError('Failed'), true);
  engine.rejectUnhandled(1, new RangeError('Failed'));
  expect(crashReporter.reports).toMatchObject([
    { source: 'global', errorName: 'TypeError' },
    { source: 'unhandledRejection', errorName: 'RangeError' },
  ]);
});

test('passes a fatal error to the previous handler only after the report is sent', async () => {
  let finishSending;
  const engine = installHandlers({ reportError: () => new Promise((resolve) => (finishSending = resolve)) });
  const error = new Error('Failed');
  engine.throwUncaught(error, true);
  await flushPromises();
  expect(engine.previousHandler).not.toHaveBeenCalled();
  finishSending();
  await flushPromises();
  expect(engine.previousHandler.mock.calls).toEqual([[error, true]]);
});

test('passes an unhandled rejection to the previous handler as not fatal', () => {
  const engine = installHandlers(createRecordingCrashReporter());
  const error = new Error('Failed');
  engine.rejectUnhandled(1, error);
  expect(engine.previousHandler.mock.calls).toEqual([[error, false]]);
});
