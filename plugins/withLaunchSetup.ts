import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const FACTORY_ASSIGNMENT = '    reactNativeFactory = factory\n';
const SETUP_CALL = '    setUpLaunch(of: application)\n';

function addLaunchSetup(appDelegateSource: string): string {
  // A prebuild that keeps the ios/ directory passes in its own earlier output.
  if (appDelegateSource.includes(SETUP_CALL)) return appDelegateSource;
  if (!appDelegateSource.includes(FACTORY_ASSIGNMENT)) {
    throw new Error(`AppDelegate.swift must contain "${FACTORY_ASSIGNMENT.trim()}"`);
  }
  const extensionSource = readFileSync(path.join(__dirname, 'LaunchSetup.swift'), 'utf8');
  return `${appDelegateSource.replace(FACTORY_ASSIGNMENT, FACTORY_ASSIGNMENT + SETUP_CALL)}\n${extensionSource}`;
}

/** Runs LaunchSetup.swift at the start of the iOS app. */
export function withLaunchSetup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addLaunchSetup(modConfig.modResults.contents);
    return modConfig;
  });
}
