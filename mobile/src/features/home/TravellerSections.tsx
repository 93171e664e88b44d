import { audienceRoutes } from '@hanin/contract/audiences';
import type { Home } from '@hanin/contract/home';
import type { ReactElement } from 'react';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/ListRow';
import { CompanionRow } from '@/features/companions/CompanionRow';
import { companionStrings } from '@/features/companions/strings';
import { dotted } from '@/features/meetups/strings';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { useIsOnline } from '@/services/connectivity';
import { toast } from '@/services/toast';

const strings = defineStrings({
  overlapping: ['날짜가 겹치는 동행', 'Companions on your days'],
  anyDay: ['동행을 찾고 있어요', 'Looking for company'],
  lounge: ['{city} 여행자 라운지', "{city} travellers' lounge"],
  loungeSize: ['{count}명', '{count} inside'],
  loungeTalk: ['{ago} 대화', 'Last message: {ago}'],
  loungeEmpty: ['이 도시의 여행자들이 모인 채팅방이에요', 'A group chat for travellers in this city'],
  loungeOpens: ['여행 60일 전인 {day}에 열려요', 'Opens on {day}, 60 days before your trip'],
  loungeEntered: [
    '알림은 꺼진 채로 시작해요. 새로 들어오는 분도 최근 3일의 대화를 읽을 수 있어요.',
    'It starts muted. Those who enter later can read the last three days.',
  ],
});

export function CompanionPosts({ home: { companions, stay } }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const tCompanion = useStrings(companionStrings);
  const now = useNow();
  const posts = companions.filter(({ endsAt }) => Date.parse(endsAt) > now);
  const action = { label: useStrings(commonStrings)('more'), onPress: () => push('Companions', { to: stay?.to }) };
  return (
    <Section flush title={t(stay ? 'overlapping' : 'anyDay')} action={action}>
      {posts.map((post) => (
        <CompanionRow key={post.id} post={post} />
      ))}
      <ListRow
        icon="add"
        tone="accent"
        label={tCompanion('seek')}
        detail={posts.length === 0 ? tCompanion('seekHint') : undefined}
        end={null}
        onPress={() => push('WriteCompanion')}
      />
    </Section>
  );
}

export function LoungeLink({ home: { lounge, regionId } }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const dates = useDates();
  const now = useNow();
  const isOnline = useIsOnline();
  const city = useRegion(regionId)?.name ?? '';
  const enter = useAction(audienceRoutes.enterLounge, {
    refresh: ['home', 'rooms'],
    onDone({ roomId }) {
      push('ChatRoom', { id: roomId });
      toast(t('loungeEntered'));
    },
  });
  if (!lounge) return null;
  const { roomId, memberCount: count, lastMessageAt, opensOn } = lounge;
  const activity = dotted(
    t('loungeSize', { count }),
    lastMessageAt && t('loungeTalk', { ago: dates.ago(lastMessageAt, now) }),
  );
  return (
    <ListRow
      icon="chatbubbles-outline"
      label={t('lounge', { city })}
      detail={opensOn ? t('loungeOpens', { day: dates.shortDay(opensOn) }) : count > 0 ? activity : t('loungeEmpty')}
      disabled={!roomId && (!!opensOn || !isOnline || enter.isPending)}
      onPress={() => (roomId ? push('ChatRoom', { id: roomId }) : enter.mutate({ body: { regionId } }))}
    />
  );
}
