import type { Subject } from '@hanin/contract/chat';
import { router } from 'expo-router';

/** Opens the direct room with a member, which is empty until the first message. That message carries `about` as a card. */
export function openDirectChat(userId: string, about?: Subject): void {
  router.push({ pathname: '/rooms/with/[userId]', params: { userId, ...about } });
}
