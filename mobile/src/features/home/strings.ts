import { defineStrings } from '@/i18n/strings';

export const homeStrings = defineStrings({
  myMeetups: ['내 다음 모임', 'Your next meetups'],
  today: ['오늘의 번개', 'One-offs today'],
  upcoming: ['다가오는 모임', 'Coming up'],
  duringTrip: ['머무는 동안 열리는 모임', 'During your stay'],
  waiting: ['답변을 기다려요', 'Waiting for a local'],
  travellers: ['여행자들의 질문', "Travellers' questions"],
  planners: ['함께 준비하는 분들의 질문', 'From others planning a move'],
  guides: ['물어볼 수 있는 거주민', 'Residents you can ask'],
  guideHint: ['여행자와 이주를 준비하는 분들을 도와주세요', 'Help travellers and those planning a move'],
  posts: ['동네 소식', 'Quick posts'],
  magazine: ['매거진', 'Magazine'],
  housing: ['집 알아보기', 'Places to live'],
  jobs: ['일자리', 'Jobs'],
  cityTime: ['{city} 시간으로 {time}', '{time} in {city}'],
});
