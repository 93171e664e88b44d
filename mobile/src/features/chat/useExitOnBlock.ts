import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { onBlockChange } from '@/features/blocks/block-changes';
import { backTo } from '@/navigation/navigate';

/** A block hides the direct room, so its screen gives way to Chats, also on the way back from a report. */
export function useExitOnBlock(peerId: string | undefined): void {
  const [isBlocked, setBlocked] = useState(false);
  useEffect(() => onBlockChange(({ userId, blocked }) => userId === peerId && setBlocked(blocked)), [peerId]);
  useFocusEffect(useCallback(() => (isBlocked ? backTo('Chats') : undefined), [isBlocked]));
}
