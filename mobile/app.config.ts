// Expo loads mobile/.env before it reads this file. docs/phone.md describes the settings.
import type * as AppLinks from '@hanin/contract/app-links';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { version } from './package.json';

declare const __filename: string;

// Expo compiles this file, but not the TypeScript that it imports.
const { SHARED_SECTIONS }: typeof AppLinks = requireTypeScript('@hanin/contract/app-links', __filename);

/** An empty value counts as unset. */
const setting = (name: string): string | undefined => ({ ...process.env })[name]?.trim() || undefined;

const appId = setting('APP_ID') ?? 'org.example.hanin';
const googleMapsKey = setting('APP_GOOGLE_MAPS_KEY');
const serverUrl = setting('EXPO_PUBLIC_SERVER_URL');
/** Shared links open the app only over HTTPS. */
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

const buildNumber = setting('APP_BUILD_NUMBER') ?? '1';
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('APP_BUILD_NUMBER must be a whole number, from 1 up.');

const sentry = {
  organization: setting('APP_SENTRY_ORG'),
  project: setting('APP_SENTRY_PROJECT'),
  url: setting('APP_SENTRY_URL'),
};
/** With this plugin a release build uploads its source maps, and fails if it cannot. So it is added only when wanted. */
const sourceMapUpload: ExpoConfig['plugins'] = sentry.project ? [['@sentry/react-native/expo', sentry]] : [];

const NAME = { ko: '한인 커뮤니티', en: 'Korean Expat Community' };
const FOREST = '#28533A';

/** What iOS shows when it asks for a permission. scripts/native-requirements.ts says why each is needed. */
const REASONS = {
  location: {
    ko: '가장 가까운 도시를 고르는 데만 써요. 위치는 기기 밖으로 나가지 않아요.',
    en: 'Used only to pick the nearest city. Your location stays on this device.',
  },
  saving: { ko: '받은 사진을 사진 앱에 저장할 때 써요.', en: 'Used to save a photo that you received.' },
  photos: {
    ko: '모임, 채팅, 글에 올릴 사진을 고를 때 써요.',
    en: 'Used to choose photos for meetups, chats and posts.',
  },
  camera: { ko: '모임, 채팅, 글에 올릴 사진을 찍을 때 써요.', en: 'Used to take photos for meetups, chats and posts.' },
  reminders: {
    ko: '모임을 캘린더에 넣는 기능에 딸린 권한이에요. 미리 알림은 읽거나 바꾸지 않아요.',
    en: 'Comes with adding meetups to your calendar. The app never reads or changes your reminders.',
  },
  calendar: { ko: '참가하는 모임을 캘린더에 넣을 때 써요.', en: 'Used to add your meetups to your calendar.' },
};

function localeFor(language: 'ko' | 'en'): object {
  return {
    ios: {
      CFBundleDisplayName: NAME[language],
      NSLocationWhenInUseUsageDescription: REASONS.location[language],
      NSPhotoLibraryUsageDescription: REASONS.photos[language],
      NSPhotoLibraryAddUsageDescription: REASONS.saving[language],
      NSCameraUsageDescription: REASONS.camera[language],
      NSRemindersUsageDescription: REASONS.reminders[language],
      NSRemindersFullAccessUsageDescription: REASONS.reminders[language],
      NSCalendarsUsageDescription: REASONS.calendar[language],
      NSCalendarsFullAccessUsageDescription: REASONS.calendar[language],
    },
    android: { app_name: NAME[language] },
  };
}

const config: ExpoConfig = {
  name: NAME.en,
  slug: 'korean-expat-community',
  version,
  scheme: setting('APP_SCHEME') ?? 'hanin',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ko: localeFor('ko'), en: localeFor('en') },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: setting('APPLE_TEAM_ID'),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSPhotoLibraryAddUsageDescription: REASONS.saving.en },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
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
            data: SHARED_SECTIONS.map((section) => ({ scheme: 'https', host: linkHost, pathPrefix: `/${section}/` })),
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
      { photosPermission: REASONS.photos.en, cameraPermission: REASONS.camera.en, microphonePermission: false },
    ],
    ['expo-calendar', { calendarPermission: REASONS.calendar.en, remindersPermission: REASONS.reminders.en }],
    [
      'expo-notifications',
      { icon: './assets/images/notification.png', color: FOREST, enableRemoteNotifications: false },
    ],
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ...sourceMapUpload,
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

// We use only the button of expo-apple-authentication, and sign in through the server. The entitlement that the
// module adds is not needed for that, and a free developer account cannot sign it.
export default withEntitlementsPlist(config, (entitled) => {
  delete entitled.modResults['com.apple.developer.applesignin'];
  return entitled;
});
