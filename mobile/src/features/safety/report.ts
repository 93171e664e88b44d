import type { TargetType } from '@hanin/contract/content';
import { memberRoutes, type Me } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { toast, type MenuItem } from '@/components/overlays/store';
import { confirmBlock } from '@/features/blocks/block';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { keyOf } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { api, messageOf } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { currentSignIn } from '@/services/sign-in';

const strings = defineStrings({
  block: ['{name} 님 차단', 'Block {name}'],
  review: ['운영팀으로 검토', 'Review as a moderator'],
});

interface Reported {
  targetType: TargetType;
  targetId: string;
  /** When a member is reported from a chat, whose recent messages then go along. */
  roomId?: string;
}

export function openReport({ targetType, targetId, roomId }: Reported): void {
  push('ReportForm', { targetType, targetId, roomId });
}

/** For a moderator: opens the item's case, and shows it. */
export function openCase(body: Reported): void {
  api(moderationRoutes.open, { body }).then(
    ({ id }) => push('CasePage', { id }),
    (error: unknown) => toast(messageOf(error)),
  );
}

function canModerate(): boolean {
  const me = queryClient.getQueryData<Me>(keyOf(memberRoutes.me, {}));
  return me?.role === 'moderator' && me.accountState === 'active';
}

/** Report and Block, and Review for a moderator, for the menu of anything that another member wrote. */
export function safetyItems({
  author,
  ...target
}: Reported & { author: { id: string; nickname: string | null } }): MenuItem[] {
  if (author.id === currentSignIn()?.userId) return [];
  const t = stringsNow(strings);
  const report: MenuItem = {
    label: stringsNow(commonStrings)('report'),
    icon: 'flag-outline',
    danger: true,
    onPress: () => openReport(target),
  };
  const review: MenuItem[] = canModerate()
    ? [{ label: t('review'), icon: 'shield-checkmark-outline', onPress: () => openCase(target) }]
    : [];
  if (author.nickname === null) return [...review, report];
  return [
    ...review,
    report,
    {
      label: t('block', { name: author.nickname }),
      icon: 'ban-outline',
      danger: true,
      onPress: () => void confirmBlock(author),
    },
  ];
}
