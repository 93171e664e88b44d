import type { ArticleCard } from '@hanin/contract/magazine';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

export const magazineStrings = defineStrings({
  editor: ['매거진 편집', 'Magazine Editor'],
  none: ['아직 이 도시의 기사가 없어요', 'No articles for this city yet'],
  publish: ['발행하기', 'Publish'],
  write: ['기사 쓰기', 'Write an article'],
  draft: ['임시저장', 'Draft'],
  published: ['발행', 'Published'],
});

/** "서아 · 3시간 전" */
export function useByline({ author, state, publishedAt, updatedAt }: ArticleCard): string {
  const age = useDates().ago((state === 'published' && publishedAt) || updatedAt, useNow());
  return `${useNameOf()(author)} · ${age}`;
}
