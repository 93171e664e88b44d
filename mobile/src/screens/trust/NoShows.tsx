import { sessionErrors } from '@hanin/contract/sessions';
import { POINTS, trustErrors, trustRoutes, type PastSession } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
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
    '말없이 오지 않은 분만 표시해 주세요. 참석 기록에서 빠지고 참여 점수도 {points}점 깎이며, 본인에게 알려 드려요. 끝난 뒤 24시간 동안 바꿀 수 있어요.',
    'Mark only those who stayed away without a word. It does not count as attended, costs them {points} points, and they are told. You can change this for 24 hours after the end.',
  ],
  arrived: ['도착 확인됨', 'Ticked off as arrived'],
  unticked: [
    '도착 확인이 없는 분이 {count}명 있어요',
    '{count} were not ticked off as arrived',
    'One person was not ticked off as arrived',
  ],
  markUnticked: ['{count}명 불참으로 표시', 'Mark {count} as no-shows', 'Mark as a no-show'],
  noShow: ['불참', 'No-show'],
  noShowOf: ['{name} 불참', '{name} did not show up'],
});

interface Props {
  session: PastSession;
  attendee: PastSession['attendees'][number];
}

function AttendeeRow({ session, attendee: { member, noShow: isMarked, arrived } }: Props): ReactElement {
  const t = useStrings(strings);
  const mark = useAction(trustRoutes.markNoShow, {
    optimistic: ({ body }) => [
      changeCached(trustRoutes.session, { params: { id: session.id } }, (saved) => ({
        ...saved,
        attendees: saved.attendees.map((each) => (each.member.id === member.id ? { ...each, ...body } : each)),
      })),
    ],
  });
  const isMe = useMe().id === member.id;
  const tone = isMarked ? 'danger' : 'muted';
  const box = (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={t('noShowOf', { name: useNameOf()(member) })}
      disabled={!useIsOnline() || !session.canMarkNoShows || isMe || mark.isPending}
      style={styles.box}
      onPress={() => mark.mutate({ params: { id: session.id, userId: member.id }, body: { noShow: !isMarked } })}
    >
      <Text tone={tone}>{t('noShow')}</Text>
      <Icon name={isMarked ? 'checkbox' : 'square-outline'} size={24} tone={tone} />
    </Touchable>
  );
  return <MemberLine member={member} detail={arrived ? t('arrived') : undefined} end={box} />;
}

/** If people were ticked off on the day, those who were not are the likely no-shows. */
function Unticked({ session }: { session: PastSession }): ReactElement | null {
  const t = useStrings(strings);
  const nameOf = useNameOf();
  const myId = useMe().id;
  const mark = useAction(trustRoutes.markNoShow);
  const missing = session.attendees.filter(({ member, arrived, noShow }) => !arrived && !noShow && member.id !== myId);
  if (missing.length === 0 || !session.attendees.some(({ arrived }) => arrived)) return null;

  function markAll(): void {
    for (const { member } of missing)
      mark.mutate({ params: { id: session.id, userId: member.id }, body: { noShow: true } });
  }
  return (
    <Card>
      <Text as="label">{t('unticked', { count: missing.length })}</Text>
      <Text tone="muted">{missing.map(({ member }) => nameOf(member)).join(', ')}</Text>
      <Button
        needsServer
        kind="outline"
        label={t('markUnticked', { count: missing.length })}
        busy={mark.isPending}
        onPress={markAll}
      />
    </Card>
  );
}

export function NoShows(): ReactElement {
  const t = useStrings(strings);
  const language = useLanguage();
  const { id } = useParams<'NoShows'>();
  const query = useApi(trustRoutes.session, { params: { id } });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Loaded query={query}>
        {(session) => (
          <Body>
            <SessionHeading session={session} />
            <Callout
              text={
                session.canMarkNoShows
                  ? t('explain', { points: POINTS.noShow })
                  : (session.cancelled ? sessionErrors.session_cancelled : trustErrors.no_shows_closed)[language]
              }
            />
            {session.canMarkNoShows && <Unticked session={session} />}
            {[...session.attendees]
              .sort((a, b) => Number(!!a.arrived) - Number(!!b.arrived))
              .map((attendee) => (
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
