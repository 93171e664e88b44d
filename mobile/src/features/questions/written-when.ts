import type { Answer } from '@hanin/contract/questions';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { questionStrings } from './strings';

/** 12분 전 · 수정됨 */
export function useWrittenWhen({ createdAt, editedAt }: Pick<Answer, 'createdAt' | 'editedAt'>): string {
  const t = useStrings(questionStrings);
  const age = useDates().ago(createdAt, useNow());
  return editedAt ? `${age} · ${t('edited')}` : age;
}
