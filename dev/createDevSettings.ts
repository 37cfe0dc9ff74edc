import type { AppSettings } from '@/core/services';
import { APP_VERSION } from '@/lib/config/appIdentity';
import { formatUserAgent, REQUEST_TIMEOUT_MS } from '@/lib/config/reddit';

interface DevSettingsOptions {
  redditOrigin: string;
  oauthRedirectUrl: string;
  locale: string;
}

export function createDevSettings({ redditOrigin, oauthRedirectUrl, locale }: DevSettingsOptions): AppSettings {
  return {
    appVersion: APP_VERSION,
    locale,
    adsApiUrl: `${redditOrigin}/api/v3`,
    authorizeUrl: `${redditOrigin}/api/v1/authorize`,
    redditClientId: 'pacelight-dev',
    oauthRedirectUrl,
    userAgent: formatUserAgent('dev', 'pacelight'),
    dashboardUrl: 'https://ads.reddit.example',
    termsUrl: 'https://pacelight.example/terms',
    privacyUrl: 'https://pacelight.example/privacy',
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}
