import type { MeetupCard } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { wallClock } from '@hanin/contract/time';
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
import { push } from '@/navigation/navigate';
import { corner, spacing } from '@/theme/metrics';
import { useKindOf } from './kind';
import { meetupStrings } from './strings';
import { useStartOf } from './when';

/** `underDay` leaves the date out, for a list that is grouped by day. */
export function MeetupTile({ meetup, underDay }: { meetup: MeetupCard; underDay?: boolean }): ReactElement {
  const t = useStrings(meetupStrings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const nameOf = useNameOf();
  const kind = useKindOf(meetup);
  const startOf = useStartOf();
  const { host, state } = meetup;
  const cover = meetup.photoUrls[0];
  const facts = [
    underDay ? dates.time(wallClock(meetup.startAt, meetup.timeZone)) : startOf(meetup),
    dates.duration(meetup.durationMin),
    meetup.audiences.length < STANDINGS.length &&
      t('meantFor', { audiences: meetup.audiences.map((each) => tMember(each)).join(', ') }),
    !meetup.autoAccept && t('needsApproval'),
  ];

  return (
    <Card onPress={() => push('MeetupPage', { id: meetup.id })}>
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
            <Text as="title" numberOfLines={3}>
              {meetup.title}
            </Text>
            <Text as="detail" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {!!cover && <Photo url={cover} thumbnail style={styles.cover} />}
        </Row>
      </Column>
      <Row>
        <Avatar member={host} size={24} />
        <Row fill gap="xs">
          <Text as="detail" tone="muted" numberOfLines={1} style={styles.name}>
            {nameOf(host)}
          </Text>
          <StandingTag standing={host.standing} />
        </Row>
        <Text as="detail" tone="muted">
          {tMember('hosting', { score: host.hostingScore })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  cover: { width: 56, height: 56, marginTop: spacing.xs, borderRadius: corner.small },
});
