import { startRedditSimulator } from '@/dev/reddit/startRedditSimulator';
import { createTestClock } from '@/test/helpers/testClock';

const START_TIME = '2026-03-13T14:30:00Z';

export const USER_AGENT = 'test:simulator:1.0.0 (by /u/pacelight)';

/** Registers the hooks that give each test of a file a simulator in its initial state, at `START_TIME`. */
export function setUpSimulator() {
  const context = {
    clock: createTestClock(START_TIME),
    reddit: undefined,
    /** `target` is an Ads API path or an absolute URL. */
    sendRequest(loginId, method, target, data) {
      return fetch(target.startsWith('/') ? context.reddit.apiBaseUrl + target : target, {
        method,
        headers: {
          Authorization: `Bearer ${context.reddit.issueTokens(loginId).accessToken}`,
          'Content-Type': 'application/json',
          'User-Agent': USER_AGENT,
        },
        body: data && JSON.stringify({ data }),
      });
    },
    async fetchJson(...parameters) {
      return (await context.sendRequest(...parameters)).json();
    },
  };
  beforeAll(async () => {
    context.reddit = await startRedditSimulator({ getCurrentTime: context.clock.getCurrentTime });
  });
  beforeEach(() => {
    context.clock.setCurrentTime(START_TIME);
    context.reddit.reset();
  });
  afterAll(() => context.reddit.close());
  return context;
}
