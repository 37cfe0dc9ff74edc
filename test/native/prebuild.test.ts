import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const COPIED_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'lib/config',
  'modules',
  'plugins',
  'targets',
];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pacelight-prebuild-'));

const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

function readPlistStrings(filePath, key) {
  const [, array] = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's').exec(readGeneratedFile(filePath));
  return [...array.matchAll(/<string>(.*?)<\/string>/g)].map(([, value]) => value);
}

beforeAll(() => {
  for (const name of COPIED_PATHS)
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', 'all'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  const APP_GROUPS_KEY = 'com.apple.security.application-groups';
  const readProject = () => readGeneratedFile('ios/Pacelight.xcodeproj/project.pbxproj');

  test('has the widget extension, built from targets/widget for iOS 17', () => {
    expect(readProject()).toContain('productType = "com.apple.product-type.app-extension"');
    expect(readProject()).toContain('INFOPLIST_FILE = ../targets/widget/Info.plist');
    expect(readProject()).toContain('IPHONEOS_DEPLOYMENT_TARGET = 17.0');
  });

  test('gives the app and the widget the App Group that the widget derives from its bundle identifier', () => {
    const [, appIdentifier] = /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)\.widget"?;/.exec(readProject());
    const entitlementPaths = [
      'ios/Pacelight/Pacelight.entitlements',
      'ios/.targets/PacelightWidget/generated.entitlements',
    ];
    expect(entitlementPaths.map((filePath) => readPlistStrings(filePath, APP_GROUPS_KEY))).toEqual([
      [`group.${appIdentifier}`],
      [`group.${appIdentifier}`],
    ]);
  });

  test('has no push entitlement', () => {
    expect(readGeneratedFile('ios/Pacelight/Pacelight.entitlements')).not.toContain('aps-environment');
  });

  test('runs the launch setup once the React Native factory exists', () => {
    const appDelegate = readGeneratedFile('ios/Pacelight/AppDelegate.swift');
    expect(appDelegate).toContain('reactNativeFactory = factory\n    setUpLaunch(of: application)\n');
    expect(appDelegate).toContain('func setUpLaunch(of application: UIApplication)');
  });

  test('permits the background task', () => {
    expect(readPlistStrings('ios/Pacelight/Info.plist', 'UIBackgroundModes')).toContain('processing');
    expect(readPlistStrings('ios/Pacelight/Info.plist', 'BGTaskSchedulerPermittedIdentifiers')).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('registers the URL scheme', () => {
    expect(readPlistStrings('ios/Pacelight/Info.plist', 'CFBundleURLSchemes')).toContain('pacelight');
  });
});

describe('Android', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const readManifest = () => readGeneratedFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

  test.each(['SpendSmall', 'SpendMedium'])('declares the %s receiver, with a preview and periodic redraws', (name) => {
    expect(readManifest()).toMatch(new RegExp(`<receiver android:name="[\\w.]*\\.widget\\.${name}"`));
    const provider = readGeneratedFile(`${MAIN_DIRECTORY}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('android:previewImage');
    expect(provider).toContain('android:updatePeriodMillis="1800000"');
  });

  test.each(['Feather', 'Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold'])(
    'bundles %s for the widgets',
    (font) => {
      expect(existsSync(path.join(projectDirectory, MAIN_DIRECTORY, `assets/fonts/${font}.ttf`))).toBe(true);
    },
  );

  test('registers the URL scheme', () => {
    expect(readManifest()).toContain('<data android:scheme="pacelight"/>');
  });
});
