import { attendanceRoutes, type Attendance, type JoinRequest } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import { meetupRoutes, type MeetupDetail, type NewMeetup } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import type * as z from 'zod';
import type { TestMember } from './test-server';

export const PLACE = { placeName: '마우어파크 북문', lat: 52.543217, lng: 13.402468 };

type Fields = Partial<z.input<typeof NewMeetup>>;

/** An auto-accept Berlin meetup for four on 2027-01-09 at 19:00, unless told otherwise. */
export function meetupFields(fields: Fields = {}): z.input<typeof NewMeetup> {
  return {
    type: 'oneOff',
    category: 'sports',
    title: '티어가르텐 5km 가볍게 달려요',
    regionId: 'de-berlin',
    startLocal: '2027-01-09T19:00',
    durationMin: 60,
    capacity: 4,
    autoAccept: true,
    ...PLACE,
    ...fields,
  };
}

export function hostMeetup(host: Pick<TestMember, 'call'>, fields?: Fields): Promise<MeetupDetail> {
  return host.call(meetupRoutes.create, { body: meetupFields(fields) });
}

export function joinMeetup(
  member: Pick<TestMember, 'call'>,
  meetup: { id: string },
  fields: Partial<z.input<typeof JoinRequest>> = {},
): Promise<Attendance> {
  return member.call(attendanceRoutes.join, { body: { meetupId: meetup.id, ...fields } });
}

/** The meetup's coming sessions, as the member sees them. */
export async function sessionsOf(member: Pick<TestMember, 'call'>, { id }: { id: string }): Promise<Session[]> {
  return (await member.call(sessionRoutes.ofMeetup, { params: { id } })).items;
}

export function answerSession(
  member: Pick<TestMember, 'call'>,
  { id }: { id: string },
  going: boolean,
): Promise<unknown> {
  return member.call(meetupRoutes.skipSession, { params: { id }, body: { skipping: !going } });
}

/** The host offers the meetup to one of its members, who accepts. */
export async function handOver(
  host: Pick<TestMember, 'call'>,
  { id }: { id: string },
  heir: Pick<TestMember, 'id' | 'call'>,
): Promise<void> {
  await host.call(meetupRoutes.handOver, { params: { id }, body: { userId: heir.id } });
  await heir.call(hostingRoutes.acceptHandover, { params: { id } });
}

export async function scoresOf(member: Pick<TestMember, 'call'>): Promise<[participation: number, hosting: number]> {
  const { participationScore, hostingScore } = await member.call(memberRoutes.me);
  return [participationScore, hostingScore];
}
