import type { TargetType } from './content';
import { SANCTIONS, type ReportReason, type SanctionAction } from './safety';

export const CASE_STATES = ['open', 'dismissed', 'actioned', 'appealed', 'upheld', 'reversed'] as const;
export type CaseState = (typeof CASE_STATES)[number];
export const CASE_ACTIONS = ['dismiss', ...SANCTIONS, 'uphold', 'reverse'] as const;
export type CaseAction = (typeof CASE_ACTIONS)[number];

/** `action` is the case's latest sanction. It stays after a reversal, and while new reports are reviewed. */
interface Progress {
  state: CaseState;
  action: SanctionAction | null;
}

type Moves = Partial<Record<CaseAction, CaseState>>;

const SANCTION: Moves = { hide: 'actioned', suspend: 'actioned', ban: 'actioned' };

/** A case is `reportedAgain` when it is open although it has a sanction. Dismissing the new reports keeps that. */
const TRANSITIONS: Record<CaseState | 'reportedAgain', Moves> = {
  open: { dismiss: 'dismissed', ...SANCTION },
  reportedAgain: { dismiss: 'actioned', ...SANCTION, reverse: 'reversed' },
  dismissed: { reverse: 'open' },
  actioned: { ...SANCTION, reverse: 'reversed' },
  appealed: { uphold: 'upheld', ...SANCTION, reverse: 'reversed' },
  upheld: { ...SANCTION, reverse: 'reversed' },
  reversed: SANCTION,
};

/** What a moderator can do with a case, and the state that each action leads to. */
export function movesFrom({ state, action }: Progress): Moves {
  return TRANSITIONS[state === 'open' && action ? 'reportedAgain' : state];
}

export const isWaiting = ({ state }: Pick<Progress, 'state'>): boolean => state === 'open' || state === 'appealed';

export const isInForce = ({ state, action }: Progress): boolean => action !== null && state !== 'reversed';

export const isSanction = (action: CaseAction): action is SanctionAction => SANCTIONS.some((each) => each === action);

/** A scam or harassment has a victim, who is told what to do next and can save the conversation after a ban. */
export const hasVictim = (reason: ReportReason | null): reason is 'scam' | 'harassment' =>
  reason === 'scam' || reason === 'harassment';

/**
 * Whether a sanction hides the reported item unless the moderator says otherwise. A suspension ends by itself, so it
 * does not take a profile or a meetup away for good. What a decision already hides stays hidden.
 */
export function hidesByDefault(
  item: Progress & { targetType: TargetType; hidesItem: boolean },
  action: SanctionAction,
): boolean {
  if (action === 'hide' || (isInForce(item) && item.hidesItem)) return true;
  return item.targetType !== 'user' && (item.targetType !== 'meetup' || action === 'ban');
}
