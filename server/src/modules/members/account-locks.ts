import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';

// Every write holds its member's account lock as shared, and a deletion or sanction takes it exclusively. So a write
// either commits first, and is cleaned up with the rest, or starts afterwards, and is refused.
// Account locks come first in the lock order: take one before locking any row.

/** Keeps the account's state from changing until the transaction ends. Read the state after this call. */
export function holdAccountState(ctx: Context, userId: string): Promise<void> {
  return lockOn(ctx, `account ${userId}`, { isShared: true });
}

/** Waits for the member's writes that are under way, and makes later ones wait until the transaction ends. */
export function lockAccount(ctx: Context, userId: string): Promise<void> {
  return lockOn(ctx, `account ${userId}`);
}
