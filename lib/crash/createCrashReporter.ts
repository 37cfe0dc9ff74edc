import type { CrashReporter, CrashSource } from '@/core/services/crashReporter';
import { scrubError, type ScrubbedError } from './scrubError';

// A fatal error waits for its report before the app closes, so the timeout is short.
const SEND_TIMEOUT_MS = 2000;
const MAX_REPORTS_PER_LAUNCH = 10;

/** Every field that leaves the phone. */
export interface CrashReport extends ScrubbedError {
  appVersion: string;
  platform: string;
  source: CrashSource;
}

interface CrashReporterOptions {
  /** With null, nothing is sent. */
  reportUrl: string | null;
  appVersion: string;
  platform: string;
  sendReport?: (reportUrl: string, report: CrashReport) => Promise<void>;
}

async function postReport(reportUrl: string, report: CrashReport): Promise<void> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), SEND_TIMEOUT_MS);
  try {
    await fetch(reportUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(report),
      credentials: 'omit',
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createCrashReporter(options: CrashReporterOptions): CrashReporter {
  const { reportUrl, appVersion, platform, sendReport = postReport } = options;
  let isEnabled = false;
  let reportCount = 0;

  return {
    setEnabled(value) {
      isEnabled = value;
    },
    async reportError(error, source) {
      if (!isEnabled || reportUrl === null || reportCount >= MAX_REPORTS_PER_LAUNCH) return;
      reportCount += 1;
      try {
        await sendReport(reportUrl, { appVersion, platform, source, ...scrubError(error) });
      } catch (sendError) {
        // A rejection here would itself be reported as unhandled.
        console.warn('The crash report was not delivered to reportUrl', sendError);
      }
    },
  };
}
