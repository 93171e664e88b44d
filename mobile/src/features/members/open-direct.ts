import type { Subject } from '@hanin/contract/chat';
import { push } from '@/navigation/navigate';

/** Opens the direct room with a member, which is empty until the first message. That message carries `about` as a card. */
export function openDirectChat(userId: string, about?: Subject): void {
  push('DirectRoom', { userId, ...about });
}
