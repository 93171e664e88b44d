import { POINTS, trustErrors, trustRoutes, type PastSession } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MemberLine } from '@/features/members/MemberLine';
import { useNameOf } from '@/features/members/strings';
import { SessionHeading } from '@/features/trust/SessionHeading';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';
import { useIsOnline } from '@/services/connectivity';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';

const strings = defineStrings({
  title: ['불참 표시', 'No-shows'],
  explain: [
    '말없이 오지 않은 분만 표시해 주세요. 참석으로 치지 않고 참여 점수도 {points}점 깎이며, 본인에게 알려 드려요. 끝난 뒤 24시간 동안 바꿀 수 있어요.',
    'Mark only those who stayed away without a word. It does not count as attended, costs them {points} points, and they are told. You can change this for 24 hours after the end.',
  ],
  noShow: ['불참', 'No-show'],
  noShowOf: ['{name} 불참', '{name} did not show up'],
});

interface Props {
  session: PastSession;
  attendee: PastSession['attendees'][number];
}

function AttendeeRow({ session, attendee: { member, noShow: isMarked } }: Props): ReactElement {
  const t = useStrings(strings);
  const mark = useAction(trustRoutes.markNoShow, {
    optimistic: ({ body }) => [
      changeCached(trustRoutes.session, { params: { id: session.id } }, (saved) => ({
        ...saved,
        attendees: saved.attendees.map((each) => (each.member.id === member.id ? { ...each, ...body } : each)),
      })),
    ],
  });
  const tone = isMarked ? 'danger' : 'muted';
  const box = (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={t('noShowOf', { name: useNameOf()(member) })}
      disabled={!useIsOnline() || !session.canMarkNoShows || mark.isPending}
      style={styles.box}
      onPress={() => mark.mutate({ params: { id: session.id, userId: member.id }, body: { noShow: !isMarked } })}
    >
      <Text tone={tone}>{t('noShow')}</Text>
      <Icon name={isMarked ? 'checkbox' : 'square-outline'} size={24} tone={tone} />
    </Touchable>
  );
  return <MemberLine member={member} end={box} />;
}

export function NoShows(): ReactElement {
  const t = useStrings(strings);
  const closed = trustErrors.no_shows_closed[useLanguage()];
  const { id } = useParams<'NoShows'>();
  const query = useApi(trustRoutes.session, { params: { id } });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Loaded query={query}>
        {(session) => (
          <Body>
            <SessionHeading session={session} />
            <Callout text={session.canMarkNoShows ? t('explain', { points: POINTS.noShow }) : closed} />
            {session.attendees.map((attendee) => (
              <AttendeeRow key={attendee.member.id} session={session} attendee={attendee} />
            ))}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
