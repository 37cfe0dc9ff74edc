import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/registerApp';
import { createBilling } from '@/lib/billing/createBilling';
import { nativeStore } from '@/lib/billing/nativeStore';
import { APP_VERSION } from '@/lib/config/appIdentity';
import { readBuildConfig } from '@/lib/config/buildConfig';
import { formatUserAgent, REDDIT_URLS, REQUEST_TIMEOUT_MS } from '@/lib/config/reddit';
import { createCrashReporter } from '@/lib/crash/createCrashReporter';
import { installGlobalErrorHandlers } from '@/lib/crash/installGlobalErrorHandlers';
import { createBackend } from '@/lib/firebase/createBackend';
import { createFirebaseClients } from '@/lib/firebase/createFirebaseClients';
import { phonePersistence } from '@/lib/firebase/phonePersistence';
import { createPhoneServices } from '@/lib/platform/createPhoneServices';
import { getDeviceLocale } from '@/lib/platform/locale';

const config = readBuildConfig();
const phoneServices = createPhoneServices();

const crashReporter = createCrashReporter({
  reportUrl: config.crashReportUrl,
  appVersion: APP_VERSION,
  platform: Platform.OS,
});

const backend = createBackend(() =>
  createFirebaseClients({
    options: { apiKey: config.firebaseApiKey, projectId: config.firebaseProjectId, appId: config.firebaseAppId },
    persistence: phonePersistence,
  }),
);

const billing = createBilling({
  store: nativeStore,
  backend,
  database: phoneServices.database,
  clock: phoneServices.clock,
  productIds: { monthly: config.monthlyProductId, yearly: config.yearlyProductId },
});

installGlobalErrorHandlers(crashReporter);
registerApp({
  ...phoneServices,
  backend,
  billing,
  crashReporter,
  settings: {
    ...REDDIT_URLS,
    appVersion: APP_VERSION,
    locale: getDeviceLocale(),
    redditClientId: config.redditClientId,
    oauthRedirectUrl: config.oauthRedirectUrl,
    userAgent: formatUserAgent(Platform.OS, config.redditUsername),
    termsUrl: config.termsUrl,
    privacyUrl: config.privacyUrl,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  },
});
