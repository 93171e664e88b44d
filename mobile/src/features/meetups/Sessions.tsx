import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { meetupStrings } from './strings';

const strings = defineStrings({
  title: ['일정', 'Schedule'],
  scheduled: ['다음 모임', 'Next'],
  going: ['{count}명 참석 예정', '{count} going'],
  cancelled: ['취소됨', 'Cancelled'],
  done: ['완료', 'Held'],
  skip: ['이번 주 쉬기', 'Skip this week'],
  unskip: ['이번 주 참석하기', 'Go after all'],
  skipHint: ['미리 알리고 쉬면 점수가 깎이지 않아요.', 'Skipping ahead of time costs no points.'],
});

const SHOWN = 4;
const TINTS = { scheduled: 'green', cancelled: 'red', done: 'grey' } as const;

/** A weekly group's latest sessions, and the member's choice to skip the next. */
export function Sessions({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const skip = useAction(meetupRoutes.skipSession, { refresh: ['meetups', 'home'] });
  const coming = meetup.sessions.find(({ state }) => state === 'scheduled');
  const { skipping, attendance } = meetup.viewer;
  const going = meetup.capacity - meetup.spotsLeft - meetup.attendees.filter((each) => each.skipping).length;
  return (
    <Section title={t('title')}>
      {meetup.sessions.slice(-SHOWN).map(({ id, startAt, state }) => {
        const local = wallClock(startAt, meetup.timeZone);
        return (
          <Row key={id}>
            <Text fill tone={state === 'scheduled' ? 'text' : 'muted'}>
              {dates.dayTime(local)}
            </Text>
            {state === 'scheduled' && skipping ? (
              <Tag label={tMeetup('skipping')} />
            ) : (
              <Tag
                label={state === 'scheduled' && meetup.chatId ? t('going', { count: going }) : t(state)}
                tint={TINTS[state]}
              />
            )}
          </Row>
        );
      })}
      {coming && attendance === 'approved' && (
        <>
          <Button
            kind="outline"
            needsServer
            label={t(skipping ? 'unskip' : 'skip')}
            busy={skip.isPending}
            onPress={() => skip.mutate({ params: { id: coming.id }, body: { skipping: !skipping } })}
          />
          <Text as="detail" tone="muted">
            {t('skipHint')}
          </Text>
        </>
      )}
    </Section>
  );
}
