import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { onBlockChange } from '@/features/blocks/block-changes';

/** A block hides the direct room, so its screen gives way to Chats, also on the way back from a report. */
export function useExitOnBlock(peerId: string | undefined): void {
  const [isBlocked, setBlocked] = useState(false);
  useEffect(() => onBlockChange(({ userId, blocked }) => userId === peerId && setBlocked(blocked)), [peerId]);
  useFocusEffect(useCallback(() => (isBlocked ? router.dismissTo('/chats') : undefined), [isBlocked]));
}
