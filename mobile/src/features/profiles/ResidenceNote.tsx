import type { Profile } from '@hanin/contract/members';
import { localDay } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { memberStrings } from '@/features/members/strings';

const strings = defineStrings({
  since: [
    '{month} {city} 거주민 등록 · 본인이 밝힌 정보',
    'Listed as a resident of {city} since {month} · self-declared',
  ],
});

export function ResidenceNote({
  profile,
}: {
  profile: Pick<Profile, 'homeRegionId' | 'homeSince' | 'newInTown'>;
}): ReactElement | null {
  const t = useStrings(strings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const home = useRegion(profile.homeRegionId);
  if (!home) return null;
  return (
    <Row wrap>
      {profile.newInTown && <Tag label={tMember('newInTown')} icon="sparkles-outline" tint="amber" />}
      <Text as="detail" tone="muted">
        {t('since', { city: home.name, month: dates.month(localDay(profile.homeSince, home.timeZone)) })}
      </Text>
    </Row>
  );
}
