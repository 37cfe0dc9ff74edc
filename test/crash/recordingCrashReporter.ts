import { createCrashReporter, type CrashReport } from '@/lib/crash/createCrashReporter';

/** Returns the production reporter with a transport that appends each report to `reports`. */
export function createRecordingCrashReporter() {
  const reports: CrashReport[] = [];
  const crashReporter = createCrashReporter({
    reportUrl: 'https://crash.invalid/reports',
    appVersion: '1.0.0',
    platform: 'ios',
    sendReport: async (_reportUrl, report) => {
      reports.push(report);
    },
  });
  return { ...crashReporter, reports };
}
