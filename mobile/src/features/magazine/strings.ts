import { defineStrings } from '@/i18n/strings';

export const magazineStrings = defineStrings({
  editor: ['매거진 편집', 'Magazine Editor'],
  none: ['아직 이 도시의 기사가 없어요', 'No articles for this city yet'],
  publish: ['발행하기', 'Publish'],
  write: ['기사 쓰기', 'Write an article'],
  draft: ['임시저장', 'Draft'],
  published: ['발행', 'Published'],
});
