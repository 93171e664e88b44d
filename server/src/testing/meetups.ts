import { attendanceRoutes, type Attendance } from '@hanin/contract/attendances';
import { meetupRoutes, type MeetupDetail, type NewMeetup } from '@hanin/contract/meetups';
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

export function joinMeetup(member: Pick<TestMember, 'call'>, meetup: { id: string }): Promise<Attendance> {
  return member.call(attendanceRoutes.join, { body: { meetupId: meetup.id } });
}
