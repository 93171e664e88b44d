import type { Profile } from '@hanin/contract/members';
import type { TrustRecord } from '@hanin/contract/trust';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/layout/Stack';
import { Badges } from '@/features/trust/Badges';
import { ScoreBoard } from '@/features/trust/ScoreBoard';
import { LatestActivity, LatestReviews } from './ProfileHistory';

interface Props {
  profile: Profile;
  /** Given on the member's own profile. */
  record?: TrustRecord;
  /** Goes right under the scores. */
  children?: ReactNode;
}

/** Scores, badges, reviews and past activity. */
export function TrustPicture({ profile, record, children }: Props): ReactElement {
  return (
    <Column gap="gutter">
      <ScoreBoard profile={profile} record={record} />
      {children}
      <Badges earned={profile.badges} record={record} />
      <LatestReviews userId={profile.id} />
      <LatestActivity userId={profile.id} first={profile.hostingScore > 0 ? 'hosted' : 'joined'} />
    </Column>
  );
}
