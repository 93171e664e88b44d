import { hidesByDefault, isInForce } from '@hanin/contract/case-rules';
import { and, eq, lte, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { singleRow } from '../../platform/database/rows';
import { jobRunner } from '../../platform/jobs';
import { holdAccountState } from '../members/account-locks';
import { findCase, lockCase, ofTarget } from './cases';
import { tellAuthor } from './notifications';
import { keptAsDecided, recordDecision } from './recording';
import { settleScamWarnings } from './scam-warnings';
import { cases, decisionFollowUps, type CaseRow, type FollowUp } from './tables';

// What a decision does beyond its own case grows with the member's activity, so it runs in batches after the commit.
// The case that was decided is the "lead" of the cases that it closed too.

type Step = (ctx: Context, other: CaseRow, lead: CaseRow, moderatorId: string | null) => Promise<unknown>;

/** Gives another case the lead's sanction. If the lead was reversed, the case returns to the queue to be judged alone. */
const follow: Step = async (ctx, other, lead, moderatorId) => {
  const { action } = lead;
  if (action && isInForce(lead)) {
    if (other.action === action) return;
    const hidesItem = hidesByDefault({ ...other, hidesItem: false }, action);
    const entry = { moderatorId, action, reason: lead.sanctionReason ?? lead.reason };
    return recordDecision(ctx, other, { state: 'actioned', closedWithId: lead.id, action, hidesItem }, entry);
  }
  const newer = and(ofTarget(other), eq(cases.authorId, other.authorId), eq(cases.state, 'open'));
  const changes =
    (await ctx.db.$count(cases, newer)) > 0
      ? ({ state: 'reversed', closedWithId: null, action: null } as const)
      : ({ state: 'open', closedWithId: null, action: null } as const);
  return recordDecision(ctx, other, changes, { moderatorId, action: 'reverse', reason: other.reason });
};

const closeToo: Step = async (ctx, other, lead, moderatorId) => {
  if (other.state !== 'open') return;
  const dismissal = { moderatorId, action: 'dismiss', reason: other.reason } as const;
  if (other.action) return recordDecision(ctx, other, keptAsDecided(other), dismissal);
  if (isInForce(lead)) return follow(ctx, other, lead, moderatorId);
  if (lead.state !== 'dismissed') return;
  await recordDecision(ctx, other, { state: 'dismissed' }, dismissal);
  if (other.autoHidden) await tellAuthor(ctx, other, 'restored');
};

const followUps = jobRunner('decision follow-up', async (ctx, job: FollowUp) => {
  const { caseId, moderatorId } = job;
  const { authorId } = await findCase(ctx, caseId);
  const forOthers = (which: SQL | undefined, step: Step): Promise<void> =>
    forEachRow(
      ctx,
      { key: cases.id, where: and(eq(cases.authorId, authorId), ne(cases.id, caseId), which) },
      async (id) => {
        // This keeps the lead from being decided again until the step is done.
        await holdAccountState(ctx, authorId);
        await step(ctx, await lockCase(ctx, id), await findCase(ctx, caseId), moderatorId);
      },
    );

  await settleScamWarnings(ctx, authorId);
  if (job.closesOthers) await forOthers(and(eq(cases.state, 'open'), lte(cases.queuedAt, job.decidedAt)), closeToo);
  await forOthers(eq(cases.closedWithId, caseId), async (_ctx, other, lead) => {
    if (other.closedWithId === caseId) await follow(ctx, other, lead, moderatorId);
  });
  await ctx.db.delete(decisionFollowUps).where(eq(decisionFollowUps.id, job.id));
});

/** Call it in the transaction of a decision. */
export async function scheduleFollowUp(ctx: Context, values: Omit<FollowUp, 'id' | 'decidedAt'>): Promise<void> {
  const stored = await ctx.db
    .insert(decisionFollowUps)
    .values({ ...values, decidedAt: ctx.clock.now() })
    .returning();
  followUps.runAfterCommit(ctx, singleRow(stored));
}

/** A sweep that takes up what a crash or a failure left. */
export async function resumeFollowUps(ctx: Context): Promise<void> {
  for (const job of await ctx.db.select().from(decisionFollowUps)) await followUps.run(ctx, job);
}

export const awaitFollowUps = followUps.awaitRunning;
