import { chatRoutes } from '@hanin/contract/chat';
import type { MemberCard } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Tag } from '@/components/Tag';
import { openDirectChat } from '@/features/members/open-direct';
import { roleOf } from '@/features/chat/room-context';
import { useRoom, type ShownRoom } from '@/features/chat/useRoom';
import { chatStrings } from '@/features/chat/wording';
import { PersonRow } from '@/features/meetups/PersonRow';
import { useMe } from '@/features/members/me';
import { useNameOf } from '@/features/members/strings';
import { safetyItems } from '@/features/safety/report';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  message: ['{name} 님에게 메시지', 'Message {name}'],
  menu: ['{name} 님 신고·차단', 'Report or block {name}'],
  you: ['나', 'You'],
  empty: ['아무도 없어요', 'No one is here'],
});

function Actions({ member, room }: { member: MemberCard; room: ShownRoom | undefined }): ReactElement {
  const t = useStrings(strings);
  const name = useNameOf()(member);
  const about = room?.meetupId ? ({ type: 'meetup', id: room.meetupId } as const) : undefined;
  return (
    <Row gap="xs">
      <IconButton
        icon="chatbubble-outline"
        size={22}
        tone="accent"
        label={t('message', { name })}
        onPress={() => openDirectChat(member.id, about)}
      />
      <MenuButton
        quiet
        label={t('menu', { name })}
        items={safetyItems({ targetType: 'user', targetId: member.id, roomId: room?.id, author: member })}
      />
    </Row>
  );
}

export function RoomMembers(): ReactElement {
  const { id } = useParams<'RoomMembers'>();
  const t = useStrings(strings);
  const me = useMe();
  const tChat = useStrings(chatStrings);
  const { room } = useRoom(id);
  return (
    <Screen header={<TitleBar title={tChat('members')} />}>
      <PagedList
        flush
        skeleton="avatarRows"
        query={usePagedApi(chatRoutes.members, { params: { id }, query: { limit: 50 } })}
        empty={<Blank icon="people-outline" title={t('empty')} />}
        renderItem={(member) => (
          <PersonRow
            member={member}
            part={roleOf(room?.organisers, member.id)}
            end={member.id === me.id ? <Tag label={t('you')} /> : <Actions member={member} room={room} />}
          />
        )}
      />
    </Screen>
  );
}
