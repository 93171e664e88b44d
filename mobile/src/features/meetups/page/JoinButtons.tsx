import type { MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { openMenu } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { meetupStrings } from '../strings';
import { useDayOf, useStartOf } from '../when';
import type { Joining } from './useJoining';

const strings = defineStrings({
  join: ['참가하기', 'Join'],
  ask: ['참가 신청', 'Ask to join'],
  wait: ['대기 신청', 'Join the waitlist'],
  once: ['한 번만 참가', 'Come once'],
  whichWeek: ['언제 오실래요?', 'Which week?'],
  onlyOn: ['{day}만 참가', 'Come on {day} only'],
  memberFrom: ['이날부터 회원', 'Join from then'],
});

interface Props {
  meetup: MeetupDetail;
  joining: Joining;
  sessions: Session[];
  /** A later week that the viewer came for. Joining then leaves out the weeks before it. */
  laterWeek: Session | undefined;
}

/** For someone who has no part in the meetup yet. */
export function JoinButtons({ meetup, joining, sessions, laterWeek }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dayOf = useDayOf();
  const startOf = useStartOf();
  const common = { needsServer: true, disabled: joining.isBusy };
  const visitable = sessions.filter(joining.canVisit);
  const isFull = meetup.state === 'full';
  const becomeMember = (): void => joining.becomeMember(laterWeek);

  function chooseWeek(): void {
    const weeks = visitable.map((session) => ({ label: startOf(session), onPress: () => joining.visit(session) }));
    openMenu(
      weeks.map((week) => ({ ...week, icon: 'calendar-outline' })),
      t('whichWeek'),
    );
  }

  if (laterWeek && joining.canVisit(laterWeek)) {
    return (
      <Row>
        <Button {...common} fill kind="outline" label={t(isFull ? 'wait' : 'memberFrom')} onPress={becomeMember} />
        <Button
          {...common}
          fill
          label={t('onlyOn', { day: dayOf(laterWeek) })}
          onPress={() => joining.visit(laterWeek)}
        />
      </Row>
    );
  }
  if (isFull) {
    return (
      <>
        <Row>
          <Button fill disabled label={tMeetup('full')} onPress={becomeMember} />
          <Button needsServer fill kind="outline" label={t('wait')} busy={joining.isBusy} onPress={becomeMember} />
        </Row>
        {visitable.length > 0 && <Button {...common} label={t('once')} onPress={chooseWeek} />}
      </>
    );
  }
  return (
    <Row>
      {visitable.length > 0 && <Button {...common} fill={2} kind="outline" label={t('once')} onPress={chooseWeek} />}
      <Button
        needsServer
        fill={3}
        label={t(laterWeek ? 'memberFrom' : joining.needsApproval ? 'ask' : 'join')}
        busy={joining.isBusy}
        onPress={becomeMember}
      />
    </Row>
  );
}
