import { commonErrors } from '@hanin/contract/errors';
import { Refusal } from './refusal';

/**
 * Gives the `version` to store with an edit, and refuses the edit if it was made from an older copy.
 * Lock the item's row before reading it, so that only one of two simultaneous edits passes.
 */
export function nextVersion(stored: { version: number }, edit: { version?: number }): number {
  if (edit.version !== undefined && edit.version !== stored.version) throw new Refusal(commonErrors.edit_conflict);
  return stored.version + 1;
}
