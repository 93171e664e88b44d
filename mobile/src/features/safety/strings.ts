import { CONTENT_KINDS, type ContentType } from '@hanin/contract/content';
import { REASON_NAMES, type ReportReason } from '@hanin/contract/safety';
import { useLanguage } from '@/i18n/language';
import { defineStrings } from '@/i18n/strings';

export const safetyStrings = defineStrings({
  hide: ['내용 숨김', 'Content hidden'],
  suspend: ['7일 정지', 'Suspended for 7 days'],
  ban: ['영구 정지', 'Banned'],
  until: ['{when}까지', 'Until {when}'],
  decisions: ['내가 받은 조치', 'Decisions about me'],
  bannedMember: ['이용 정지된 회원', 'Banned member'],
  saveConversation: ['대화 저장하기', 'Save the conversation'],
  whose: ['{name} 님의 {item}', '{item} · {name}'],
  nextSteps: ['지금 할 일', 'What to do now'],
});

export function useSafetyNames(): { reasonName(reason: ReportReason): string; targetName(type: ContentType): string } {
  const language = useLanguage();
  return {
    reasonName: (reason) => REASON_NAMES[reason][language],
    targetName: (type) => CONTENT_KINDS[type].label[language],
  };
}
