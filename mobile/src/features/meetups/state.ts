import type { MeetupCard } from '@hanin/contract/meetups';

/** Neither ended nor cancelled. */
export function isRunning({ state }: Pick<MeetupCard, 'state'>): boolean {
  return state === 'open' || state === 'full';
}
