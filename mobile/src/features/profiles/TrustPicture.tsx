import type { Profile } from '@hanin/contract/members';
import type { TrustRecord } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Badges } from '@/features/trust/Badges';
import { ScoreBoard } from '@/features/trust/ScoreBoard';
import { LatestActivity, LatestReviews } from './ProfileHistory';

/** Scores, badges, reviews and past activity. `record` is given on the member's own profile. */
export function TrustPicture({ profile, record }: { profile: Profile; record?: TrustRecord }): ReactElement {
  return (
    <Column gap="gutter">
      <ScoreBoard profile={profile} record={record} />
      <Badges earned={profile.badges} record={record} />
      <LatestReviews userId={profile.id} />
      <LatestActivity userId={profile.id} first={profile.hostingScore > 0 ? 'hosted' : 'joined'} />
    </Column>
  );
}
