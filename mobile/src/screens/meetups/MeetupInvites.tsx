import { inviteRoutes, type Invite } from '@hanin/contract/invites';
import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderSVG } from 'uqr';
import { v4 as uuid } from 'uuid';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Drawing } from '@/components/Drawing';
import { Toggle } from '@/components/form/Toggle';
import { HairlineRow } from '@/components/HairlineRow';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/overlays/MenuButton';
import { toast } from '@/components/overlays/store';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { IconTile } from '@/components/Tiles';
import { Cover } from '@/features/media/Cover';
import { isOrganiser } from '@/features/meetups/state';
import { dotted, meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { useParams } from '@/navigation/params';
import { shareLink } from '@/services/share';

const strings = defineStrings({
  qr: ['초대 링크의 QR 코드', 'QR code of the invitation'],
  send: ['링크 보내기', 'Send the link'],
  approving: ['바로 참가하는 링크', 'Joins without approval'],
  usual: ['일반 초대 링크', 'Leads to the usual request'],
  newLink: ['새 초대 링크', 'New invitation'],
  explain: [
    '받은 사람은 가입하기 전에도 모임 소개와 내 닉네임을 볼 수 있어요. 장소와 다른 참가자는 보이지 않아요.',
    'Before signing up, they see the meetup and your nickname, but not the place or the other attendees.',
  ],
  approves: ['승인 없이 바로 참가', 'Let them in without approval'],
  approvesHint: [
    '링크를 가진 누구나 장소와 채팅을 보게 돼요. 믿는 사람에게만 보내세요.',
    'Anyone who has the link gets the place and the chat. Send it only to people you trust.',
  ],
  create: ['초대 링크 만들기', 'Make an invitation'],
  open: ['사용 중인 링크', 'Open invitations'],
  revoke: ['링크 삭제', 'Revoke this link'],
  revoked: ['이제 그 링크로는 초대받을 수 없어요.', 'That invitation no longer works.'],
});

function InviteCard({ invite, title }: { invite: Invite; title: string }): ReactElement {
  const t = useStrings(strings);
  return (
    <Card>
      <Text as="rowTitle" center>
        {title}
      </Text>
      <View accessible role="img" aria-label={t('qr')} style={styles.qrFrame}>
        <Drawing svg={renderSVG(invite.url, { border: 4 })} style={styles.qr} />
      </View>
      <Text as="detail" tone="muted" center>
        {t(invite.approves ? 'approving' : 'usual')}
      </Text>
      <Button icon="share-outline" label={t('send')} onPress={() => void shareLink(title, invite.url)} />
    </Card>
  );
}

function Invites({ meetup, invites }: { meetup: MeetupDetail; invites: Invite[] }): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const now = useNow();
  const myId = useMe().id;
  const [approves, setApproves] = useState(false);
  const [shownId, setShownId] = useState<string>();
  const create = useAction(inviteRoutes.create, { onDone: ({ id }) => setShownId(id) });
  const revoke = useAction(inviteRoutes.revoke, { refresh: ['meetups'], onDone: () => toast(t('revoked')) });
  const shown = invites.find(({ id }) => id === shownId) ?? invites.find(({ authorId }) => authorId === myId);
  const people = [meetup.host, ...meetup.attendees];
  return (
    <Body>
      {shown ? (
        <InviteCard invite={shown} title={meetup.title} />
      ) : (
        <Card picture={<Cover meetup={meetup} shape="banner" />}>
          <Text as="rowTitle">{meetup.title}</Text>
        </Card>
      )}
      <Section title={t('newLink')}>
        <Text as="detail" tone="muted">
          {t('explain')}
        </Text>
      </Section>
      {isOrganiser(meetup) && !meetup.womenOnly && (
        <Toggle label={t('approves')} hint={t('approvesHint')} value={approves} onChange={setApproves} />
      )}
      <Button
        needsServer
        kind={shown ? 'outline' : 'primary'}
        label={t('create')}
        busy={create.isPending}
        onPress={() => create.mutate({ params: { id: meetup.id }, body: { id: uuid(), approves } })}
      />
      {invites.length > 0 && (
        <Section flush title={t('open')} count={invites.length}>
          {invites.map(({ id, authorId, createdAt, ...invite }) => (
            <HairlineRow
              key={id}
              start={<IconTile name="link-outline" />}
              title={t(invite.approves ? 'approving' : 'usual')}
              detail={dotted(people.find((person) => person.id === authorId)?.nickname, dates.ago(createdAt, now))}
              onPress={() => setShownId(id)}
              end={
                <MenuButton
                  quiet
                  items={[
                    {
                      label: t('revoke'),
                      icon: 'trash-outline',
                      danger: true,
                      onPress: () => revoke.mutate({ params: { id } }),
                    },
                  ]}
                />
              }
            />
          ))}
        </Section>
      )}
    </Body>
  );
}

/** Makes, shows and revokes a meetup's invitations. */
export function MeetupInvites(): ReactElement {
  const params = { id: useParams<'MeetupInvites'>().id };
  const query = useApi(meetupRoutes.detail, { params });
  const invites = useApi(inviteRoutes.list, { params });
  return (
    <Screen header={<TitleBar title={useStrings(meetupStrings)('invite')} />}>
      <Loaded query={query}>
        {(meetup) => <Loaded query={invites}>{({ items }) => <Invites meetup={meetup} invites={items} />}</Loaded>}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ qrFrame: { alignSelf: 'center' }, qr: { width: 208, height: 208 } });
