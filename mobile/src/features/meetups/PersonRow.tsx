import type { MeetupRole } from '@hanin/contract/meetups';
import type { MemberCard } from '@hanin/contract/members';
import type { ReactElement, ReactNode } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { StandingTag } from '@/features/members/StandingTag';
import { useNameOf } from '@/features/members/strings';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { meetupStrings } from './strings';

interface Props {
  member: MemberCard;
  /** Their part in the meetup. Any but an ordinary member's shows as a tag. */
  part?: MeetupRole;
  detail?: string;
  end?: ReactNode;
  unlined?: boolean;
}

/** Someone in a meetup's lists of people. It leads to their profile. */
export function PersonRow({ member, part = 'member', detail, end, unlined }: Props): ReactElement {
  const t = useStrings(meetupStrings);
  const name = useNameOf()(member);
  const hasProfile = member.nickname !== null;
  return (
    <HairlineRow
      unlined={unlined}
      start={<Avatar member={member} />}
      end={end}
      onPress={hasProfile ? () => push('MemberProfile', { id: member.id }) : undefined}
    >
      <Row wrap gap="xs">
        <Text as="label">{name}</Text>
        {part !== 'member' && <Tag label={t(part)} />}
        {hasProfile && <StandingTag standing={member.standing} />}
      </Row>
      {!!detail && (
        <Text as="detail" tone="muted">
          {detail}
        </Text>
      )}
    </HairlineRow>
  );
}
