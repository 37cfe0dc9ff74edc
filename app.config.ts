// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { APP_GROUP, APP_VERSION, APPLICATION_ID, URL_SCHEME } from './lib/config/appIdentity';
import { readBuildConfig } from './lib/config/buildConfig';
import { withLaunchSetup } from './plugins/withLaunchSetup';

const STORE_BUILD_PROFILES = ['preview', 'production'];
const WIDGET_UPDATE_PERIOD_MS = 30 * 60_000;

// Fails the build here instead of the app at launch.
if (STORE_BUILD_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) readBuildConfig();

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
    './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  ],
  widgets: [
    {
      name: 'SpendSmall',
      label: 'Spend',
      description: 'Today’s spend and how many things need you',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
      previewImage: './assets/widgets/small.png',
    },
    {
      name: 'SpendMedium',
      label: 'Spend and Needs You',
      description: 'Today’s spend and the first two things that need you',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
      previewImage: './assets/widgets/medium.png',
    },
  ],
};

const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const COLLECTED_DATA_TYPES = [
  { name: 'UserID', isLinkedToUser: true },
  { name: 'PurchaseHistory', isLinkedToUser: true },
  { name: 'OtherDataTypes', isLinkedToUser: true },
  { name: 'CrashData', isLinkedToUser: false },
];

const config: ExpoConfig = {
  name: 'Pacelight',
  slug: 'pacelight',
  version: APP_VERSION,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(({ name, isLinkedToUser }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy cached ads data off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#1A1A1A',
    },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // The generated /_sitemap route would list every screen to whoever opens that link.
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    '@bacons/apple-targets',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/images/notification-icon.png', color: '#D4A017' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0D1018' },
      },
    ],
    ['react-native-android-widget', androidWidgets],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withLaunchSetup(config);
