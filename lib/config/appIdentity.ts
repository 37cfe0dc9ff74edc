export const APP_VERSION = '1.0.0';
export const URL_SCHEME = 'pacelight';
export const OAUTH_RETURN_URL = `${URL_SCHEME}://oauth-return`;

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.pacelight.mobile';

/** The iOS widget derives the same name from its own bundle identifier. */
export const APP_GROUP = `group.${APPLICATION_ID}`;
