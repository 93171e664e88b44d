import { INVITE_WORDING, previewFacts } from '@hanin/contract/invite-wording';
import { inviteRoutes, type MeetupPreview } from '@hanin/contract/invites';
import { say } from '@hanin/contract/language';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { CoverScreen } from '@/components/layout/CoverScreen';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { Blank } from '@/components/state/Blank';
import { PendingScreen } from '@/components/state/PendingScreen';
import { Text } from '@/components/Text';
import { IconTile } from '@/components/Tiles';
import { ProviderButtons } from '@/features/auth/ProviderButtons';
import { Cover } from '@/features/media/Cover';
import { Avatar } from '@/features/members/Avatar';
import { useLanguage } from '@/i18n/language';
import { useApi } from '@/lib/queries';
import { addressOf } from '@/navigation/addresses';
import { saveDestination } from '@/navigation/destination';
import { push } from '@/navigation/navigate';
import { useParams, useSetParams } from '@/navigation/params';
import { Redirect } from '@/navigation/Redirect';
import { useSignInState } from '@/services/sign-in';

const ICONS = { time: 'calendar-outline', city: 'location-outline', seats: 'people-outline' } as const;

function Preview({ preview: { status, meetup, invite } }: { preview: MeetupPreview }): ReactElement {
  const language = useLanguage();
  const t = (key: keyof typeof INVITE_WORDING): string => INVITE_WORDING[key][language];
  const { next, ...params } = useParams<'Invitation'>();
  const setParams = useSetParams<'Invitation'>();
  const destination = status === 'unavailable' ? null : addressOf(['MeetupPage', params]);
  useEffect(() => saveDestination(destination), [destination]);

  // `next` is the button that was tapped in the server's own page, before the app had loaded.
  const followEarlyTap = useEffectEvent(() => {
    if (next !== 'SignUp' && next !== 'SignIn') return;
    setParams({ next: undefined });
    push(next);
  });
  useEffect(() => followEarlyTap(), []);

  const footer = (
    <BottomBar>
      <Button label={t(meetup ? 'signUp' : 'browse')} onPress={() => push('SignUp')} />
      <Row wrap gap="xs" style={styles.small}>
        <Button small kind="quiet" label={t('signIn')} onPress={() => push('SignIn')} />
        <Text as="caption" tone="muted">
          {t('adultsOnly')}
        </Text>
      </Row>
    </BottomBar>
  );
  if (!meetup) {
    return (
      <Screen header={<TitleBar />} footer={footer}>
        <Blank icon="people-outline" title={t(status === 'womenOnly' ? status : 'unavailable')} />
      </Screen>
    );
  }
  return (
    <CoverScreen cover={<Cover meetup={meetup} shape="poster" />} title={meetup.title} footer={footer}>
      {!!invite?.from && (
        <Row>
          <Avatar member={{ nickname: invite.from, photoUrl: null }} size={28} />
          <Text fill>{say(INVITE_WORDING.invitedBy, language, { name: invite.from })}</Text>
        </Row>
      )}
      <Column>
        <Text as="page" role="heading" style={styles.title}>
          {meetup.title}
        </Text>
        {previewFacts(meetup, language).map(({ topic, title, detail }) => (
          <HairlineRow key={topic} unlined start={<IconTile name={ICONS[topic]} />} title={title} detail={detail} />
        ))}
      </Column>
      {!!meetup.description && <LinkedText text={meetup.description} />}
      <ProviderButtons />
    </CoverScreen>
  );
}

/** What a meetup's link shows to someone who is signed out. Signing up or in then leads to the meetup. */
export function Invitation(): ReactElement {
  const { id, invite } = useParams<'Invitation'>();
  const isSignedIn = useSignInState(({ signIn }) => !!signIn);
  const query = useApi(inviteRoutes.preview, { params: { id }, query: { invite } }, { meta: { persist: false } });
  if (isSignedIn) return <Redirect to={['MeetupPage', { id, invite }]} />;
  return query.data ? <Preview preview={query.data} /> : <PendingScreen query={query} skeleton="coverPage" />;
}

const styles = StyleSheet.create({
  title: { marginBottom: 6 },
  small: { justifyContent: 'center', marginVertical: -6 },
});
