import { commonErrors } from '@hanin/contract/errors';
import type { AccountState, Role } from '@hanin/contract/members';
import type { Access } from '@hanin/contract/route';
import { Refusal } from './refusal';

/** The signed-in member behind a request or a socket event. */
export interface Viewer {
  id: string;
  signInId: string;
  role: Role;
  accountState: AccountState;
  currentRegionId: string;
}

export type MemberAccess = Exclude<Access, 'public'>;

export interface Authenticator {
  /** The id of the token's sign-in, or null if the token is forged or has expired. */
  signInOf(token: string): Promise<string | null>;
  /** Null once the sign-in has ended. `fresh` reads the database even if the answer is cached. */
  viewerOf(signInId: string, fresh: boolean): Promise<Viewer | null>;
  /** Runs a member's write in a transaction that cannot overlap their deletion or a sanction on them. */
  writeAs<Result>(viewer: Viewer, access: MemberAccess, work: (viewer: Viewer) => Promise<Result>): Promise<Result>;
}

/** Refuses a caller who lacks the access level. Every route and socket event is checked here. */
export function requireAccess(access: MemberAccess, viewer: Viewer | null): Viewer {
  if (!viewer) throw new Refusal(commonErrors.unauthenticated);
  if (access === 'account') return viewer;
  if (viewer.accountState === 'banned') throw new Refusal(commonErrors.banned);
  if (access === 'read') return viewer;
  if (viewer.accountState === 'suspended') throw new Refusal(commonErrors.suspended);
  if (access !== 'write' && viewer.role !== access) throw new Refusal(commonErrors.forbidden);
  return viewer;
}
