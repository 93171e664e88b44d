import { defineStrings } from '@/i18n/strings';

export const kindStrings = defineStrings({
  meetup: ['모임 소식', 'Meetup news'],
  reminder: ['모임 미리 알림', 'Meetup reminders'],
  message: ['채팅 메시지', 'Chat messages'],
  question: ['질문과 답변', 'Questions and answers'],
  urgent: ['긴급 소식', 'Urgent posts'],
  companion: ['동행', 'Companions'],
  firstMeetup: ['조용한 도시의 새 모임', 'A meetup in a quiet city'],
  category: ['관심 분야의 새 모임', 'Categories you follow'],
  lounge: ['여행자 라운지', "Travellers' lounge"],
  safety: ['계정과 안전', 'Account and safety'],
});
