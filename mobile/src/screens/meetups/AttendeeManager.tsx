import { meetupRoutes } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { Skeleton } from '@/components/state/Skeleton';
import { AttendeeTabs } from '@/features/meetups/AttendeeTabs';
import { HostOnly } from '@/features/meetups/HostOnly';
import { MeetupMenu } from '@/features/meetups/MeetupMenu';
import { meetupStrings } from '@/features/meetups/strings';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';

export function AttendeeManager(): ReactElement {
  const title = useStrings(meetupStrings)('manage');
  const { id } = useParams<'AttendeeManager'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  // A notification of a request leads here, and the saved copy would not yet count that request.
  const isCurrent = query.isFetchedAfterMount || !query.isFetching;
  return (
    <Screen header={<TitleBar title={title} actions={query.data && <MeetupMenu meetup={query.data} />} />}>
      <Loaded query={query}>
        {(meetup) =>
          !isCurrent ? <Skeleton /> : meetup.viewer.isHost ? <AttendeeTabs meetup={meetup} /> : <HostOnly />
        }
      </Loaded>
    </Screen>
  );
}
