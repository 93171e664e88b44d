import type { IconName } from '@/components/Icon';
import { useTotalUnread } from '@/features/chat/rooms';
import { useWaitingCases } from '@/features/moderation/queries';
import { defineStrings, useStrings } from '@/i18n/strings';
import { TAB_SCREENS } from '@/navigation/addresses';
import type { TabName } from '@/navigation/types';

const strings = defineStrings({
  Home: ['홈', 'Home'],
  Community: ['커뮤니티', 'Community'],
  Meetups: ['모임', 'Meetups'],
  Chats: ['채팅', 'Chats'],
  OwnProfile: ['프로필', 'Profile'],
  waiting: ['{label}, 검토할 신고 {count}건', '{label}, {count} to review'],
  unread: ['{label}, 안 읽은 메시지 {count}개', '{label}, {count} unread'],
});

const ICONS: Record<TabName, { active: IconName; other: IconName }> = {
  Home: { active: 'home', other: 'home-outline' },
  Meetups: { active: 'people', other: 'people-outline' },
  Community: { active: 'newspaper', other: 'newspaper-outline' },
  Chats: { active: 'chatbubbles', other: 'chatbubbles-outline' },
  OwnProfile: { active: 'person', other: 'person-outline' },
};

interface SectionTab {
  name: TabName;
  label: string;
  spokenLabel: string;
  icon: IconName;
  isActive: boolean;
  /** Unread messages, or the cases that wait for a moderator. */
  count: number;
}

/** The five tabs, as both the tab bar and the side rail show them. */
export function useSections(active: string | undefined): SectionTab[] {
  const t = useStrings(strings);
  const counts: Partial<Record<TabName, number>> = { Chats: useTotalUnread(), OwnProfile: useWaitingCases() };
  return TAB_SCREENS.map((name) => {
    const label = t(name);
    const isActive = name === active;
    const count = counts[name] ?? 0;
    const spokenLabel = count > 0 ? t(name === 'Chats' ? 'unread' : 'waiting', { label, count }) : label;
    return { name, label, spokenLabel, icon: ICONS[name][isActive ? 'active' : 'other'], isActive, count };
  });
}
