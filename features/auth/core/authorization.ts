import type { AppSettings } from '@/core/services';

export function buildAuthorizeUrl(settings: AppSettings, state: string): string {
  const parameters = new URLSearchParams({
    client_id: settings.redditClientId,
    response_type: 'code',
    redirect_uri: settings.oauthRedirectUrl,
    // Without it, Reddit issues no refresh token.
    duration: 'permanent',
    scope: 'adsread adsedit',
    state,
  });
  return `${settings.authorizeUrl}?${parameters.toString()}`;
}

export interface ReturnLink {
  state: string | null;
  code: string | null;
  isDeclined: boolean;
}

export function parseReturnLink(url: string): ReturnLink {
  const parameters = new URL(url).searchParams;
  return {
    state: parameters.get('state'),
    code: parameters.get('code'),
    isDeclined: parameters.get('error') === 'access_denied',
  };
}
