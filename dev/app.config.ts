import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle, ios, android, experiments } = appConfig;

/** Configures only the JavaScript that Metro serves. A development build is compiled from the root configuration. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { output: 'single' },
  experiments: { ...experiments, typedRoutes: false },
};

export default config;
