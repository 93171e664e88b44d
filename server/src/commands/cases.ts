import { isInForce, movesFrom } from '@hanin/contract/case-rules';
import { Decision } from '@hanin/contract/moderation';
import { Id } from '@hanin/contract/route';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../modules/members/tables';
import { readCase } from '../modules/moderation/case-file';
import { findCase } from '../modules/moderation/cases';
import { decide } from '../modules/moderation/decisions';
import { cases, waits } from '../modules/moderation/tables';
import type { Context } from '../platform/context';
import { parseInput, Refusal } from '../platform/refusal';
import { OperatorError } from '../platform/settings';

const LISTED = 100;

/** Members' text is printed to a terminal, so it loses control characters, and each of its lines is indented. */
const printable = (line: string): string => line.replace(/[^\P{Cc}\n]/gu, ' ').replaceAll('\n', '\n      ');

/** The waiting cases about moderators, which those moderators cannot see, or else all waiting cases. */
export async function listWaitingCases(ctx: Context, { all }: { all?: boolean }): Promise<string> {
  const rows = await ctx.db
    .select({ item: cases, nickname: users.nickname })
    .from(cases)
    .innerJoin(users, eq(users.id, cases.authorId))
    .where(and(waits(cases.state), all ? undefined : eq(users.role, 'moderator')))
    .orderBy(cases.rank, cases.id)
    .limit(LISTED + 1);
  if (rows.length === 0)
    return all ? 'No case is waiting.' : 'No case about a moderator is waiting. --all lists the others.';
  const lines = rows
    .slice(0, LISTED)
    .map(({ item, nickname }) =>
      [
        item.id,
        item.queuedAt.toISOString(),
        item.state,
        item.reason,
        `${item.targetType} by ${nickname ?? 'a deleted user'}`,
      ].join('  '),
    );
  return [...lines.map(printable), ...(rows.length > LISTED ? [`These are the first ${LISTED}.`] : [])].join('\n');
}

async function requireCase(ctx: Context, id: string): ReturnType<typeof findCase> {
  if (!Id.safeParse(id).success || (await ctx.db.$count(cases, eq(cases.id, id))) === 0)
    throw new OperatorError(`There is no case ${id}. "admin cases" lists those that wait.`);
  return findCase(ctx, id);
}

export async function showCase(ctx: Context, id: string): Promise<string> {
  await requireCase(ctx, id);
  const file = await readCase(ctx, null, id);
  const photo = (url: string): string => `  Photo: ${ctx.publicUrl}${url}`;
  const lines = [
    `${file.targetType} by ${file.author.nickname ?? 'a deleted user'}: ${file.state}, ${file.reason}`,
    isInForce(file) && `Sanction: ${file.action}`,
    file.appeal && `Appeal: ${file.appeal}`,
    ...file.reports.flatMap((report) => [
      `Report by ${report.reporter.nickname ?? 'a deleted user'}: ${report.reason}`,
      report.detail && `  Detail: ${report.detail}`,
      report.session && `  At: ${report.session.title}`,
      report.snapshot && `  Item: ${report.snapshot}`,
      ...report.conversation.flatMap((line) => [
        `  ${line.sentAt} ${line.nickname ?? 'a deleted user'}: ${line.text ?? ''}`,
        line.photoUrl && photo(line.photoUrl),
      ]),
      ...[...report.photoUrls, ...report.screenshotUrls].map(photo),
    ]),
    ...(file.current?.isChanged ? [`The item now: ${file.current.text}`, ...file.current.photoUrls.map(photo)] : []),
    ...file.log.map(
      (entry) =>
        `Logged: ${entry.action} by ${entry.byOperator ? 'the operator' : (entry.moderator ?? 'a deleted user')}`,
    ),
    file.closedWithId
      ? `Closed with case ${file.closedWithId}.`
      : `Possible actions: ${Object.keys(movesFrom(file)).join(', ')}`,
  ];
  return lines.flatMap((line) => (line ? printable(line) : [])).join('\n');
}

/** The reason is the case's own unless one is given. */
export async function decideCase(ctx: Context, id: string, given: Partial<z.input<typeof Decision>>): Promise<string> {
  const item = await requireCase(ctx, id);
  try {
    await decide(ctx, null, item.id, parseInput(Decision, { reason: item.reason, ...given }, 'en'));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [problem] = Object.entries(error.describe('en').fields ?? {});
    throw new OperatorError(
      problem?.join(': ') ??
        `The case is ${item.state}, and "${given.action}" would not change it. See "admin case ${id}".`,
    );
  }
  return `The case is now ${(await findCase(ctx, id)).state}.`;
}
