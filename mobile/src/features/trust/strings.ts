import { defineStrings } from '@/i18n/strings';

export const trustStrings = defineStrings({
  rate: ['호스트 평가하기', 'Rate the host'],
  noShows: ['불참 표시하기', 'Mark no-shows'],
  stars: ['별 {count}개', '{count} stars', '1 star'],
});
