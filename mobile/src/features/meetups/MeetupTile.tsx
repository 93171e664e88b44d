import type { MeetupCard } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { wallClock } from '@hanin/contract/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/features/media/Photo';
import { Avatar } from '@/features/members/Avatar';
import { StandingTag } from '@/features/members/StandingTag';
import { memberStrings, useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { radius, space } from '@/theme/metrics';
import { useKindOf } from './kind';
import { meetupStrings } from './strings';

/** `underDay` leaves the date out, for a list that is grouped by day. */
export function MeetupTile({ meetup, underDay }: { meetup: MeetupCard; underDay?: boolean }): ReactElement {
  const t = useStrings(meetupStrings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const nameOf = useNameOf();
  const kind = useKindOf(meetup);
  const {
    host,
    state,
    photoUrls: [cover],
  } = meetup;
  const start = wallClock(meetup.startAt, meetup.timeZone);
  const facts = [
    underDay ? dates.time(start) : `${dates.day(start)} ${dates.time(start)}`,
    dates.duration(meetup.durationMin),
    meetup.audiences.length < STANDINGS.length &&
      t('meantFor', { audiences: meetup.audiences.map((each) => tMember(each)).join(', ') }),
    !meetup.autoAccept && t('needsApproval'),
  ];

  return (
    <Card onPress={() => router.push(`/meetups/${meetup.id}`)}>
      <Column>
        <Row>
          <Text as="kicker" tone="accent" fill>
            {kind}
          </Text>
          <Text as="detail" tone={state === 'open' ? 'accent' : 'muted'}>
            {state === 'open' ? t('spotsLeft', { count: meetup.spotsLeft }) : t(state)}
          </Text>
        </Row>
        <Row gap="md">
          <Column fill>
            <Text as="title">{meetup.title}</Text>
            <Text as="detail" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {!!cover && <Photo url={cover} thumbnail style={styles.cover} />}
        </Row>
      </Column>
      <Row>
        <Avatar member={host} size={24} />
        <Text as="detail" tone="muted" fill>
          {nameOf(host)} · {tMember('hosting', { score: host.hostingScore })}
        </Text>
        <StandingTag standing={host.standing} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, height: 56, marginTop: space.xs, borderRadius: radius.control },
});
