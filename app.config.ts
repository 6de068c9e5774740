import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.dishmanac';
// Expo loads this file by itself, so it repeats these from theme/palettes.ts. A test holds the two together.
const light = { canvas: '#F3F7FB', action: '#00636A' };
const dark = { canvas: '#040C17', action: '#22DDD6' };
const PHOTOS_READ = 'Dishmanac opens your library so you can choose photos of a meal.';

const config: ExpoConfig = {
  name: 'Dishmanac',
  slug: 'dishmanac',
  scheme: 'dishmanac',
  description: 'A meal journal: what you ate, where, and whether it was a gem.',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, buildNumber: '1', config: { usesNonExemptEncryption: false } },
  android: {
    package: IDENTIFIER,
    versionCode: 1,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: dark.canvas,
    },
    blockedPermissions: [
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: dark.canvas },
  experiments: { typedRoutes: true },
  plugins: [
    ['./plugins/launchAppearance', { light, dark }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: light.action, defaultChannel: 'friends' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Dishmanac shows how far places are and what is close by, only while it is open.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_READ,
        cameraPermission: 'Dishmanac uses the camera when you photograph a meal.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_READ,
        savePhotosPermission: 'Photos you take in Dishmanac are also saved to your camera roll.',
        granularPermissions: [],
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Dishmanac finds friends among your contacts on this phone. Names, numbers and addresses never leave it.',
      },
    ],
  ],
};

export default config;
