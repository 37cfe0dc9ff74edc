import { randomBytes } from 'node:crypto';

const CODE_LIFETIME_MS = 10 * 60_000;

/** One approval on the authorize page, which the code and all tokens derived from it share. */
export interface Grant {
  loginId: string;
  scopes: string[];
  isPermanent: boolean;
}

export function createFullGrant(loginId: string): Grant {
  return { loginId, scopes: ['adsread', 'adsedit'], isPermanent: true };
}

function createSecret(prefix: string): string {
  return `${prefix}-${randomBytes(18).toString('base64url')}`;
}

export class TokenStore {
  private readonly codes = new Map<string, { grant: Grant; redirectUri: string; expiresAtMs: number }>();
  private readonly accessTokens = new Map<string, { grant: Grant; expiresAtMs: number }>();
  private readonly refreshTokens = new Map<string, { grant: Grant }>();

  constructor(private readonly getNowMs: () => number) {}

  issueCode(grant: Grant, redirectUri: string): string {
    const code = createSecret('code');
    this.codes.set(code, { grant, redirectUri, expiresAtMs: this.getNowMs() + CODE_LIFETIME_MS });
    return code;
  }

  redeemCode(code: string, redirectUri: string): Grant | undefined {
    const entry = this.codes.get(code);
    this.codes.delete(code);
    return entry?.redirectUri === redirectUri && this.getNowMs() < entry.expiresAtMs ? entry.grant : undefined;
  }

  issueAccessToken(grant: Grant, lifetimeSeconds: number): string {
    const token = createSecret('access');
    this.accessTokens.set(token, { grant, expiresAtMs: this.getNowMs() + lifetimeSeconds * 1000 });
    return token;
  }

  issueRefreshToken(grant: Grant): string {
    const token = createSecret('refresh');
    this.refreshTokens.set(token, { grant });
    return token;
  }

  findAccessGrant(accessToken: string): Grant | undefined {
    const entry = this.accessTokens.get(accessToken);
    return entry && this.getNowMs() < entry.expiresAtMs ? entry.grant : undefined;
  }

  findRefreshGrant(refreshToken: string): Grant | undefined {
    return this.refreshTokens.get(refreshToken)?.grant;
  }

  rotateRefreshToken(refreshToken: string, grant: Grant): string {
    this.refreshTokens.delete(refreshToken);
    return this.issueRefreshToken(grant);
  }

  /** Revoking a refresh token also revokes the access tokens of its grant. */
  revokeToken(token: string): void {
    const revokedGrant = this.findRefreshGrant(token);
    this.refreshTokens.delete(token);
    this.accessTokens.delete(token);
    deleteEntries(this.accessTokens, (grant) => grant === revokedGrant);
  }

  /** Without `loginId`, this affects every login. */
  expireAccessTokens(loginId?: string): void {
    deleteEntries(this.accessTokens, (grant) => grant.loginId === (loginId ?? grant.loginId));
  }

  /** Without `loginId`, this affects every login. */
  revokeGrants(loginId?: string): void {
    for (const entries of [this.codes, this.accessTokens, this.refreshTokens]) {
      deleteEntries(entries, (grant) => grant.loginId === (loginId ?? grant.loginId));
    }
  }
}

function deleteEntries(entries: Map<string, { grant: Grant }>, isMatch: (grant: Grant) => boolean): void {
  for (const [key, { grant }] of entries) {
    if (isMatch(grant)) entries.delete(key);
  }
}
