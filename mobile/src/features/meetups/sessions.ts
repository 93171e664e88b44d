import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import type { UseQueryResult } from '@tanstack/react-query';
import { shownData } from '@/components/state/Loaded';
import { useApi } from '@/lib/queries';

/** A meetup's coming sessions, cancelled ones included. */
export function useSessions(meetupId: string): UseQueryResult<{ items: Session[] }> {
  return useApi(sessionRoutes.ofMeetup, { params: { id: meetupId } });
}

/** This week's sessions of the groups that the member belongs to. */
export function useSessionsToAnswer(): Session[] {
  return shownData(useApi(sessionRoutes.toAnswer, {}))?.items ?? [];
}

export function isScheduled({ state }: Session): boolean {
  return state === 'scheduled';
}
