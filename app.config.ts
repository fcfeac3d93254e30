// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { blockedAndroidPermissions } from './plugins/blockedAndroidPermissions';
import { privacyManifest } from './plugins/privacyManifest';
import { androidWidgetOptions, iosWidgetResources } from './plugins/widgetPluginOptions';
import { darkColors, lightColors } from './src/utils/theme/colors';
import { APP_GROUP_ID } from './src/utils/widgets/widgetIdentifiers';

const APPLICATION_ID = 'ch.passweg.app';
const BRAND_RED = lightColors.hero;

const config: ExpoConfig = {
  name: 'Passweg',
  slug: 'passweg',
  scheme: 'passweg',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Signs the app and its widget extension.
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: blockedAndroidPermissions,
    // Sheets, onboarding and the web view handle the back button in JavaScript.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_RED,
    },
  },
  plugins: [
    'expo-font',
    'expo-sqlite',
    // The library's own backup rules would leave out the database.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withAndroidBackupRules',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Passweg uses the camera for your documents and your photo. They stay on this phone.',
        photosPermission:
          'Passweg keeps an encrypted copy of the photos you choose. It stays on this phone.',
        microphonePermission: false,
      },
    ],
    './plugins/withLegacyCameraStorage',
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/images/splash-icon.png', color: BRAND_RED }],
    'expo-background-task',
    ['react-native-android-widget', androidWidgetOptions],
    ['./plugins/withIosWidgetResources', iosWidgetResources],
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_RED,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: darkColors.hero },
      },
    ],
  ],
};

export default config;
