import type { Profile } from '@hanin/contract/members';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { ResidenceNote } from './ResidenceNote';
import { STANDING_LOOKS, StandingTag } from '@/features/members/StandingTag';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  traveller: ['{city} 여행', 'Visiting {city}'],
  planning: ['{city} 이주 준비', 'Planning a move to {city}'],
  joined: ['{month} 가입', 'Joined {month}'],
  editor: ['에디터', 'Editor'],
  moderator: ['운영팀', 'Moderator'],
});

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} tone="muted" />
      <Text fill>{text}</Text>
    </Row>
  );
}

/** Who a member is and where they are. */
export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const current = useRegion(profile.currentRegionId);
  const { role, standing } = profile;
  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar member={profile} size={72} />
        <Column fill gap="xs">
          <Text as="headline" role="heading" aria-level={2}>
            {profile.nickname}
          </Text>
          <Row wrap>
            <StandingTag standing={standing} />
            {role !== 'member' && <Tag label={t(role)} icon="shield-checkmark-outline" />}
            <Text as="caption" tone="muted">
              {t('joined', { month: dates.month(wallClock(profile.createdAt, DEVICE_ZONE)) })}
            </Text>
          </Row>
        </Column>
      </Row>
      {!!profile.bio && <LinkedText selectable text={profile.bio} />}
      <Column gap="xs">
        {current && standing !== 'resident' && (
          <Fact icon={STANDING_LOOKS[standing].icon} text={t(standing, { city: current.name })} />
        )}
        <ResidenceNote profile={profile} />
      </Column>
    </Column>
  );
}
