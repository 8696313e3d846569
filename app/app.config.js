const withoutBackgroundFetch = require('./config/withoutBackgroundFetch');
const withTabletRotation = require('./config/withTabletRotation');
const { version } = require('./package.json');

const BRAND_COLOR = '#D81B60';
const applicationId = process.env.APPLICATION_ID ?? 'app.ataba';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// The texts that the system shows outside the app, in the device's language.
const LOCALES = {
  en: {
    ios: {
      NSLocationWhenInUseUsageDescription:
        'Ataba uses your location to show nearby stores and set your address. For riders on duty, it is also shared to offer and track deliveries, even with the screen off.',
      NSPhotoLibraryUsageDescription: 'Ataba uses the photos you choose for your store and its items.',
    },
  },
  ar: {
    android: { app_name: 'عتبة' },
    ios: {
      CFBundleDisplayName: 'عتبة',
      NSLocationWhenInUseUsageDescription:
        'نستخدم موقعك لعرض المتاجر القريبة وتحديد عنوانك. وإن كنت مندوبًا، نشاركه أثناء دوامك لإرسال المهام إليك وتتبّع التوصيل، حتى والشاشة مطفأة.',
      NSPhotoLibraryUsageDescription: 'نستخدم الصور التي تختارها لمتجرك وأصنافه.',
    },
  },
};

// Expo's template and libraries declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function assertSecureApiUrl(apiUrl) {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${apiUrl}`);
  }
}

module.exports = function buildAppConfig() {
  // Expo CLI sets NODE_ENV to 'production' whenever it builds a release bundle.
  if (process.env.NODE_ENV === 'production') assertSecureApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Ataba',
    slug: 'ataba',
    scheme: 'ataba',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: LOCALES,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Android needs no equivalent: only its debug manifest allows cleartext HTTP.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: process.env.APP_VARIANT === 'development' },
      },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
      // The saved cache holds addresses and chat messages, which must not outlive a data deletion in a backup.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
      ['expo-localization', { supportedLocales: Object.keys(LOCALES), supportsRTL: true }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: LOCALES.en.ios.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
          cameraPermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCALES.en.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/mark.png',
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      withoutBackgroundFetch,
      withTabletRotation,
    ],
  };
};
