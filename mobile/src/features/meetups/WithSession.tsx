import { meetupRoutes, type MeetupDetail } from '@hanin/contract/meetups';
import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import type { ComponentType, ReactElement } from 'react';
import { shownData } from '@/components/state/Loaded';
import { PendingScreen } from '@/components/state/PendingScreen';
import { useApi } from '@/lib/queries';

interface Props {
  id: string;
  modal?: boolean;
  screen: ComponentType<{ meetup: MeetupDetail; session: Session }>;
}

/** Draws a screen once a session and its meetup have loaded. */
export function WithSession({ id, modal, screen: Content }: Props): ReactElement {
  const sessionQuery = useApi(sessionRoutes.detail, { params: { id } });
  const session = shownData(sessionQuery);
  const meetupQuery = useApi(meetupRoutes.detail, { params: { id: session?.meetupId ?? '' } }, { enabled: !!session });
  const meetup = shownData(meetupQuery);
  if (!session || !meetup) return <PendingScreen modal={modal} query={session ? meetupQuery : sessionQuery} />;
  return <Content meetup={meetup} session={session} />;
}
