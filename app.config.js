const fs = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');

const NIGHT = '#14262B';
const RICE_PAPER = '#F7EFE2';

const LOCALES = path.join(__dirname, 'lib/i18n/locales');
const tags = fs
  .readdirSync(LOCALES)
  .filter((file) => file.endsWith('.json'))
  .map((file) => path.basename(file, '.json'));
const promptsIn = (tag) => require(path.join(LOCALES, `${tag}.json`)).permissions;
const english = promptsIn('en');

function systemPrompts(tag) {
  const { microphone, camera, photos } = promptsIn(tag);
  return {
    ios: {
      NSMicrophoneUsageDescription: microphone,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kì-tî',
  slug: 'kiti',
  scheme: 'kiti',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(tags.map((tag) => [tag, systemPrompts(tag)])),
  ios: {
    bundleIdentifier: 'app.kiti.flashcards',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The phone's own backup holds the deck, so it should hold the settings too.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: 'app.kiti.flashcards',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NIGHT,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The root view sets the direction by the app's language, whatever the phone's is.
    ['expo-localization', { supportsRTL: false }],
    ['expo-audio', { microphonePermission: english.microphone, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: english.camera,
        microphonePermission: english.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.photos,
        cameraPermission: english.camera,
        microphonePermission: english.microphone,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: RICE_PAPER,
        dark: { backgroundColor: NIGHT },
      },
    ],
  ],
};
