import type { CaseAction } from '@hanin/contract/case-rules';
import type { TargetType } from '@hanin/contract/content';
import { moderationRoutes, type CaseFile, type Decision } from '@hanin/contract/moderation';
import { safetyRoutes, type NewReport, type Report } from '@hanin/contract/safety';
import type { TestMember } from './test-server';

type Member = Pick<TestMember, 'call'>;
type Item = { id: string };

/** For spam, unless told otherwise. */
export function report(
  member: Member,
  targetType: TargetType,
  { id }: Item,
  fields: Partial<NewReport> = {},
): Promise<Report> {
  return member.call(safetyRoutes.report, { body: { targetType, targetId: id, reason: 'spam', ...fields } });
}

interface Desk {
  /** The item's case, opened if need be. */
  caseOn(targetType: TargetType, item: Item): Promise<CaseFile>;
  read(item: Item): Promise<CaseFile>;
  /** For a scam, unless told otherwise. */
  decide(item: Item, action: CaseAction, fields?: Partial<Decision>): Promise<CaseFile>;
}

export function deskOf({ call }: Member): Desk {
  return {
    caseOn: (targetType, { id }) => call(moderationRoutes.open, { body: { targetType, targetId: id } }),
    read: ({ id }) => call(moderationRoutes.file, { params: { id } }),
    decide: ({ id }, action, fields) =>
      call(moderationRoutes.decide, { params: { id }, body: { action, reason: 'scam', ...fields } }),
  };
}
