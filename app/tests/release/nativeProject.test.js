import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Platform } from 'react-native';

import withReleaseEnvironmentCheck from '../../plugins/withReleaseEnvironmentCheck';

const APP_DIRECTORY = path.dirname(require.resolve('../../package.json'));
const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Wellbeing Ltd',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'help@example.com',
};

const temporaryDirectory = fs.mkdtempSync(path.join(tmpdir(), 'leeway-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, 'app');

function runExpo(commandArguments, environmentOverrides) {
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments, '--platform', Platform.OS],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...RELEASE_ENVIRONMENT,
        ...environmentOverrides,
      },
    },
  );
}

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listFileNames(relativePath) {
  const filePaths = fs.readdirSync(path.join(projectDirectory, relativePath), { recursive: true });
  return filePaths.map((filePath) => path.basename(filePath));
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

beforeAll(async () => {
  for (const name of ['app.config.js', 'assets', 'package.json', 'plugins']) {
    fs.cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(APP_DIRECTORY, '../node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install']);
});

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function defineAndroidTests() {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const readManifest = () => readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

  test('the manifest requests only the network, vibration and four health reads', () => {
    expect(
      listMatches(readManifest(), /<uses-permission android:name="([^"]+)"(?!.*"remove")/g),
    ).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ]);
  });

  test('cloud backup and device transfer exclude the database', () => {
    const rules = readProjectFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database"/s);
  });

  test('both Health Connect rationale intents open PrivacyPolicyActivity', () => {
    expect(readManifest()).toMatch(/PrivacyPolicyActivity".*\n.*\n.*SHOW_PERMISSIONS_RATIONALE/);
    expect(readManifest()).toMatch(/PrivacyPolicyActivity".*\n.*\n.*action\.VIEW_PERMISSION_USAGE/);
  });

  test('the bundled privacy policy names the operator', () => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/assets/privacy_policy.json`)).toContain(
      'Leeway is run by Example Wellbeing Ltd',
    );
  });

  test('the AsyncStorage database can grow to 50 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=50$/m,
    );
  });

  test('the layout is not mirrored for right-to-left languages', () => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toMatch(
      /supportsRTL.*>false</,
    );
  });

  test('the launcher, splash and notification images exist', () => {
    expect(listFileNames(`${MAIN_DIRECTORY}/res`)).toEqual(
      expect.arrayContaining([
        'ic_launcher_foreground.webp',
        'splashscreen_logo.png',
        'notification_icon.png',
      ]),
    );
  });
}

function defineIosTests() {
  test('the entitlements are push and HealthKit only', () => {
    expect(listMatches(readProjectFile('ios/Leeway/Leeway.entitlements'), /<key>(.+)</g)).toEqual([
      'aps-environment',
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
    ]);
  });

  test('a release build has usage descriptions for health only', () => {
    const usageNames = listMatches(
      readProjectFile('ios/Leeway/Info.plist'),
      /NS(\w+)UsageDescription/g,
    );

    expect(usageNames).toEqual(['HealthShare', 'HealthUpdate', 'LocalNetwork']);
    expect(readProjectFile('ios/Leeway.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('the icon and splash images exist', () => {
    expect(listFileNames('ios/Leeway/Images.xcassets')).toEqual(
      expect.arrayContaining(['App-Icon-1024x1024@1x.png', 'SplashScreenLogo.imageset']),
    );
  });
}

describe('expo prebuild', Platform.select({ android: defineAndroidTests, ios: defineIosTests }));

describe('the release environment check', () => {
  function checkRelease(environmentOverrides) {
    jest.replaceProperty(process, 'env', {
      NODE_ENV: 'production',
      ...RELEASE_ENVIRONMENT,
      ...environmentOverrides,
    });
    withReleaseEnvironmentCheck({ platforms: ['ios', 'android'] });
  }

  afterEach(() => jest.restoreAllMocks());

  test('expo export fails for an HTTP API address', async () => {
    const environment = { NODE_ENV: undefined, EXPO_PUBLIC_API_URL: 'http://api.example.com' };

    await expect(runExpo(['export'], environment)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be an HTTPS URL such as https://api.example.com, received "http://api.example.com"',
    );
  });

  test.each(Object.keys(RELEASE_ENVIRONMENT))('a missing %s is named in the error', (name) => {
    expect(() => checkRelease({ [name]: undefined })).toThrow(`${name} must be`);
  });

  test('a complete environment passes', () => {
    expect(() => checkRelease({})).not.toThrow();
  });
});
