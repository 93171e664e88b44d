import type { MeetupDetail, NewMeetup } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { wallClock } from '@hanin/contract/time';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';

export type MeetupValues = z.input<typeof NewMeetup>;
export type MeetupControl = Control<MeetupValues, unknown, NewMeetup>;

export const DEFAULT_VALUES: Partial<MeetupValues> = {
  type: 'oneOff',
  category: 'food',
  title: '',
  description: '',
  placeName: '',
  areaName: '',
  feeText: '',
  durationMin: 120,
  capacity: 6,
  autoAccept: false,
  rsvp: 'optOut',
  allowGuests: true,
  unlisted: false,
  womenOnly: false,
  audiences: [...STANDINGS],
  joinQuestion: '',
  photoUrls: [],
};

/** A meetup as its host's form shows it: with the usual time and place, not those of a week that was edited singly. */
export function valuesOf(meetup: MeetupDetail): Partial<MeetupValues> {
  const { type, category, title, description, regionId, capacity, autoAccept, audiences, photoUrls } = meetup;
  const { rsvp, allowGuests, unlisted, womenOnly } = meetup;
  // A copy that version 1.0.0 cached has no `usual`.
  const { place, durationMin } = meetup.usual ?? meetup;
  return {
    ...{ type, category, title, description, regionId, capacity, autoAccept, audiences, photoUrls },
    ...{ rsvp, allowGuests, unlisted, womenOnly, durationMin },
    areaName: meetup.areaName ?? '',
    feeText: meetup.feeText ?? '',
    joinQuestion: meetup.joinQuestion ?? '',
    startLocal: meetup.usual?.startLocal ?? wallClock(meetup.startAt, meetup.timeZone),
    placeName: place?.name ?? '',
    lat: place?.lat,
    lng: place?.lng,
  };
}
