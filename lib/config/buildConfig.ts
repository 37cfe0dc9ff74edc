import { z } from 'zod/v3';

const text = z.string({ message: 'is missing' }).trim().min(1, 'is missing');
const httpsUrl = text.pipe(z.string().regex(/^https:\/\/[^\s/]+\S*$/, 'must be an https address'));

/** Each key is the camel case of its environment variable, without the `EXPO_PUBLIC_` prefix. */
const buildConfigSchema = z.object({
  redditClientId: text,
  redditUsername: text.pipe(z.string().regex(/^[\w-]+$/, 'must be a username without "u/"')),
  oauthRedirectUrl: httpsUrl,
  firebaseApiKey: text,
  firebaseProjectId: text,
  firebaseAppId: text,
  monthlyProductId: text,
  yearlyProductId: text,
  termsUrl: httpsUrl,
  privacyUrl: httpsUrl,
  crashReportUrl: httpsUrl.nullable(),
});

type BuildConfig = z.infer<typeof buildConfigSchema>;

function getVariableName(key: PropertyKey | undefined): string {
  return `EXPO_PUBLIC_${String(key).replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

/** Throws an error that names every missing or invalid environment variable. */
export function readBuildConfig(): BuildConfig {
  // The bundler inlines a variable only where its full name is written.
  const result = buildConfigSchema.safeParse({
    redditClientId: process.env.EXPO_PUBLIC_REDDIT_CLIENT_ID,
    redditUsername: process.env.EXPO_PUBLIC_REDDIT_USERNAME,
    oauthRedirectUrl: process.env.EXPO_PUBLIC_OAUTH_REDIRECT_URL,
    firebaseApiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    firebaseProjectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    firebaseAppId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    monthlyProductId: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
    yearlyProductId: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    crashReportUrl: process.env.EXPO_PUBLIC_CRASH_REPORT_URL || null,
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${getVariableName(path[0])} ${message}`);
  throw new Error(`Invalid build configuration (see .env.example): ${problems.join('; ')}`);
}
