import { defineStrings } from '@/i18n/strings';

export const questionStrings = defineStrings({
  questions: ['질문', 'Q&A'],
  ask: ['질문하기', 'Ask a question'],
  searchHint: ['안멜둥, 비자 연장, 소아과', 'Registration, visa renewal, dentist'],
  residents: ['거주민에게', 'Ask residents'],
  travellers: ['여행자끼리', 'Travellers'],
  visa: ['비자', 'Visa'],
  housing: ['집 구하기', 'Housing'],
  work: ['취업', 'Work'],
  school: ['학교', 'School'],
  health: ['병원', 'Health'],
  money: ['은행·세금', 'Money'],
  transport: ['교통', 'Transport'],
  food: ['먹거리', 'Food'],
  other: ['기타', 'Other'],
  helpful: ['도움이 된 답변', 'Helpful answer'],
  answers: ['답변 {count}', '{count} answers', '1 answer'],
  edited: ['수정됨', 'edited'],
  erased: ['작성자가 탈퇴하면서 지운 글이에요.', 'Its author erased this when they left.'],
  guides: ['질문을 받는 거주민', 'Residents to ask'],
  beGuide: ['질문 받기', 'Be open to questions'],
});
