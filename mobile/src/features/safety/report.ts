import type { TargetType } from '@hanin/contract/content';
import type { MenuItem } from '@/components/overlays/store';
import { confirmBlock } from '@/features/blocks/block';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { currentSignIn } from '@/services/sign-in';

const strings = defineStrings({ block: ['{name} 님 차단', 'Block {name}'] });

interface Reported {
  targetType: TargetType;
  targetId: string;
  /** When a member is reported from a chat, whose recent messages then go along. */
  roomId?: string;
}

export function openReport({ targetType, targetId, roomId }: Reported): void {
  push('ReportForm', { targetType, targetId, roomId });
}

/** Report and Block, for the menu of anything that another member wrote. */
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
  if (author.nickname === null) return [report];
  return [
    report,
    {
      label: t('block', { name: author.nickname }),
      icon: 'ban-outline',
      danger: true,
      onPress: () => void confirmBlock(author),
    },
  ];
}
