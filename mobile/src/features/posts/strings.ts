import { defineStrings } from '@/i18n/strings';

export const postStrings = defineStrings({
  title: ['동네 소식', 'Quick post'],
  write: ['소식 올리기', 'Write a quick post'],
  urgent: ['긴급', 'Urgent'],
  lifetime: ['소식은 48시간 뒤에 사라져요.', 'Quick posts go after 48 hours.'],
});
