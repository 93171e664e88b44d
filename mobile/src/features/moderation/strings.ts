import { defineStrings } from '@/i18n/strings';

export const moderationStrings = defineStrings({
  title: ['신고 검토', 'Moderation queue'],
  words: ['금칙어', 'Word filter'],
  open: ['대기', 'Open'],
  dismissed: ['기각됨', 'Dismissed'],
  actioned: ['조치 완료', 'Actioned'],
  appealed: ['이의 신청', 'Appeal'],
  upheld: ['조치 유지됨', 'Upheld'],
  reversed: ['되돌림', 'Reversed'],
  dismiss: ['기각', 'Dismiss'],
  hide: ['내용 숨기기', 'Hide content'],
  suspend: ['7일 정지', 'Suspend'],
  ban: ['영구 정지', 'Ban'],
  uphold: ['조치 유지', 'Uphold'],
  reverse: ['되돌리기', 'Reverse'],
  autoHidden: ['자동 숨김', 'Auto-hidden'],
  waited: ['{span}째 대기 (목표 24시간)', 'Waiting {span} (aim: 24 hr)'],
  reportCount: ['신고 {count}건', '{count} reports', '1 report'],
  purged: ['보관 기간이 지나 내용이 삭제됐어요.', 'The evidence has been purged.'],
});
