import { defineSecret, defineString } from 'firebase-functions/params';

export const redditConfig = {
  clientId: defineString('REDDIT_CLIENT_ID'),
  clientSecret: defineSecret('REDDIT_CLIENT_SECRET'),
  userAgent: defineString('REDDIT_USER_AGENT', { description: 'platform:app-id:version (by /u/name)' }),
  oauthUrl: defineString('REDDIT_OAUTH_URL', { default: 'https://www.reddit.com/api/v1' }),
  adsApiUrl: defineString('REDDIT_ADS_API_URL', { default: 'https://ads-api.reddit.com/api/v3' }),
};

export const oauthConfig = {
  redirectUrl: defineString('OAUTH_REDIRECT_URL', {
    description: 'The address of handleOAuthRedirect, exactly as registered with Reddit',
  }),
  returnUrls: defineString('OAUTH_RETURN_URLS', {
    description: 'The comma-separated app links to which handleOAuthRedirect may forward',
    default: 'pacelight://oauth-return',
  }),
  codeSecret: defineSecret('OAUTH_CODE_SECRET'),
};

export const productConfig = {
  monthlyId: defineString('MONTHLY_PRODUCT_ID'),
  yearlyId: defineString('YEARLY_PRODUCT_ID'),
};

export const appStoreConfig = {
  apiUrl: defineString('APP_STORE_API_URL', { default: 'https://api.storekit.apple.com' }),
  sandboxApiUrl: defineString('APP_STORE_SANDBOX_API_URL', { default: 'https://api.storekit-sandbox.apple.com' }),
  bundleId: defineString('APP_STORE_BUNDLE_ID'),
  issuerId: defineString('APP_STORE_ISSUER_ID'),
  keyId: defineString('APP_STORE_KEY_ID'),
  privateKey: defineSecret('APP_STORE_PRIVATE_KEY'),
};

export const playStoreConfig = {
  apiUrl: defineString('PLAY_API_URL', { default: 'https://androidpublisher.googleapis.com' }),
  tokenUrl: defineString('PLAY_TOKEN_URL', { default: 'https://oauth2.googleapis.com/token' }),
  packageName: defineString('PLAY_PACKAGE_NAME'),
  clientEmail: defineString('PLAY_CLIENT_EMAIL'),
  privateKey: defineSecret('PLAY_PRIVATE_KEY'),
};
