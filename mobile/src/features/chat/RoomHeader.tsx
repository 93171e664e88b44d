import type { Room } from '@hanin/contract/chat';
import { memberRoutes, type MemberCard } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TitleBar } from '@/components/layout/TitleBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { StandingTag } from '@/features/members/StandingTag';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import type { Target } from '@/navigation/types';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useChatClient } from './ChatProvider';
import { openRoomMenu } from './room-menu';
import { chatStrings, useRoomTitle } from './wording';

/** A stranger's tag names their city, so that a resident of Seoul does not pass for a neighbour. */
function StrangerTag({ peer }: { peer: MemberCard }): ReactElement | null {
  const profile = useApi(memberRoutes.profile, { params: { id: peer.id } }).data;
  const region = useRegion(profile?.currentRegionId);
  return profile && region ? <StandingTag standing={profile.standing} city={region.name} /> : null;
}

/** `room` is undefined before a direct room's first message. */
export function RoomHeader({ room, peer }: { room: Room | undefined; peer: MemberCard | null }): ReactElement {
  const t = useStrings(commonStrings);
  const tChat = useStrings(chatStrings);
  const client = useChatClient();
  const title = useRoomTitle(room ?? { kind: 'direct', title: '', regionId: null, peer });
  const link: Target | undefined = peer
    ? ['MemberProfile', { id: peer.id }]
    : room?.meetupId
      ? ['MeetupPage', { id: room.meetupId }]
      : room && ['RoomMembers', { id: room.id }];
  return (
    <TitleBar
      title={
        peer?.nickname === null ? (
          title
        ) : (
          <Touchable role="link" onPress={() => link && push(...link)} style={styles.title}>
            <Text as="heading" numberOfLines={1} style={styles.name}>
              {title}
            </Text>
            {peer && room?.isRequest ? (
              <StrangerTag peer={peer} />
            ) : peer ? (
              <StandingTag standing={peer.standing} />
            ) : (
              <Text as="detail" tone="muted">
                {room?.memberCount}
              </Text>
            )}
          </Touchable>
        )
      }
      actions={
        room && (
          <>
            <IconButton
              icon="search-outline"
              size={22}
              label={tChat('search')}
              onPress={() => push('RoomSearch', { id: room.id })}
            />
            <IconButton icon="menu-outline" label={t('menu')} onPress={() => openRoomMenu(client, room)} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  name: { flexShrink: 1 },
});
