import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings({
  settings: ['설정', 'Settings'],
  notifications: ['알림 설정', 'Notification settings'],
  language: ['언어', 'Language'],
  device: ['기기 설정 따르기', 'Follow the device'],
  ko: ['한국어', '한국어'],
  en: ['English', 'English'],
  changePassword: ['비밀번호 변경', 'Change password'],
  download: ['내 데이터 내려받기', 'Download my data'],
  signOut: ['로그아웃', 'Sign out'],
  deleteAccount: ['계정 삭제', 'Delete account'],
});
