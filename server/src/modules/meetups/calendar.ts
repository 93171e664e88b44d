import { linkTo } from '@hanin/contract/content';
import { sessionErrors } from '@hanin/contract/sessions';
import ical from 'ical-generator';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { listSessions } from './session-lists';
import { endOf } from './state';

/**
 * An iCalendar file with one event for each session that the member is going to. Times are in UTC, so the file needs
 * no zone. An event keeps its id and its `SEQUENCE` rises, so importing the file again updates it.
 */
export async function calendarFile(ctx: Context, viewerId: string, meetupId: string): Promise<string> {
  const going = (await listSessions(ctx, viewerId, meetupId)).filter(({ viewer }) => viewer.going);
  if (going.length === 0) throw new Refusal(sessionErrors.not_going);
  const events = going.map((session) => ({
    id: session.id,
    sequence: session.version,
    stamp: ctx.clock.now(),
    start: session.startAt,
    end: endOf(session),
    summary: session.title,
    location: session.place?.name ?? null,
    description: [session.note, ctx.publicUrl + linkTo('meetup', meetupId)].filter(Boolean).join('\n\n'),
  }));
  // The library leaves out the line break that must end the file.
  return `${ical({ events }).toString()}\r\n`;
}
