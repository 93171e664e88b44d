import { memberRoutes, type Profile } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { openDirectChat } from '@/features/members/open-direct';
import { useMe } from '@/features/members/me';
import { ProfileCard } from '@/features/profiles/ProfileCard';
import { profileStrings } from '@/features/profiles/strings';
import { TrustPicture } from '@/features/profiles/TrustPicture';
import { openReport, safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

function ContactBar({ profile: { id } }: { profile: Profile }): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <Row>
      <Button kind="outline" label={t('report')} onPress={() => openReport({ targetType: 'user', targetId: id })} />
      <Button fill icon="chatbubble-outline" label={t('message')} onPress={() => openDirectChat(id)} />
    </Row>
  );
}

/** For a profile of which the server gives only the name and the photo. */
function BareCard({ profile }: { profile: Profile }): ReactElement {
  return (
    <Row gap="lg">
      <Avatar member={profile} size={72} />
      <Text as="headline" role="heading" fill>
        {profile.nickname}
      </Text>
    </Row>
  );
}

export function MemberProfile(): ReactElement {
  const t = useStrings(profileStrings);
  const { id } = useParams<'MemberProfile'>();
  const isOwn = useMe().id === id;
  const query = useApi(memberRoutes.profile, { params: { id } });
  const profile = shownData(query);

  const menu = profile && !isOwn && (
    <MenuButton items={safetyItems({ targetType: 'user', targetId: id, author: profile })} />
  );
  const footer = profile && (
    <BottomBar>
      {isOwn ? (
        <Button kind="outline" label={t('edit')} onPress={() => push('EditProfile')} />
      ) : (
        <ContactBar profile={profile} />
      )}
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={t('profile')} actions={menu} />} footer={footer}>
      <Loaded query={query} skeleton="profile">
        {(shown) => (
          <Body>
            {shown.homeRegionId ? (
              <>
                <ProfileCard profile={shown} />
                <TrustPicture profile={shown} />
              </>
            ) : (
              <BareCard profile={shown} />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
