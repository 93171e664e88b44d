import { defineStrings } from '@/i18n/strings';

export const moderationStrings = defineStrings({
  title: ['신고 검토', 'Moderation queue'],
  words: ['금칙어', 'Word filter'],
  findMember: ['회원 찾기', 'Find a member'],
  blockedBy: ['{count}명이 차단함', 'Blocked by {count}'],
  dismiss: ['기각', 'Dismiss'],
  hide: ['내용 숨기기', 'Hide content'],
  suspend: ['7일 정지', 'Suspend'],
  ban: ['영구 정지', 'Ban'],
  uphold: ['조치 유지', 'Uphold'],
  reverse: ['되돌리기', 'Reverse'],
});
