import type { AlertSettings } from './alerts';
import type { Entitlement, PurchaseReference } from './billing';

export interface RedditTokens {
  accessToken: string;
  refreshToken: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
  scopes: string[];
}

/**
 * The Firebase clients. A method that needs the network rejects with a `RequestError`, whose code is `unauthorized`
 * only when Reddit refused the code or the refresh token.
 */
export interface Backend {
  /** Returns the uid of the connected user, or null when there is no user or an anonymous one. Needs no network. */
  getUserId(): Promise<string | null>;
  /** Signs in anonymously when there is no user. */
  ensureUser(): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Needs no network. */
  signOut(): Promise<void>;
  exchangeCode(code: string, verifier: string): Promise<RedditTokens & { customToken: string }>;
  refreshAccessToken(
    refreshToken: string,
    options: { includeCustomToken: boolean },
  ): Promise<RedditTokens & { customToken?: string }>;
  revokeToken(refreshToken: string): Promise<void>;
  /** Verifies `purchase`, if given, and the user's known purchases. A refused purchase gives a `BillingError`. */
  verifyPurchase(purchase: PurchaseReference | null): Promise<Entitlement>;
  deleteAccount(): Promise<void>;
  fetchAlertSettings(): Promise<AlertSettings | null>;
  saveAlertSettings(settings: AlertSettings): Promise<void>;
}
