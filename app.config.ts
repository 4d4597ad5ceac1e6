// Expo transpiles only this file. The hook lets it load the TypeScript theme and plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { DARK_COLORS, LIGHT_COLORS } from './src/shared/theme/colors';

const APPLICATION_ID = 'com.backby.app';

const CAMERA_USAGE = 'Take a photo of something you lent or borrowed, to keep with its record.';
const PHOTOS_USAGE = 'Choose a photo of something you lent or borrowed, to keep with its record.';
const CONTACTS_USAGE =
  'Pick who you lent to or borrowed from without typing their name. Backby never changes or uploads your contacts.';

/** Maps `1.2.3` to 1002003. Both stores require a higher build number for each upload. */
function getBuildNumber(semanticVersion: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(semanticVersion)) {
    throw new Error(`version must be MAJOR.MINOR.PATCH, each below 1000: "${semanticVersion}"`);
  }
  return semanticVersion.split('.').reduce((total, part) => total * 1000 + Number(part), 0);
}

const config: ExpoConfig = {
  name: 'Backby',
  slug: 'backby',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.accent,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(getBuildNumber(version)),
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: getBuildNumber(version),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // docs/release.md gives the use or the origin of each permission.
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this takes effect through `expo.autolinking` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: PHOTOS_USAGE, microphonePermission: false }],
    ['expo-contacts', { contactsPermission: CONTACTS_USAGE }],
    'expo-localization',
    [
      'expo-build-properties',
      // Notifee's core library is inside its npm package. The path is relative to android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      './plugins/withAndroidAccentColor.ts',
      { light: LIGHT_COLORS.accent, dark: DARK_COLORS.accent },
    ],
    './plugins/withAndroidBackupRules.ts',
    ['./plugins/withAndroidResources.ts', { sourceDirectory: 'assets/android' }],
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 128 }],
    // This plugin adds a source map upload, which fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
