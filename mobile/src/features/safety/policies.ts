import { openBrowserAsync } from 'expo-web-browser';
import { currentLanguage } from '@/i18n/language';
import { defineStrings } from '@/i18n/strings';
import { SERVER_URL } from '@/services/server-url';

export const policyStrings = defineStrings({
  guidelines: ['커뮤니티 가이드라인', 'Community guidelines'],
  terms: ['이용약관', 'Terms of service'],
  privacy: ['개인정보 처리방침', 'Privacy policy'],
  'child-safety': ['아동 안전 기준', 'Child safety standards'],
  support: ['도움말과 연락처', 'Help and contacts'],
});

export function openPolicy(name: Parameters<typeof policyStrings.ko>[0]): void {
  void openBrowserAsync(`${SERVER_URL}/policies/${name}?lang=${currentLanguage()}`);
}
