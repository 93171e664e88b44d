import type { MeetupCard } from '@hanin/contract/meetups';
import type { Days } from '@hanin/contract/plans';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Cover } from '@/features/media/Cover';
import { openMeetupCard, useSeatsOf } from '@/features/meetups/MeetupRow';
import { dotted } from '@/features/meetups/strings';
import { useStartOf } from '@/features/meetups/when';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { useIsWide } from '@/theme/window-width';
import { homeStrings } from './strings';

function MeetupPoster({ meetup }: { meetup: MeetupCard }): ReactElement {
  const startOf = useStartOf();
  return (
    <Touchable role="link" style={styles.poster} onPress={() => openMeetupCard(meetup)}>
      <Cover meetup={meetup} shape="tile" />
      <Text as="rowTitle" numberOfLines={2} style={styles.title}>
        {meetup.title}
      </Text>
      <Text as="detail" tone="muted">
        {dotted(startOf(meetup), useSeatsOf(meetup))}
      </Text>
    </Touchable>
  );
}

/** The meetups within a traveller's stay, in a strip that scrolls sideways. */
export function StayMeetups({ meetups, stay }: { meetups: MeetupCard[]; stay: Days }): ReactElement | null {
  const t = useStrings(homeStrings);
  const tCommon = useStrings(commonStrings);
  const isWide = useIsWide();
  if (meetups.length === 0) return null;
  const more = (): void => push('Meetups', { ...stay, regionId: meetups[0]?.regionId });
  return (
    <Section title={t('duringTrip')} action={{ label: tCommon('more'), onPress: more }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={isWide}
        style={styles.strip}
        contentContainerStyle={styles.posters}
      >
        {meetups.map((meetup) => (
          <MeetupPoster key={meetup.id} meetup={meetup} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  posters: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  poster: { width: 220 },
  title: { marginTop: 6 },
});
