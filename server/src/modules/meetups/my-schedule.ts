import type { meetupRoutes } from '@hanin/contract/meetups';
import { PAGE_SIZE } from '@hanin/contract/route';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { listMyUpcoming } from './lists';

type Schedule = z.input<typeof meetupRoutes.schedule.response>['items'];

/** The coming sessions that a member hosts or is going to. Their phone makes its reminders from these. */
export async function listSchedule(ctx: Context, viewerId: string): Promise<Schedule> {
  const cards = await listMyUpcoming(ctx, viewerId, PAGE_SIZE.max);
  return cards.map(({ sessionId, id, title, startAt, timeZone }) => ({
    id: sessionId,
    meetupId: id,
    title,
    startAt,
    timeZone,
  }));
}
