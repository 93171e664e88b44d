import type { MeetupDetail } from '@hanin/contract/meetups';
import { confirm } from '@/components/overlays/store';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { isRunning, isUnderWay } from './state';
import { meetupStrings } from './strings';

const strings = defineStrings({
  running: ['모임에서 나갈까요?', 'Leave this meetup?'],
  runningEffect: [
    '참가가 취소되고, 채팅방과 정확한 장소도 더는 볼 수 없어요.',
    'You give up your seat, and no longer see the chat or the exact place.',
  ],
  recordStays: [
    '지금 진행 중인 회차의 기록에는 남아요. 가지 않았다면 불참으로 표시될 수 있어요.',
    'You stay on the record of the session under way, and can be marked as a no-show if you did not come.',
  ],
  over: ['채팅방에서 나갈까요?', 'Leave this chat?'],
  overEffect: [
    '다시 들어올 수 없어요. 참석 기록과 점수는 그대로 남아요.',
    'You cannot come back. Your attendance and points stay.',
  ],
});

/** A meetup and its chat are left together. Once the meetup is over, only the chat is at stake. */
export function confirmLeaving(
  meetup: MeetupDetail,
  session: Pick<MeetupDetail, 'startAt' | 'durationMin'> = meetup,
): Promise<boolean> {
  const t = stringsNow(strings);
  const when = isRunning(meetup) ? 'running' : 'over';
  const confirmLabel = stringsNow(meetupStrings)('leave');
  const isOnRecord = isRunning(meetup) && !meetup.viewer.skipping && isUnderWay(session, Date.now());
  const message = t(`${when}Effect`) + (isOnRecord ? ` ${t('recordStays')}` : '');
  return confirm({ title: t(when), message, confirmLabel, danger: true });
}
