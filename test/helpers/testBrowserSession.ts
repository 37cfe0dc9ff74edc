import type { BrowserSession } from '@/core/services/platform';
import type { RedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { OAUTH_RETURN_URL } from '@/lib/config/appIdentity';

export interface TestBrowserSession extends BrowserSession {
  /** What the user does on the authorize page: picks the login with this id, or `decline`, or `cancel`. */
  userAction: string;
  openedUrls: string[];
}

export function createTestBrowserSession(reddit: RedditSimulator): TestBrowserSession {
  const session: TestBrowserSession = {
    returnUrl: OAUTH_RETURN_URL,
    userAction: 'founder',
    openedUrls: [],
    async openAuthSession(authorizeUrl) {
      if (session.userAction === 'cancel') return null;
      const redirectUrl = await reddit.authorize(
        authorizeUrl,
        session.userAction === 'decline' ? null : session.userAction,
      );
      return OAUTH_RETURN_URL + new URL(redirectUrl).search;
    },
    async openUrl(url) {
      session.openedUrls.push(url);
    },
  };
  return session;
}
