import type { ArticleCard } from '@hanin/contract/magazine';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

export const magazineStrings = defineStrings({
  write: ['기사 쓰기', 'Write an article'],
  draft: ['임시저장', 'Draft'],
  published: ['발행', 'Published'],
});

/** "서아 · 3시간 전" */
export function useByline({ author, state, publishedAt, updatedAt }: ArticleCard): string {
  const age = useDates().ago((state === 'published' && publishedAt) || updatedAt, useNow());
  return `${useNameOf()(author)} · ${age}`;
}
