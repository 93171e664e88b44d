import { hostingRoutes } from '@hanin/contract/hosting';
import type { MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { isScheduled } from '../sessions';
import { isRunning, isUnderWay, MEETUP_RESOURCES } from '../state';
import { useInvite, type Joining } from './useJoining';

const strings = defineStrings({
  underReview: [
    '신고로 숨겨진 모임이에요. 목록에 나오지 않고 새 참가자도 받지 않아요.',
    'This meetup was hidden after reports. It is off the lists and takes no one new.',
  ],
  cancelled: ['취소된 모임이에요.', 'This meetup was cancelled.'],
  ended: ['끝난 모임이에요.', 'This meetup has ended.'],
  paused: [
    '4주 동안 활동이 없어 쉬고 있는 모임이에요. 운영진이 다시 시작하면 일정이 열려요.',
    'This group is paused after four quiet weeks. Its sessions return when a host resumes it.',
  ],
  onRecord: [
    '지금 진행 중이에요. 이제는 나가도 이번 참석 기록이 남아요.',
    'It is under way. You stay on its record now, even if you leave.',
  ],
  underWay: [
    '지금 진행 중이에요. 절반이 지난 뒤에 참가하면 점수와 기록에 들어가지 않아요.',
    'It is under way. Joining after the first half earns no points and is not recorded.',
  ],
  womenOnly: [
    '여성만 신청할 수 있고 늘 승인이 필요해요. 성별은 확인된 정보가 아니며, 참가하면 모임 사람들이 내 성별을 알게 돼요.',
    'Only women can ask, and approval is always needed. Gender is not verified, and joining reveals yours to the group.',
  ],
  invited: ['{name} 님이 초대했어요.', '{name} invited you.'],
  acceptInvite: ['초대 수락하고 바로 들어가기', 'Accept the invitation and join now'],
  inviteEnded: [
    '이 초대 링크는 더는 쓸 수 없어요. 초대 없이 신청할 수 있어요.',
    'That invitation no longer works. You can still ask to join.',
  ],
  declined: ['호스트의 메시지: {message}', 'From the host: {message}'],
  wasGuest: [
    '와 주셔서 고마워요. 회원이 되면 매주 함께할 수 있어요.',
    'Thank you for coming. As a member you can come every week.',
  ],
  offer: ['{name} 님이 호스트를 맡아 달라고 해요', '{name} asks you to take over as the host'],
  offerEffect: [
    '맡으면 모든 회차에 참석으로 처리되고, 앞으로의 평가와 호스트 점수를 받아요.',
    'You would have a seat at every session, and get its ratings and hosting points from now on.',
  ],
  accept: ['호스트 맡기', 'Take over'],
  refuse: ['사양하기', 'No, thanks'],
});

function HandoverOffer({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const params = { id: meetup.id };
  const accept = useAction(hostingRoutes.acceptHandover, { refresh: MEETUP_RESOURCES });
  const refuse = useAction(hostingRoutes.dropHandover);
  return (
    <Card>
      <Text as="label">{t('offer', { name: useNameOf()(meetup.host) })}</Text>
      <Text as="detail" tone="muted">
        {t('offerEffect')}
      </Text>
      <Row>
        <Button
          fill
          needsServer
          kind="outline"
          label={t('refuse')}
          busy={refuse.isPending}
          onPress={() => refuse.mutate({ params })}
        />
        <Button
          fill
          needsServer
          label={t('accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      </Row>
    </Card>
  );
}

export function UnderWayCallout({ session }: { session: Session }): ReactElement | null {
  const t = useStrings(strings);
  const now = useNow();
  if (!isScheduled(session) || !isUnderWay(session, now)) return null;
  return <Callout tint="green" icon="time-outline" text={t(session.viewer.onRecord ? 'onRecord' : 'underWay')} />;
}

interface Props {
  meetup: MeetupDetail;
  joining: Joining;
  inviteToken: string | undefined;
}

/** What the viewer should know about the meetup's state before anything else. */
export function MeetupCallouts({ meetup, joining, inviteToken }: Props): ReactElement {
  const t = useStrings(strings);
  const { state, viewer } = meetup;
  const isOutside = !meetup.chatId && isRunning(meetup);
  const invite = useInvite(meetup.id, isOutside && !meetup.womenOnly ? inviteToken : undefined);
  return (
    <>
      {meetup.underReview && <Callout tint="amber" text={t('underReview')} />}
      {(state === 'cancelled' || state === 'ended') && (
        <Callout tint={state === 'ended' ? 'grey' : 'red'} text={t(state)} />
      )}
      {meetup.paused && <Callout tint="amber" text={t('paused')} />}
      {isOutside && meetup.womenOnly && <Callout text={t('womenOnly')} />}
      {!!invite?.from && <Callout tint="green" icon="mail-outline" text={t('invited', { name: invite.from })} />}
      {!!invite?.approves && viewer.membership?.state === 'pending' && state === 'open' && (
        <Button needsServer busy={joining.isBusy} label={t('acceptInvite')} onPress={() => joining.acceptInvite()} />
      )}
      {invite === null && joining.canBecomeMember && <Callout text={t('inviteEnded')} />}
      {!!viewer.declineMessage && <Callout text={t('declined', { message: viewer.declineMessage })} />}
      {viewer.wasGuest && joining.canBecomeMember && (
        <Callout tint="green" icon="people-outline" text={t('wasGuest')} />
      )}
      {!!meetup.handoverTo && !viewer.isHost && <HandoverOffer meetup={meetup} />}
    </>
  );
}
