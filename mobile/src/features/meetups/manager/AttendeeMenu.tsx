import { attendanceRoutes } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import { MEETUP_LIMITS, meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { SessionAttendee } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { MenuButton } from '@/components/overlays/MenuButton';
import { confirm, toast, type MenuItem, type Question } from '@/components/overlays/store';
import { useMe } from '@/features/members/me';
import { openDirectChat } from '@/features/members/open-direct';
import { useNameOf } from '@/features/members/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';
import { refreshResources } from '@/services/query-client';
import { isRunning, isUnderWay, MEETUP_RESOURCES } from '../state';

const strings = defineStrings({
  manage: ['{name} 관리', 'Manage {name}'],
  appoint: ['운영진으로 지정', 'Make co-host'],
  appointTitle: ['{name} 님을 운영진으로 지정할까요?', 'Make {name} a co-host?'],
  appointMessage: [
    '승인, 내보내기, 회차 수정, 공지, 불참 표시를 할 수 있어요. 모임을 끝내거나 운영진을 바꾸는 일은 호스트만 해요.',
    'They can approve, remove, edit sessions, pin a notice and mark no-shows. Only you end the meetup or change co-hosts.',
  ],
  appointDone: ['{name} 님이 운영진이 되었어요.', '{name} is now a co-host.'],
  dismiss: ['운영진 해제', 'Remove as co-host'],
  dismissDone: ['{name} 님은 이제 운영진이 아니에요.', '{name} is no longer a co-host.'],
  handOver: ['호스트 넘기기', 'Make host'],
  handOverTitle: ['{name} 님에게 호스트를 부탁할까요?', 'Ask {name} to take over?'],
  handOverMessage: [
    '수락하면 넘어가요. 그 뒤에는 참가자로 남고, 모임을 관리할 수 없어요.',
    'Once they accept, you stay as an attendee and can no longer manage it.',
  ],
  handOverDone: [
    '{name} 님에게 부탁했어요. 수락하면 알려 드릴게요.',
    'You asked {name}. We will tell you when they accept.',
  ],
  withdraw: ['호스트 넘기기 취소', 'Withdraw the handover'],
  withdrawDone: ['요청을 취소했어요.', 'The offer is withdrawn.'],
  remove: ['내보내기', 'Remove'],
  removeTitle: ['{name} 님을 내보낼까요?', 'Remove {name}?'],
  removeMessage: [
    '채팅방에서 바로 나가게 되고, 다시 허용하기 전에는 참가할 수 없어요.',
    'They leave the chat at once, and cannot rejoin unless you let them back.',
  ],
  recordStays: [
    '진행 중인 회차의 기록에는 남아서, 불참으로 표시할 수도 있고 평가를 받을 수도 있어요.',
    'They stay on the record of the session under way: you can mark a no-show, and they can rate it.',
  ],
  removeDone: ['{name} 님을 내보냈어요.', 'You removed {name}.'],
});

interface Props {
  meetup: MeetupDetail;
  attendee: Pick<SessionAttendee, 'member' | 'role' | 'attendanceId'>;
}

/** A list has up to fifty of these menus, so they call the server directly and hold no mutation each. */
async function perform(write: () => Promise<unknown>, done: string, question?: Question): Promise<void> {
  if (question && !(await confirm(question))) return;
  toast(await write().then(() => done, messageOf));
  await refreshResources(MEETUP_RESOURCES);
}

/** What a host or co-host can do about one member or guest. */
export function AttendeeMenu({ meetup, attendee: { member, role, attendanceId } }: Props): ReactElement | null {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const name = useNameOf()(member);
  const isMe = useMe().id === member.id;
  const { id, viewer, attendees } = meetup;
  if (!attendanceId) return null;

  const params = { id, userId: member.id };
  const canDelegate = viewer.isHost && isRunning(meetup) && role !== 'guest';
  const hasCohostRoom = attendees.filter(({ isCohost }) => isCohost).length < MEETUP_LIMITS.cohosts;
  const isOffered = meetup.handoverTo === member.id;

  function plain(key: 'dismiss' | 'withdraw', icon: MenuItem['icon'], write: () => Promise<unknown>): MenuItem {
    return { label: t(key), icon, onPress: () => void perform(write, t(`${key}Done`, { name })) };
  }

  function asking(
    key: 'appoint' | 'handOver' | 'remove',
    icon: MenuItem['icon'],
    write: () => Promise<unknown>,
  ): MenuItem {
    const danger = key === 'remove';
    function onPress(): void {
      const note = danger && isUnderWay(meetup, Date.now()) ? ` ${t('recordStays')}` : '';
      const question = {
        title: t(`${key}Title`, { name }),
        message: t(`${key}Message`) + note,
        confirmLabel: t(key),
        danger,
      };
      void perform(write, t(`${key}Done`, { name }), question);
    }
    return { label: t(key), icon, danger, onPress };
  }

  const items: (MenuItem | false)[] = [
    !isMe && {
      label: tCommon('message'),
      icon: 'chatbubble-outline',
      onPress: () => openDirectChat(member.id, { type: 'meetup', id }),
    },
    canDelegate &&
      role === 'member' &&
      hasCohostRoom &&
      asking('appoint', 'ribbon-outline', () => api(hostingRoutes.addCohost, { params })),
    role === 'cohost' &&
      (canDelegate || isMe) &&
      plain('dismiss', 'ribbon-outline', () => api(hostingRoutes.removeCohost, { params })),
    canDelegate &&
      (isOffered
        ? plain('withdraw', 'swap-horizontal-outline', () => api(hostingRoutes.dropHandover, { params }))
        : asking('handOver', 'swap-horizontal-outline', () =>
            api(meetupRoutes.handOver, { params, body: { userId: member.id } }),
          )),
    (viewer.isHost || role !== 'cohost') &&
      asking('remove', 'exit-outline', () => api(attendanceRoutes.remove, { params: { id: attendanceId } })),
  ];
  return <MenuButton quiet label={t('manage', { name })} items={items} />;
}
