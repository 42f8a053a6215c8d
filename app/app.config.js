const { APP_ID } = require('@leeway/domain/access/products.js');

const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blockedPermissions');

// Paths start with ../app so that they also resolve from dev/, which extends this configuration.
const ASSET_DIRECTORY = '../app/assets';
const PLUGIN_DIRECTORY = '../app/plugins';

const BUILD_NUMBER = 1;
const BRAND_COLOR = '#166CB5';
const DARK_BACKGROUND_COLOR = '#0B1420';

module.exports = {
  name: 'Leeway',
  slug: 'leeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    permissions: [
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ],
    blockedPermissions,
  },
  plugins: [
    // Health Connect requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    // The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Leeway reads your sleep, heart-rate variability, resting heart rate and steps to work out your Mental Fitness score. This data stays on your phone.',
        healthUpdatePermission: 'Leeway only reads your health data. It never adds or changes any.',
      },
    ],
    `${PLUGIN_DIRECTORY}/withAsyncStorageSize`,
    `${PLUGIN_DIRECTORY}/withBackupExclusion`,
    `${PLUGIN_DIRECTORY}/withHealthConnectRationale`,
    `${PLUGIN_DIRECTORY}/withReleaseEnvironmentCheck`,
  ],
};
