import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

import type { Runtime } from '@/lib/runtime/runtime';
import { reportFailure } from '@/lib/runtime/runtime';

import { buildAuthorizeUrl, parseReturnLink } from '../core/authorization';
import type { SignInOutcome } from './completeSignIn';
import { completeSignIn } from './completeSignIn';
import { createPendingSignIn } from './pendingSignIn';

export type SignInStatus = 'idle' | 'authorizing' | 'completing' | 'failed';

export interface SignInFlow {
  statusStore: StoreApi<SignInStatus>;
  /** Opens Reddit's authorize page. A retry calls it again, because a code works once. */
  startSignIn(): Promise<void>;
  /** Completes the sign-in when `url` is the return link of the pending attempt, and ignores any other link. */
  handleLink(url: string): Promise<void>;
}

/** The return link arrives as the browser's result, as a link event, or both. Each attempt completes once. */
export function createSignInFlow(runtime: Runtime): SignInFlow {
  const { backend, browserSession, settings } = runtime.services;
  const statusStore = createStore<SignInStatus>(() => 'idle');
  const completionsByState = new Map<string | null, Promise<SignInOutcome>>();

  function completeOnce(url: string): Promise<SignInOutcome> {
    const { state } = parseReturnLink(url);
    const completion = completionsByState.get(state) ?? completeSignIn(runtime, url);
    completionsByState.set(state, completion);
    return completion;
  }

  async function showResult(work: Promise<SignInStatus>): Promise<void> {
    statusStore.setState(await work.catch((): SignInStatus => 'failed'));
    await reportFailure(runtime, work);
  }

  async function runBrowserSession(): Promise<SignInStatus> {
    // It runs while the user signs in. `completeSignIn` repeats it if it failed.
    void reportFailure(runtime, backend.ensureUser());
    const state = await createPendingSignIn(runtime.services);
    const returnUrl = await browserSession.openAuthSession(buildAuthorizeUrl(settings, state));
    // Android can report a dismissal after a successful sign-in, whose link is then already being completed.
    const completion = returnUrl === null ? completionsByState.get(state) : completeOnce(returnUrl);
    if (!completion) return 'idle';
    statusStore.setState('completing');
    return (await completion) === 'unmatched' ? 'failed' : 'idle';
  }

  return {
    statusStore,
    async startSignIn() {
      const status = statusStore.getState();
      if (status === 'authorizing' || status === 'completing') return;
      statusStore.setState('authorizing');
      await showResult(runBrowserSession());
    },
    async handleLink(url) {
      if (!url.startsWith(browserSession.returnUrl) || statusStore.getState() === 'completing') return;
      if (parseReturnLink(url).state === null) return;
      statusStore.setState('completing');
      await showResult(completeOnce(url).then((): SignInStatus => 'idle'));
    },
  };
}
