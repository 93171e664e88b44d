import { hidesByDefault, isInForce, isSanction, movesFrom } from '@hanin/contract/case-rules';
import { moderationErrors, type Decision } from '@hanin/contract/moderation';
import { SAFETY_LIMITS, type SanctionAction } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { orRefuse, Refusal } from '../../platform/refusal';
import { findCase, fingerprintOf, lockCase, type CaseChanges } from './cases';
import { enforceOnAccount, lockAccountsOf } from './enforcement';
import { scheduleFollowUp } from './follow-ups';
import { tellAuthor } from './notifications';
import { setNicknameHidden } from './profiles';
import { keptAsDecided, recordDecision } from './recording';
import { currentItem } from './snapshots';
import type { CaseRow } from './tables';

async function sanctioned(
  ctx: Context,
  item: CaseRow,
  action: SanctionAction,
  decision: Decision,
): Promise<CaseChanges> {
  const { reason } = decision;
  const now = ctx.clock.now();
  const message = decision.message || null;
  const hidesItem = action === 'hide' || (decision.hideItem ?? hidesByDefault(item, action));
  const hidesNickname = item.targetType === 'user' && hidesItem && decision.replaceNickname !== false;
  const hiddenNickname = await setNicknameHidden(ctx, item, hidesNickname);

  // The same sanction again, with no new report, can only correct its terms. It does not lengthen a suspension.
  const isCorrection = item.state !== 'open' && isInForce(item) && item.action === action;
  const terms = { sanctionReason: reason, message, hidesItem, hiddenNickname };
  if (isCorrection && Object.entries(terms).every(([name, value]) => item[name as keyof typeof terms] === value))
    throw new Refusal(moderationErrors.case_decided);
  const suspendedUntil = action === 'suspend' ? later(now, SAFETY_LIMITS.suspensionDays * DAY) : null;
  return { ...terms, action, reason, decidedAt: now, wasAppealed: false, ...(!isCorrection && { suspendedUntil }) };
}

async function changesFor(ctx: Context, item: CaseRow, decision: Decision): Promise<CaseChanges> {
  const { action, message } = decision;
  if (isSanction(action)) return sanctioned(ctx, item, action, decision);
  if (!item.action) return {};
  if (action === 'dismiss') return keptAsDecided(item);
  if (action === 'uphold') return { ...keptAsDecided(item), message: message || item.message };
  return { message: message || null, hiddenNickname: await setNicknameHidden(ctx, item, false) };
}

/** An author cannot slip in new text while a moderator clears the old. Nor can they put off a sanction by editing. */
async function requireAsSeen(ctx: Context, item: CaseRow, { action, version, fingerprint }: Decision): Promise<void> {
  if (item.closedWithId || (version !== undefined && version !== item.version))
    throw new Refusal(moderationErrors.case_decided);
  if (!fingerprint || (action !== 'dismiss' && action !== 'reverse')) return;
  const current = await currentItem(ctx, item);
  if (current && fingerprintOf(current) !== fingerprint) throw new Refusal(moderationErrors.item_changed);
}

async function announce(ctx: Context, item: CaseRow, { action }: Decision): Promise<void> {
  if (item.action) {
    if (action !== 'dismiss') await tellAuthor(ctx, item, action);
    else if (item.autoHidden && !item.hidesItem) await tellAuthor(ctx, item, 'restored');
  } else if (item.autoHidden) await tellAuthor(ctx, item, item.state === 'open' ? 'review' : 'restored');
}

/** A null `moderatorId` is the operator. Of two who decide one case, the second reads it after the first has committed. */
export function decide(ctx: Context, moderatorId: string | null, id: string, decision: Decision): Promise<void> {
  return ctx
    .transaction(async () => {
      const { authorId } = await findCase(ctx, id);
      if (authorId === moderatorId) throw new Refusal(moderationErrors.own_case);
      await lockAccountsOf(ctx, authorId);
      const item = await lockCase(ctx, id);
      await requireAsSeen(ctx, item, decision);
      const state = orRefuse(movesFrom(item)[decision.action], moderationErrors.case_decided);

      const changes = { state, ...(await changesFor(ctx, item, decision)) };
      const after = await recordDecision(ctx, item, changes, { ...decision, moderatorId });
      // A ban closes the member's sockets, so the news of it goes first.
      await announce(ctx, after, decision);
      if (after.action) await enforceOnAccount(ctx, authorId);
      const closesOthers = !!decision.closeOthers && (decision.action === 'dismiss' || isSanction(decision.action));
      if (after.action || closesOthers) await scheduleFollowUp(ctx, { caseId: id, moderatorId, closesOthers });
    })
    .catch((error: unknown) => {
      // Reopening lost to a newer case on the same item.
      throw violates(error, 'cases_one_open') ? new Refusal(moderationErrors.case_decided) : error;
    });
}
