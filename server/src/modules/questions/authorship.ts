import { commonErrors } from '@hanin/contract/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { questions, type Question } from './tables';

export async function lockQuestion(ctx: Context, id: string): Promise<Question | undefined> {
  return (await ctx.db.select().from(questions).where(eq(questions.id, id)).for('no key update'))[0];
}

export function ownedBy<Item extends { authorId: string }>(userId: string, item: Item | undefined): Item {
  const present = orRefuse(item);
  if (present.authorId !== userId) throw new Refusal(commonErrors.forbidden);
  return present;
}
