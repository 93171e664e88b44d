import { moderationRoutes } from '@hanin/contract/moderation';
import { PAGE_SIZE } from '@hanin/contract/route';
import { safetyRoutes } from '@hanin/contract/safety';
import { and, eq, ne } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import { announceMemberChange } from '../members/account-state';
import { users } from '../members/tables';
import { appeal, decide, listSanctions, purgeEvidence } from './decisions';
import { liftSuspensions } from './enforcement';
import { listCases, readCase } from './queue';
import { describeSubject, fileReport, listMyReports } from './reporting';
import { reports } from './tables';
import { addStarterWords, checkPublicText, wordFilterHandlers } from './words/word-filter';

const userContent: ContentKind = {
  type: 'user',
  moderation: {
    async snapshot(ctx, _reporter, id) {
      const [user] = await ctx.db
        .select()
        .from(users)
        .where(and(eq(users.id, id), ne(users.accountState, 'deleted')));
      return user
        ? {
            authorId: id,
            text: [user.nickname, user.bio].filter(Boolean).join('\n'),
            photoUrls: user.photoUrl ? [user.photoUrl] : [],
          }
        : null;
    },
    async setHidden(ctx, id, hidden) {
      await ctx.db.update(users).set({ hidden }).where(eq(users.id, id));
      announceMemberChange(ctx, id);
    },
  },
};

export const moderationModule: Module = {
  name: 'moderation',
  start: addStarterWords,
  routes: [
    handle(safetyRoutes.report, ({ ctx, viewer, body }) => fileReport(ctx, viewer, body)),
    handle(safetyRoutes.subject, ({ ctx, viewer, query }) => describeSubject(ctx, viewer, query)),
    handle(safetyRoutes.myReports, ({ ctx, viewer, query }) => listMyReports(ctx, viewer.id, query)),
    handle(safetyRoutes.mySanctions, ({ ctx, viewer, query }) => listSanctions(ctx, viewer.id, query)),
    handle(safetyRoutes.appeal, ({ ctx, viewer, params, body }) =>
      appeal(ctx, viewer.id, params.id, body.text).then(done),
    ),
    handle(moderationRoutes.queue, ({ ctx, viewer, query }) => listCases(ctx, viewer.id, query)),
    handle(moderationRoutes.file, ({ ctx, viewer, params }) => readCase(ctx, viewer.id, params.id)),
    handle(moderationRoutes.decide, async ({ ctx, viewer, params, body }) => {
      await decide(ctx, viewer.id, params.id, body);
      return readCase(ctx, viewer.id, params.id);
    }),
    ...wordFilterHandlers,
  ],
  sweeps: [liftSuspensions, purgeEvidence],
  content: [userContent],
  checkPublicText,
  async exportData(ctx, userId) {
    const filed = readInBatches(ctx, {
      select: { reason: reports.reason, detail: reports.detail, createdAt: reports.createdAt },
      from: reports,
      where: eq(reports.reporterId, userId),
      orderBy: [reports.createdAt, reports.id],
    });
    const { items } = await listSanctions(ctx, userId, { limit: PAGE_SIZE.max });
    return { reports: filed, decisions: safetyRoutes.mySanctions.response.shape.items.parse(items) };
  },
};
