import { APPLICATION_ID, APP_VERSION } from './appIdentity';

export const REDDIT_URLS = {
  adsApiUrl: 'https://ads-api.reddit.com/api/v3',
  authorizeUrl: 'https://www.reddit.com/api/v1/authorize',
  dashboardUrl: 'https://ads.reddit.com',
};

export const REQUEST_TIMEOUT_MS = 15_000;

/** Reddit throttles a client whose User-Agent does not have this form. */
export function formatUserAgent(platform: string, redditUsername: string): string {
  return `${platform}:${APPLICATION_ID}:${APP_VERSION} (by /u/${redditUsername})`;
}
