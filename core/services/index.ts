import type { Alerts } from './alerts';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { AppLifecycle, BrowserSession, Clock, Connectivity, Database, Keychain, ShareSheet } from './platform';
import type { WidgetStore } from './widgetStore';

export interface AppSettings {
  appVersion: string;
  /** The BCP 47 tag that formats numbers and dates. */
  locale: string;
  /** Ends in `/api/v3`. */
  adsApiUrl: string;
  authorizeUrl: string;
  redditClientId: string;
  /** The address of the `handleOAuthRedirect` function. */
  oauthRedirectUrl: string;
  userAgent: string;
  /** The Reddit Ads dashboard, to which holds and rejections link. */
  dashboardUrl: string;
  termsUrl: string;
  privacyUrl: string;
  /** The limit for one request to Reddit, and for the completion of a sign-in. */
  requestTimeoutMs: number;
}

/** Everything that touches the device or the network. An entry builds it and calls `registerApp`. */
export interface Services {
  settings: AppSettings;
  alerts: Alerts;
  appLifecycle: AppLifecycle;
  backend: Backend;
  billing: Billing;
  browserSession: BrowserSession;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  database: Database;
  keychain: Keychain;
  shareSheet: ShareSheet;
  widgetStore: WidgetStore;
}
