import { meetupRoutes } from '@hanin/contract/meetups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { meetupStrings } from './strings';
import { useStartOf } from './when';

/** When and where, above a meetup's chat. It holds its height while loading, so that the messages stay put. */
export function MeetingPoint({ meetupId }: { meetupId: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(meetupStrings);
  const startOf = useStartOf();
  const meetup = shownData(useApi(meetupRoutes.detail, { params: { id: meetupId } }));
  const facts = !meetup
    ? [t('details')]
    : [
        startOf(meetup),
        meetup.state === 'ended' || meetup.state === 'cancelled' ? t(meetup.state) : meetup.place?.name,
      ];
  return (
    <Touchable role="link" onPress={() => router.navigate(`/meetups/${meetupId}`)} style={styles.bar}>
      <Icon name="calendar-outline" size={16} tone="accent" />
      <Text as="detail" numberOfLines={2} fill>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
