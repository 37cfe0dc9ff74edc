/** The `state` parameter of an authorization request. */
export interface OAuthState {
  /** A random ASCII value that ties the return link to one attempt. */
  nonce: string;
  /** The SHA-256 digest of the verifier, in lower-case hexadecimal. */
  challenge: string;
  /** The address to which `handleOAuthRedirect` forwards. The backend's configuration must list it. */
  returnUrl: string;
}

/** Returns `state` as JSON in unpadded base64url. */
export function encodeOAuthState({ nonce, challenge, returnUrl }: OAuthState): string {
  const base64 = btoa(JSON.stringify({ nonce, challenge, returnUrl }));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export interface RedditTokens {
  accessToken: string;
  refreshToken: string;
  /** Milliseconds since the epoch. */
  expiresAt: number;
  scopes: string[];
}

export type StoreName = 'appStore' | 'playStore';

export interface PurchaseReference {
  store: StoreName;
  /** Apple's original transaction id, or Google's purchase token. */
  token: string;
}

/** The document `entitlements/{uid}`. */
export interface EntitlementDocument {
  isPro: boolean;
  productId: string | null;
  /** Milliseconds since the epoch. */
  expiresAt: number | null;
  inTrial: boolean;
}

/** The request and response of each callable function. */
export interface Callables {
  exchangeCode: {
    request: { code: string; verifier: string };
    response: RedditTokens & { customToken: string };
  };
  refreshAccessToken: {
    request: { refreshToken: string; includeCustomToken: boolean };
    response: RedditTokens & { customToken?: string };
  };
  revokeToken: { request: { refreshToken: string }; response: null };
  /** Verifies `purchase`, if given, and the caller's known purchases. */
  verifyPurchase: { request: { purchase: PurchaseReference | null }; response: EntitlementDocument };
  deleteAccount: { request: null; response: null };
}

/** The `details` of a `permission-denied` error. */
export type RefusalReason =
  /** Reddit refused the code or the refresh token. */
  | 'invalidGrant'
  /** The purchase belongs to another uid. */
  | 'otherLogin'
  /** The store does not know the purchase, or its product is not a Pro plan. */
  | 'unknownPurchase';
