import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.hanin';
const APP_SCHEME = process.env.APP_SCHEME ?? 'hanin';
const APP_GOOGLE_MAPS_KEY = process.env.APP_GOOGLE_MAPS_KEY;
const server = process.env.EXPO_PUBLIC_SERVER_URL ? new URL(process.env.EXPO_PUBLIC_SERVER_URL) : undefined;
/** Shared meetup links open the app only over HTTPS. */
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

const NAME = { ko: '한인 커뮤니티', en: 'Korean Expat Community' };
const FOREST = '#28533A';

const REASONS = {
  location: {
    ko: '가장 가까운 도시를 고르는 데만 써요. 위치는 기기 밖으로 나가지 않아요.',
    en: 'Used only to pick the nearest city. Your location stays on this device.',
  },
  photos: {
    ko: '모임, 채팅, 글에 올릴 사진을 고를 때 써요.',
    en: 'Used to choose photos for meetups, chats and posts.',
  },
  calendar: { ko: '참가하는 모임을 캘린더에 넣을 때 써요.', en: 'Used to add your meetups to your calendar.' },
};

function localeFor(language: 'ko' | 'en'): object {
  return {
    ios: {
      CFBundleDisplayName: NAME[language],
      NSLocationWhenInUseUsageDescription: REASONS.location[language],
      NSPhotoLibraryUsageDescription: REASONS.photos[language],
      NSCalendarsUsageDescription: REASONS.calendar[language],
      NSCalendarsFullAccessUsageDescription: REASONS.calendar[language],
    },
    android: { app_name: NAME[language] },
  };
}

const config: ExpoConfig = {
  name: NAME.en,
  slug: 'korean-expat-community',
  version: '1.0.0',
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ko: localeFor('ko'), en: localeFor('en') },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: FOREST },
    // The token, chats and drafts stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: ['ACCESS_FINE_LOCATION', 'SYSTEM_ALERT_WINDOW', 'READ_CALENDAR', 'WRITE_CALENDAR'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/meetups/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'ko', name: NAME.ko, favicon: './assets/images/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#FCFAF5',
        dark: { backgroundColor: '#121714' },
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: REASONS.photos.en, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-calendar', { calendarPermission: REASONS.calendar.en, remindersPermission: false }],
    ['expo-notifications', { icon: './assets/images/notification.png', color: FOREST }],
    ['react-native-maps', { androidGoogleMapsApiKey: APP_GOOGLE_MAPS_KEY }],
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(APP_GOOGLE_MAPS_KEY) },
};

export default config;
