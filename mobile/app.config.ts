import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.hanin';
const APP_SCHEME = process.env.APP_SCHEME ?? 'hanin';
const APP_GOOGLE_MAPS_KEY = process.env.APP_GOOGLE_MAPS_KEY;

const config: ExpoConfig = {
  name: '한인 커뮤니티',
  slug: 'korean-expat-community',
  version: '1.0.0',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', lang: 'ko' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: APP_GOOGLE_MAPS_KEY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(APP_GOOGLE_MAPS_KEY) },
};

export default config;
