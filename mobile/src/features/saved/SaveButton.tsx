import { savedRoutes, type SavedTarget } from '@hanin/contract/saved';
import { MINUTE } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { CacheChange } from '@/lib/optimistic';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useIsOnline } from '@/services/connectivity';

export const savedStrings = defineStrings({
  saved: ['저장한 글', 'Saved'],
  save: ['저장해 두기', 'Save for later'],
  unsave: ['저장 취소', 'Remove from saved'],
});

/** Every button on screen shares this one answer, and the server says when it has changed. */
export function useSavedIds(): string[] {
  return useApi(savedRoutes.ids, {}, { staleTime: 5 * MINUTE }).data?.ids ?? [];
}

function showAsSaved(id: string, isSaved: boolean): CacheChange[] {
  const withItem = (ids: string[]): string[] => ids.filter((each) => each !== id).concat(isSaved ? id : []);
  return [changeCached(savedRoutes.ids, {}, ({ ids }) => ({ ids: withItem(ids) }))];
}

/** `quiet` is for a row, where the button should not draw the eye. */
export function SaveButton({ quiet, ...params }: SavedTarget & { quiet?: boolean }): ReactElement {
  const t = useStrings(savedStrings);
  const isSaved = useSavedIds().includes(params.id);
  const save = useAction(savedRoutes.save, { optimistic: () => showAsSaved(params.id, true) });
  const remove = useAction(savedRoutes.remove, { optimistic: () => showAsSaved(params.id, false) });
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'unsave' : 'save')}
      size={quiet ? 19 : 22}
      tone={isSaved ? 'accent' : quiet ? 'muted' : 'text'}
      disabled={!useIsOnline()}
      onPress={() => (isSaved ? remove : save).mutate({ params })}
    />
  );
}
