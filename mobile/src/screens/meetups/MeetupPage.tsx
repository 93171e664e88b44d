import { meetupRoutes } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { JoinBar } from '@/features/meetups/JoinBar';
import { MeetupMenu } from '@/features/meetups/MeetupMenu';
import { MeetupParticulars } from '@/features/meetups/MeetupParticulars';
import { MeetupSummary } from '@/features/meetups/MeetupSummary';
import { MemberLine, useTrustSummary } from '@/features/members/MemberLine';
import { AfterSession } from '@/features/trust/AfterSession';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  host: ['호스트', 'Host'],
  underReview: [
    '신고로 숨겨진 모임이에요. 목록에 나오지 않고 새 참가자도 받지 않아요.',
    'This meetup was hidden after reports. It is off the lists and takes no one new.',
  ],
  cancelled: ['취소된 모임이에요.', 'This meetup was cancelled.'],
  ended: ['끝난 모임이에요.', 'This meetup has ended.'],
});

export function MeetupPage(): ReactElement {
  const t = useStrings(strings);
  const summaryOf = useTrustSummary();
  const { id } = useParams<'MeetupPage'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  const shown = shownData(query);

  const actions = shown && <MeetupMenu meetup={shown} />;
  const footer = shown && (
    <BottomBar>
      <JoinBar meetup={shown} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={actions} />} footer={footer}>
      <Loaded query={query}>
        {(meetup) => (
          <Body>
            {meetup.underReview && <Callout tint="amber" text={t('underReview')} />}
            {(meetup.state === 'cancelled' || meetup.state === 'ended') && (
              <Callout tint={meetup.state === 'ended' ? 'grey' : 'red'} text={t(meetup.state)} />
            )}
            <AfterSession meetupId={id} />
            <MeetupSummary meetup={meetup} />
            <Divider />
            <MemberLine
              member={meetup.host}
              detail={summaryOf(meetup.host)}
              end={
                <Text as="kicker" tone="accent">
                  {t('host')}
                </Text>
              }
            />
            <Divider />
            <MeetupParticulars meetup={meetup} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
