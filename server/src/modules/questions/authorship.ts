import { commonErrors } from '@hanin/contract/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/refusal';
import { questions, type answers, type Question } from './tables';

export async function lockQuestion(ctx: Context, id: string): Promise<Question | undefined> {
  return (await ctx.db.select().from(questions).where(eq(questions.id, id)).for('no key update'))[0];
}

export function ownedBy<Item extends { authorId: string }>(userId: string, item: Item | undefined): Item {
  const present = found(item);
  if (present.authorId !== userId) throw new Refusal(commonErrors.forbidden);
  return present;
}

/** After an insert that met its own id: a retry gets the first result, and anyone else is refused. */
export async function requireRetry(
  ctx: Context,
  table: typeof questions | typeof answers,
  id: string,
  userId: string,
): Promise<void> {
  const [first] = await ctx.db.select({ authorId: table.authorId }).from(table).where(eq(table.id, id));
  if (first?.authorId !== userId) throw new Refusal(commonErrors.id_taken);
}
