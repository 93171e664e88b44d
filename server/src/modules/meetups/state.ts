import { meetupErrors, type Place } from '@hanin/contract/meetups';
import { SESSION_LIMITS, sessionErrors } from '@hanin/contract/sessions';
import { MINUTE } from '@hanin/contract/time';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { organisersOf } from '../trust/organisers';
import { OPEN_STATES, type Attendance, type Meetup, type Session } from './tables';

export function endOf({ startAt, durationMin }: Pick<Meetup, 'startAt' | 'durationMin'>): Date {
  return later(startAt, durationMin * MINUTE);
}

export function durationOf({ startAt, endAt }: Pick<Session, 'startAt' | 'endAt'>): number {
  return Math.round((endAt.getTime() - startAt.getTime()) / MINUTE);
}

/** Null if the place's name went with its author's account. */
export function placeOf({ placeName, lat, lng }: Pick<Session, 'placeName' | 'lat' | 'lng'>): Place | null {
  return placeName ? { name: placeName, lat, lng } : null;
}

export function hasStarted(ctx: Context, { startAt }: { startAt: Date }): boolean {
  return startAt <= ctx.clock.now();
}

export function isOver({ phase }: Pick<Meetup, 'phase'>): boolean {
  return phase === 'ended' || phase === 'cancelled';
}

export function isOpen({ state }: Pick<Attendance, 'state'>): boolean {
  return OPEN_STATES.some((each) => each === state);
}

/** A refusal or a removal keeps the member out of the whole meetup until a host lets them back. */
export function isTurnedAway({ state }: Pick<Attendance, 'state'>): boolean {
  return state === 'declined' || state === 'removed';
}

export function requireNotOver(meetup: Meetup): void {
  if (isOver(meetup)) throw new Refusal(meetupErrors.meetup_closed);
}

export function requireRunning(meetup: Meetup): void {
  requireNotOver(meetup);
  if (meetup.phase === 'paused') throw new Refusal(meetupErrors.meetup_paused);
}

export function requireScheduled({ state }: Session): void {
  if (state === 'done') throw new Refusal(meetupErrors.session_started);
  if (state === 'cancelled') throw new Refusal(sessionErrors.session_cancelled);
}

export function requireNotStarted(ctx: Context, session: { startAt: Date }): void {
  if (hasStarted(ctx, session)) throw new Refusal(meetupErrors.session_started);
}

type Times = Pick<Session, 'startAt' | 'endAt' | 'plannedEndAt'>;

/** A session's new times. Once it has started it can only be made longer, and by no more than three hours in all. */
export function retimed(ctx: Context, session: Session, startAt: Date, durationMin: number): Times {
  const endAt = endOf({ startAt, durationMin });
  if (!hasStarted(ctx, session)) return { startAt, endAt, plannedEndAt: endAt };
  const { plannedEndAt } = session;
  if (Number(startAt) !== Number(session.startAt) || endAt < session.endAt)
    throw new Refusal(meetupErrors.session_started);
  if (endAt > later(plannedEndAt, SESSION_LIMITS.lengthenBy))
    throw new Refusal(sessionErrors.lengthened_too_much, { field: 'durationMin' });
  return { startAt, endAt, plannedEndAt };
}

export function requireHost(viewerId: string, meetup: Meetup): void {
  if (meetup.hostId !== viewerId) throw new Refusal(meetupErrors.host_only);
}

export async function isOrganiser(ctx: Context, userId: string, meetup: Meetup): Promise<boolean> {
  return meetup.hostId === userId || (await organisersOf(ctx, meetup.id)).includes(userId);
}

/** Admits the host and the co-hosts. */
export async function requireOrganiser(ctx: Context, viewerId: string, meetup: Meetup): Promise<void> {
  if (!(await isOrganiser(ctx, viewerId, meetup))) throw new Refusal(meetupErrors.host_only);
}

/** When its host deletes their account, a meetup keeps only its title, for its attendees' history. */
export const BLANK_MEETUP = {
  description: '',
  placeName: '',
  lat: 0,
  lng: 0,
  areaName: null,
  feeText: null,
  joinQuestion: null,
  photoUrls: [],
} satisfies Partial<Meetup>;

export const BLANK_SESSION = {
  placeName: '',
  lat: 0,
  lng: 0,
  note: null,
  cancelReason: null,
} satisfies Partial<Session>;

/** Stands in for a title that a banned member wrote. Rooms and histories store it, so it holds both languages. */
export const WITHHELD_TITLE = '가려진 모임 (Hidden meetup)';
