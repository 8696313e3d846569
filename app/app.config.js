const { version } = require('./package.json');

const BRAND_COLOR = '#D81B60';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.ataba';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: 'Ataba',
  slug: 'ataba',
  scheme: 'ataba',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
  },
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'ar'], supportsRTL: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { microphonePermission: false, cameraPermission: false }],
    ['expo-location', { isIosBackgroundLocationEnabled: true, isAndroidForegroundServiceEnabled: true }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};
