import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatRoutes, type Room } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { confirm, toast } from '@/components/overlays/store';
import { confirmLeaving } from '@/features/meetups/leaving';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api } from '@/services/api';

const strings = defineStrings({
  leave: ['나가기', 'Leave'],
  askLounge: ['라운지에서 나갈까요?', 'Leave the lounge?'],
  historyLost: ['지난 대화는 다시 들어와도 볼 수 없어요.', 'You will not see its history again, even if you return.'],
  hostStays: [
    '호스트는 나갈 수 없어요. 대신 채팅방을 숨길 수 있어요.',
    'The host cannot leave, but can hide the chat.',
  ],
});

async function leaveLounge(id: string): Promise<boolean> {
  const t = stringsNow(strings);
  if (!(await confirm({ title: t('askLounge'), message: t('historyLost'), confirmLabel: t('leave'), danger: true })))
    return false;
  await api(chatRoutes.leave, { params: { id } });
  return true;
}

async function leaveGroup(meetupId: string): Promise<boolean> {
  const meetup = await api(meetupRoutes.detail, { params: { id: meetupId } });
  if (meetup.viewer.isHost) toast(stringsNow(strings)('hostStays'));
  if (meetup.viewer.isHost || !(await confirmLeaving(meetup))) return false;
  await api(attendanceRoutes.leave, { params: { id: meetup.viewer.attendanceId ?? '' } });
  return true;
}

/** Asks, and then leaves a lounge, or a meetup with its chat. Says whether the member left. */
export function leaveRoom({ id, meetupId }: Pick<Room, 'id' | 'meetupId'>): Promise<boolean> {
  return meetupId ? leaveGroup(meetupId) : leaveLounge(id);
}
