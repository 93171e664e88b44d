import { chatRoutes } from '@hanin/contract/chat';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TopBar } from '@/components/layout/TopBar';
import { openMenu } from '@/components/overlays/store';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { openDirectChat } from '@/features/chat/open-direct';
import { useRoom } from '@/features/chat/useRoom';
import { chatStrings } from '@/features/chat/wording';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { safetyItems } from '@/features/safety/report';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  message: ['{name} 님에게 메시지', 'Message {name}'],
  menu: ['{name} 님 신고·차단', 'Report or block {name}'],
  you: ['나', 'You'],
  empty: ['아무도 없어요', 'No one is here'],
});

export function RoomMembers(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const me = useMe();
  const meetupId = useRoom(id).room?.meetupId;
  const about = meetupId ? ({ type: 'meetup', id: meetupId } as const) : undefined;
  return (
    <Screen header={<TopBar title={useStrings(chatStrings)('members')} />}>
      <PagedList
        query={usePagedApi(chatRoutes.members, { params: { id }, query: { limit: 50 } })}
        empty={<EmptyState icon="people-outline" title={t('empty')} />}
        renderItem={(member) =>
          member.id === me.id ? (
            <MemberLine member={member} detail={t('you')} />
          ) : (
            <MemberLine
              member={member}
              end={
                <Row gap="xs">
                  <IconButton
                    icon="chatbubble-outline"
                    size={22}
                    tone="accent"
                    label={t('message', { name: member.nickname ?? '' })}
                    onPress={() => openDirectChat(member.id, about)}
                  />
                  <IconButton
                    icon="ellipsis-horizontal"
                    size={20}
                    tone="muted"
                    label={t('menu', { name: member.nickname ?? '' })}
                    onPress={() =>
                      openMenu(safetyItems({ targetType: 'user', targetId: member.id, roomId: id, author: member }))
                    }
                  />
                </Row>
              }
            />
          )
        }
      />
    </Screen>
  );
}
