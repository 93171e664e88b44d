import { meetupRoutes } from '@hanin/contract/meetups';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Divider } from '@/components/layout/Stack';
import { TopBar } from '@/components/layout/TopBar';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { JoinBar } from '@/features/meetups/JoinBar';
import { MeetupSummary } from '@/features/meetups/MeetupSummary';
import { MemberLine, useTrustSummary } from '@/features/members/MemberLine';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';

const strings = defineStrings({ attendees: ['함께하는 사람', 'Who is coming'] });

export function MeetupPage(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const summaryOf = useTrustSummary();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  const shown = shownData(query);

  const actions = shown?.viewer.isHost && (
    <IconButton icon="create-outline" label={tCommon('edit')} onPress={() => router.push(`/meetups/${id}/edit`)} />
  );
  const footer = shown && (
    <BottomBar>
      <JoinBar meetup={shown} />
    </BottomBar>
  );
  return (
    <Screen header={<TopBar actions={actions} />} footer={footer}>
      <Loaded query={query}>
        {(meetup) => (
          <Body>
            <MeetupSummary meetup={meetup} />
            <Divider />
            <MemberLine member={meetup.host} detail={summaryOf(meetup.host)} />
            <Divider />
            {!!meetup.description && <Text selectable>{meetup.description}</Text>}
            {meetup.attendees.length > 0 && (
              <Section title={t('attendees')}>
                {meetup.attendees.map((member) => (
                  <MemberLine key={member.id} member={member} />
                ))}
              </Section>
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
