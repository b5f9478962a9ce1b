import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.joulebook';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

// Without a key, Google Maps crashes the app when the first map opens.
if (process.env.EAS_BUILD_PLATFORM === 'android' && !androidGoogleMapsApiKey) {
  throw new Error('GOOGLE_MAPS_ANDROID_API_KEY must be set for an Android build');
}

const config: ExpoConfig = {
  name: 'Joulebook',
  slug: 'joulebook',
  scheme: 'joulebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    useCocoaPods: true,
    // App Store Connect requires a reason for UserDefaults. 1C8F.1 is data shared within an App Group.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The offline copy holds routes and the home position.
    allowBackup: false,
    // Expo's template requests these. Exports go through the share sheet, which needs no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#7C3AED',
    },
  },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#0B0F1A' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    './plugins/withAndroidShortcuts',
    './plugins/withCarWidgets',
    'expo-font',
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Joulebook uses your location once, to place your home on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#7C3AED', enableRemoteNotifications: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
