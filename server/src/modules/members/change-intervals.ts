import type { ErrorKind } from '@hanin/contract/errors';
import { DAY } from '@hanin/contract/time';
import { later } from '../../platform/clock';
import { Refusal } from '../../platform/refusal';

/** When something that may change once in `interval` can next change, or null if it can now. */
export function lockedUntil(now: Date, changedAt: Date | null, interval: number): Date | null {
  const until = changedAt && later(changedAt, interval);
  return until && until > now ? until : null;
}

/** The refusal's `{days}` slot says how long is left. */
export function refuseEarlyChange(
  now: Date,
  changedAt: Date | null,
  interval: number,
  kind: ErrorKind,
  field: string,
): void {
  const until = lockedUntil(now, changedAt, interval);
  if (until) throw new Refusal(kind, { field, slots: { days: Math.ceil((until.getTime() - now.getTime()) / DAY) } });
}
