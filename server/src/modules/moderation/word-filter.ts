import type { FilterWord } from '@hanin/contract/moderation';
import { safetyErrors } from '@hanin/contract/safety';
import { withoutInvisible } from '@hanin/contract/text';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { filterWords } from './tables';

const WORDS_CHANGED = 'words-changed';

/** Model-labelled, and short on purpose. Moderators extend it in the app. */
const STARTER_WORDS = {
  refused: ['시발', '씨발', '개새끼', '병신', '좆', '지랄', '조건만남', '성매매', 'fuck', 'nigger', 'faggot'],
  spared: ['시발점', '시발역', '시발택시', '시발자동차', '다시발', '즉시발', '임시발', '동시발', '수시발', '도시발'],
};

type Word = typeof filterWords.$inferSelect;

/** Spaces stay, so that the end of one word and the start of the next never form a match. */
const plain = (text: string): string => withoutInvisible(text).normalize('NFKC').toLowerCase();

const cacheOf = perServer((ctx) => {
  const cache: { words?: Promise<Word[]> } = {};
  ctx.live.onSignal(WORDS_CHANGED, () => delete cache.words);
  return cache;
});

export function listWords(ctx: Context): Promise<Word[]> {
  const cache = cacheOf(ctx);
  return (cache.words ??= ctx.db
    .select()
    .from(filterWords)
    .where(eq(filterWords.removed, false))
    .orderBy(filterWords.word)
    .catch((error: unknown) => {
      delete cache.words;
      throw error;
    }));
}

export async function addStarterWords(ctx: Context): Promise<void> {
  const rows = (['refused', 'spared'] as const).flatMap((kind) => STARTER_WORDS[kind].map((word) => ({ word, kind })));
  await ctx.db.insert(filterWords).values(rows).onConflictDoNothing();
}

export async function addWord(ctx: Context, { word, kind }: z.output<typeof FilterWord>): Promise<void> {
  await ctx.db
    .insert(filterWords)
    .values({ word: plain(word), kind })
    .onConflictDoUpdate({ target: filterWords.word, set: { kind, removed: false } });
  ctx.live.signal(WORDS_CHANGED, '');
}

export async function removeWord(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(filterWords).set({ removed: true }).where(eq(filterWords.id, id));
  ctx.live.signal(WORDS_CHANGED, '');
}

export async function checkPublicText(ctx: Context, fields: Record<string, string>): Promise<void> {
  const words = await listWords(ctx);
  for (const [field, text] of Object.entries(fields)) {
    const rest = words.reduce(
      (left, { word, kind }) => (kind === 'spared' ? left.replaceAll(word, ' ') : left),
      plain(text),
    );
    const hit = words.find(({ word, kind }) => kind === 'refused' && rest.includes(word));
    if (hit) throw new Refusal(safetyErrors.filtered_word, { field, slots: { word: hit.word } });
  }
}
