import { defineStrings } from '@/i18n/strings';

export const settingsStrings = defineStrings({
  settings: ['설정', 'Settings'],
  notifications: ['알림 설정', 'Notification settings'],
  language: ['언어', 'Language'],
  device: ['기기 설정 따르기', 'Follow the device'],
  ko: ['한국어', '한국어'],
  en: ['English', 'English'],
  changePassword: ['비밀번호 변경', 'Change password'],
  changeEmail: ['이메일 변경', 'Change email'],
  contactStaff: ['운영팀에 문의하기', 'Write to the staff'],
  supportRequests: ['받은 문의', 'Support requests'],
  signOut: ['로그아웃', 'Sign out'],
  deleteAccount: ['계정 삭제', 'Delete account'],
});
