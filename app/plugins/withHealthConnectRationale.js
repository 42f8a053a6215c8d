const fs = require('node:fs/promises');

const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

const ACTIVITY_NAME = 'app.leeway.privacy.PrivacyPolicyActivity';

function createNamedElement(name) {
  return { $: { 'android:name': name } };
}

// Health Connect opens the activity up to Android 13, and the alias from Android 14.
const RATIONALE_ACTIVITY = {
  $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'true' },
  'intent-filter': [
    { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};
const PERMISSION_USAGE_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

/** Replaces the element of the same android:name, so that a repeated prebuild adds no duplicate. */
function upsertElement(elements = [], element) {
  const name = element.$['android:name'];
  return [...elements.filter(({ $ }) => $['android:name'] !== name), element];
}

function withRationaleIntents(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, RATIONALE_ACTIVITY);
    application['activity-alias'] = upsertElement(
      application['activity-alias'],
      PERMISSION_USAGE_ALIAS,
    );
    return modConfig;
  });
}

async function serializePrivacyPolicy() {
  const { buildDocument } = await import('@leeway/domain');
  const operator = {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  };
  return JSON.stringify(buildDocument('privacy', operator));
}

/**
 * Shows the privacy policy when Health Connect asks for the app's rationale. It replaces the
 * plugin of react-native-health-connect, which sends both intents to MainActivity.
 */
module.exports = function withHealthConnectRationale(config) {
  return withPlugins(config, [
    withRationaleIntents,
    [
      withAndroidSourceFile,
      {
        relativePath: `java/${ACTIVITY_NAME.replaceAll('.', '/')}.kt`,
        getContent: () => fs.readFile(require.resolve('./android/PrivacyPolicyActivity.kt')),
      },
    ],
    [
      withAndroidSourceFile,
      { relativePath: 'assets/privacy_policy.json', getContent: serializePrivacyPolicy },
    ],
  ]);
};
