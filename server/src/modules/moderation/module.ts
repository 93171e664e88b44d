import { moderationRoutes } from '@hanin/contract/moderation';
import { PAGE_SIZE } from '@hanin/contract/route';
import { safetyRoutes } from '@hanin/contract/safety';
import { and, eq, not } from 'drizzle-orm';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { readSavedConversation } from '../chat/saved-conversation';
import { readCase } from './case-file';
import { decide } from './decisions';
import { liftSuspensions } from './enforcement';
import { awaitFollowUps, resumeFollowUps } from './follow-ups';
import { findMembers, readMemberFile } from './member-file';
import { listMyReports } from './my-reports';
import { userContent } from './profiles';
import { countWaiting, listCases } from './queue';
import { fileReport, openCase } from './reporting';
import { forgetFormerMembers, keepForWaitingCases, purgeEvidence } from './retention';
import { appeal, listRecentBans, listSanctions } from './sanctions';
import { dropExpiredHolds } from './snapshots';
import { describeSubject, holdSubject } from './subjects';
import { reports } from './tables';
import { addStarterWords, checkPublicText, wordFilterHandlers } from './words/word-filter';

/** Each opening of the report form stores a snapshot. */
const HOLD_RATE: RateRule = { name: 'report-form', points: 200, seconds: 3600 };

export const moderationModule: Module = {
  name: 'moderation',
  start: addStarterWords,
  routes: [
    handle(safetyRoutes.report, ({ ctx, viewer, body }) => fileReport(ctx, viewer.id, body)),
    handle(safetyRoutes.subject, ({ ctx, viewer, query }) => describeSubject(ctx, viewer.id, query)),
    handle(safetyRoutes.holdSubject, ({ ctx, viewer, body }) => holdSubject(ctx, viewer.id, body), { rate: HOLD_RATE }),
    handle(safetyRoutes.myReports, ({ ctx, viewer, query }) => listMyReports(ctx, viewer.id, query)),
    handle(safetyRoutes.mySanctions, ({ ctx, viewer, query }) => listSanctions(ctx, viewer.id, query)),
    handle(safetyRoutes.appeal, ({ ctx, viewer, params, body }) =>
      appeal(ctx, viewer.id, params.id, body.text).then(done),
    ),
    handle(safetyRoutes.recentBans, ({ ctx, query }) => listRecentBans(ctx, query.since)),
    handle(safetyRoutes.savedConversation, ({ ctx, viewer, params, query }) =>
      readSavedConversation(ctx, viewer.id, params.id, query),
    ),
    handle(moderationRoutes.open, async ({ ctx, viewer, body }) =>
      readCase(ctx, viewer.id, await openCase(ctx, viewer.id, body)),
    ),
    handle(moderationRoutes.waiting, ({ ctx, viewer }) => countWaiting(ctx, viewer.id)),
    handle(moderationRoutes.findMembers, async ({ ctx, viewer, query }) => ({
      items: await findMembers(ctx, viewer.id, query.q),
      nextCursor: null,
    })),
    handle(moderationRoutes.member, ({ ctx, viewer, params }) => readMemberFile(ctx, viewer.id, params.id)),
    handle(moderationRoutes.queue, ({ ctx, viewer, query }) => listCases(ctx, viewer.id, query)),
    handle(moderationRoutes.file, ({ ctx, viewer, params }) => readCase(ctx, viewer.id, params.id)),
    handle(moderationRoutes.decide, async ({ ctx, viewer, params, body }) => {
      await decide(ctx, viewer.id, params.id, body);
      return readCase(ctx, viewer.id, params.id);
    }),
    ...wordFilterHandlers,
  ],
  sweeps: [liftSuspensions, resumeFollowUps, dropExpiredHolds, purgeEvidence, forgetFormerMembers],
  stop: awaitFollowUps,
  closing: keepForWaitingCases,
  content: [userContent],
  checkPublicText,
  async exportData(ctx, userId) {
    const filed = readInBatches(ctx, {
      select: { reason: reports.reason, detail: reports.detail, createdAt: reports.createdAt },
      from: reports,
      where: and(eq(reports.reporterId, userId), not(reports.isOpening)),
      orderBy: [reports.createdAt, reports.id],
    });
    const { items } = await listSanctions(ctx, userId, { limit: PAGE_SIZE.max });
    return { reports: filed, decisions: safetyRoutes.mySanctions.response.shape.items.parse(items) };
  },
};
