import type { ExpoConfig } from 'expo/config';

/** The stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const BRAND_COLOR = '#007C91';
const BACKGROUND_COLORS = { light: '#B2DFDB', dark: '#1B3A3C' };

const APP_NAME = { ja: 'まちかぎ', en: 'Machikagi' };

const IOS_PERMISSION_TEXTS = {
  ja: {
    NSCameraUsageDescription: 'お店のQRコードを読み取るためにカメラを使います。',
    NSLocationWhenInUseUsageDescription:
      'まち歩きのスポットに着いたことを確かめるために位置情報を使います。位置は保存しません。',
    NSMotionUsageDescription: '歩いた分のカギをお渡しするために、今日の歩数を読み取ります。',
  },
  en: {
    NSCameraUsageDescription: "The camera reads a shop's QR code when you pay.",
    NSLocationWhenInUseUsageDescription:
      'Your location confirms that you have reached a town-walk spot. It is not stored.',
    NSMotionUsageDescription: "Today's step count lets you earn keys by walking.",
  },
};

// Libraries and Expo's template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_SETTINGS = [
  'APP_IDENTIFIER',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
];
const ANDROID_RELEASE_SETTINGS = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_SERVICES_JSON'];

function assertReleaseSettings(): void {
  const isIosOnly = process.env.EAS_BUILD_PLATFORM === 'ios';
  const requiredNames = [...RELEASE_SETTINGS, ...(isIosOnly ? [] : ANDROID_RELEASE_SETTINGS)];
  const missingNames = requiredNames.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build needs ${missingNames.join(', ')}. See .env.example.`);
  }
}

export default function createConfig(): ExpoConfig {
  // The release profiles in eas.json set this.
  if (process.env.APP_VARIANT === 'release') assertReleaseSettings();
  const identifier = process.env.APP_IDENTIFIER || 'app.machikagi.dev';

  return {
    name: APP_NAME.en,
    slug: 'machikagi',
    version: '1.0.0',
    scheme: 'machikagi',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      (['ja', 'en'] as const).map((locale) => [
        locale,
        {
          ios: { CFBundleDisplayName: APP_NAME[locale], ...IOS_PERMISSION_TEXTS[locale] },
          android: { app_name: APP_NAME[locale] },
        },
      ]),
    ),
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...IOS_PERMISSION_TEXTS.en },
    },
    android: {
      package: identifier,
      versionCode: BUILD_NUMBER,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
      // A restored backup would copy the sign-in and a pending request to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLORS.light,
      },
      permissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.health.READ_STEPS',
      ],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Health Connect needs Android 8.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-localization', { supportedLocales: ['ja', 'en'] }],
      [
        'expo-location',
        { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
      ],
      'expo-sensors',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      'react-native-health-connect',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    ],
  };
}
