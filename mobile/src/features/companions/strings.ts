import { defineStrings } from '@/i18n/strings';

export const companionStrings = defineStrings({
  seek: ['동행 구하기', 'Look for company'],
  seekHint: ['밥 한 끼나 근교 여행을 함께할 사람을 찾아보세요.', 'Find someone for a meal or a day out.'],
  womenOnly: ['여성만', 'Women only'],
  meal: ['식사', 'A meal'],
  sightseeing: ['관광', 'Sightseeing'],
  dayTrip: ['근교', 'A day trip'],
  show: ['공연·경기', 'A show or match'],
  nightOut: ['야경·한잔', 'An evening out'],
  ageBand: ['{band}대', '{band}s'],
});
