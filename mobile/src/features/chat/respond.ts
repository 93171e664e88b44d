import { toast } from '@/components/overlays/store';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { messageOf } from '@/services/api';
import { playSelectionHaptic } from '@/services/haptics';
import type { ChatClient } from './chat-client';
import type { Response } from './transport';

const strings = defineStrings({
  reaction: ['반응을 남기지 못했어요. {reason}', 'Your reaction was not saved. {reason}'],
  vote: ['투표하지 못했어요. {reason}', 'Your vote was not saved. {reason}'],
});

/** Shows a reaction or a vote at once. If it fails, it is taken back and the member is told. */
export function respond(client: ChatClient, messageId: string, response: Response): void {
  playSelectionHaptic();
  client.responses.give(messageId, response).catch((error: unknown) => {
    toast(stringsNow(strings)('emoji' in response ? 'reaction' : 'vote', { reason: messageOf(error) }));
  });
}
