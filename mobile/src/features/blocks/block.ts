import { blockRoutes } from '@hanin/contract/blocks';
import type { MemberCard } from '@hanin/contract/members';
import { confirm, toast } from '@/components/overlays/store';
import { offerRemoval } from './offer-removal';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';
import { applyBlockChange } from './block-changes';

export const blockStrings = defineStrings({
  block: ['차단', 'Block'],
  ask: ['{name} 님을 차단할까요?', 'Block {name}?'],
  effect: [
    '서로의 글과 메시지가 보이지 않고, 서로가 연 모임에 참가할 수 없어요. 상대방에게는 알리지 않아요.',
    "You will not see each other's posts or messages, or join each other's meetups. They are not told.",
  ],
  confirm: ['차단하기', 'Block'],
  done: ['차단했어요. 설정에서 풀 수 있어요.', 'Blocked. You can undo this in Settings.'],
});

/** Blocks without asking. Throws if the server refuses or cannot be reached. */
export async function blockMember(userId: string): Promise<void> {
  await api(blockRoutes.block, { body: { userId } });
  applyBlockChange({ userId, blocked: true });
}

/** Asks, blocks and says so. */
export async function confirmBlock({ id, nickname }: Pick<MemberCard, 'id' | 'nickname'>): Promise<void> {
  const t = stringsNow(blockStrings);
  const title = t('ask', { name: nickname ?? stringsNow(commonStrings)('deletedUser') });
  if (!(await confirm({ title, message: t('effect'), confirmLabel: t('confirm'), danger: true }))) return;
  try {
    await blockMember(id);
  } catch (error) {
    return toast(messageOf(error));
  }
  toast(t('done'));
  await offerRemoval({ id, nickname });
}
