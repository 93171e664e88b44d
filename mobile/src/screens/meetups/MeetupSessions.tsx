import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import type { Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { SessionList } from '@/features/meetups/page/SessionList';
import { useJoining } from '@/features/meetups/page/useJoining';
import { useSessions } from '@/features/meetups/sessions';
import { meetupStrings } from '@/features/meetups/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  ahead: [
    '일정은 12주 뒤까지 열리고, 매주 한 주씩 늘어나요. 미리 불참을 알리면 점수가 깎이지 않아요.',
    'Sessions open twelve weeks ahead, with one more each week. Saying ahead that you are not going costs no points.',
  ],
  none: [
    '다가오는 일정이 없어요. 모임 페이지에서 상태를 확인해 주세요.',
    'No sessions are coming. The meetup’s page says why.',
  ],
});

function Schedule({ meetup, sessions }: { meetup: MeetupDetail; sessions: Session[] }): ReactElement {
  const t = useStrings(strings);
  const joining = useJoining(meetup, useParams<'MeetupSessions'>().invite);
  return (
    <Body>
      <Section flush title={meetup.title}>
        <SessionList meetup={meetup} sessions={sessions} joining={joining} />
      </Section>
      <Text as="detail" tone="muted">
        {t(sessions.length > 0 ? 'ahead' : 'none')}
      </Text>
      {joining.sheet}
    </Body>
  );
}

/** All the coming weeks of a group. */
export function MeetupSessions(): ReactElement {
  const { id } = useParams<'MeetupSessions'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  const schedule = useSessions(id);
  return (
    <Screen header={<TitleBar title={useStrings(meetupStrings)('allSessions')} />}>
      <Loaded query={query} skeleton="avatarRows">
        {(meetup) => (
          <Loaded query={schedule} skeleton="avatarRows">
            {({ items }) => <Schedule meetup={meetup} sessions={items} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
