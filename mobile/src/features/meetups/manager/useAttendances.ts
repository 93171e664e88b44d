import { attendanceRoutes, type AttendanceState, type Attendee } from '@hanin/contract/attendances';
import type { MemberCard } from '@hanin/contract/members';
import { PAGE_SIZE } from '@hanin/contract/route';
import { foldText } from '@hanin/contract/text';
import { useEffect } from 'react';
import { itemsOf } from '@/components/state/PagedList';
import { usePagedApi, type PagesQuery } from '@/lib/queries';

export function matching<Person extends { member: MemberCard }>(people: Person[], search = ''): Person[] {
  return people.filter(({ member }) => foldText(member.nickname ?? '').includes(foldText(search)));
}

/** All of a meetup's attendances in one state whose nickname matches the search. `items` is undefined while loading. */
export function useAttendances(
  meetupId: string,
  state: AttendanceState,
  search: string | undefined,
): { items: Attendee[] | undefined; query: PagesQuery<unknown> } {
  const query = usePagedApi(attendanceRoutes.list, { query: { meetupId, state, limit: PAGE_SIZE.max } });
  const { fetchNextPage } = query;
  // The search runs on the device, so it needs every page.
  const needsMore = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => void (needsMore && fetchNextPage()), [needsMore, fetchNextPage]);
  const items = itemsOf({ query });
  return { items: items && matching(items, search), query };
}
