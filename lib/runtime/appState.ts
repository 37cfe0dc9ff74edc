import type { AdsApi } from '@/core/adsApi';
import type { AdAccount } from '@/core/entities';
import type { Preferences } from '@/core/preferences';
import { DEFAULT_PREFERENCES } from '@/core/preferences';
import type { Entitlement } from '@/core/services/billing';
import { FREE_ENTITLEMENT } from '@/core/services/billing';
import type { PendingChanges } from '@/core/structure';

/** One login, or one run of sample mode. */
export interface Session {
  mode: 'connected' | 'sample';
  api: AdsApi;
  /** Aborts when the session ends. Code that stores a result checks its signal first. */
  abortController: AbortController;
  /** Signs in to Firebase again when its user was lost. Absent in sample mode. */
  restoreBackendUser?: () => Promise<void>;
}

/** The state that a session's end resets. */
interface SessionState {
  session: Session | null;
  selectedAccount: AdAccount | null;
  entitlement: Entitlement;
  isSampleProEnabled: boolean;
  isThrottled: boolean;
  pendingChangesByAccountId: Record<string, PendingChanges>;
}

export interface AppState extends SessionState {
  /** False until the stored session and preferences have been read. */
  isLoaded: boolean;
  isOnline: boolean;
  preferences: Preferences;
  /** Asks Welcome to start the sign-in as soon as it appears. */
  isSignInRequested: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
  session: null,
  selectedAccount: null,
  entitlement: FREE_ENTITLEMENT,
  isSampleProEnabled: false,
  isThrottled: false,
  pendingChangesByAccountId: {},
};

export const INITIAL_APP_STATE: AppState = {
  ...SIGNED_OUT_STATE,
  isLoaded: false,
  isOnline: true,
  preferences: DEFAULT_PREFERENCES,
  isSignInRequested: false,
};

export function selectIsSample(state: AppState): boolean {
  return state.session?.mode === 'sample';
}

export function selectIsConnected(state: AppState): boolean {
  return state.session?.mode === 'connected';
}

export function selectIsPro(state: AppState): boolean {
  return selectIsSample(state) ? state.isSampleProEnabled : selectIsConnected(state) && state.entitlement.isPro;
}

/** Sample mode needs no network, so it is never offline. */
export function selectIsOffline(state: AppState): boolean {
  return selectIsConnected(state) && !state.isOnline;
}
