import { safetyErrors } from '@hanin/contract/safety';
import { cleanText, countCharacters, excerpt, withoutInvisible } from '@hanin/contract/text';
import { WORD_LIMIT, wordFilterErrors, wordFilterRoutes, type WordKind } from '@hanin/contract/word-filter';
import { eq } from 'drizzle-orm';
import { perServer, type Context } from '../../../platform/context';
import { done, handle, type RouteHandler } from '../../../platform/module';
import { Refusal } from '../../../platform/refusal';
import { filterWords } from '../tables';
import { createMatcher, type ListedWord, type WordMatch } from './matcher';
import { plainText } from './spellings';
import { STARTER_WORDS } from './starter-words';

const WORDS_CHANGED = 'words-changed';

interface Filter {
  words: (ListedWord & { id: string })[];
  matchesIn: (text: string) => WordMatch[];
}

const cacheOf = perServer((ctx) => {
  const cache: { filter?: Filter; changes: number } = { changes: 0 };
  ctx.live.onSignal(WORDS_CHANGED, () => {
    delete cache.filter;
    cache.changes += 1;
  });
  return cache;
});

/** Only a finished read is shared. A transaction that waited for another request's read could be what that read waits for. */
async function currentFilter(ctx: Context): Promise<Filter> {
  const cache = cacheOf(ctx);
  if (cache.filter) return cache.filter;
  const { changes } = cache;
  const words = await ctx.db.select().from(filterWords).where(eq(filterWords.removed, false)).orderBy(filterWords.word);
  const filter = { words, matchesIn: createMatcher(words) };
  if (cache.changes === changes) cache.filter = filter;
  return filter;
}

export async function addStarterWords(ctx: Context): Promise<void> {
  await ctx.db.insert(filterWords).values(STARTER_WORDS).onConflictDoNothing();
}

/** `카지노, 도박` is two words. Loose Hangul letters are left alone, since NFKC turns them into a form that few fonts draw. */
function wordsOfList(list: string): string[] {
  const tidy = withoutInvisible(list).replace(/[^ㄱ-ㅣ]+/g, (part) => part.normalize('NFKC').toLowerCase());
  return [...new Set(tidy.split(/[,;、\n\t]/).map((word) => cleanText(word, false)))].filter(Boolean);
}

async function addWords(ctx: Context, list: string, kind: WordKind): Promise<void> {
  const added = wordsOfList(list);
  const isWrongLength = (word: string): boolean =>
    countCharacters(word) < WORD_LIMIT.min || countCharacters(word) > WORD_LIMIT.max;
  const wrong = added.length === 0 ? list : added.find(isWrongLength);
  if (wrong)
    throw new Refusal(wordFilterErrors.word_length, {
      field: 'word',
      slots: { ...WORD_LIMIT, word: excerpt(wrong, WORD_LIMIT.max) },
    });

  // Adding a word that is on the other list moves it, so it is no conflict with itself.
  const others = (await currentFilter(ctx)).words.filter((other) => other.kind !== kind && !added.includes(other.word));
  for (const word of added) {
    for (const other of others) {
      const [refused, spared] = kind === 'refused' ? [word, other.word] : [other.word, word];
      if (plainText(refused).includes(plainText(spared)))
        throw new Refusal(wordFilterErrors.word_conflict, { field: 'word', slots: { refused, spared } });
    }
  }

  await ctx.db
    .insert(filterWords)
    .values(added.map((word) => ({ word, kind })))
    .onConflictDoUpdate({ target: filterWords.word, set: { kind, removed: false } });
  ctx.live.signal(WORDS_CHANGED, '');
}

async function removeWord(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(filterWords).set({ removed: true }).where(eq(filterWords.id, id));
  ctx.live.signal(WORDS_CHANGED, '');
}

export async function checkPublicText(ctx: Context, fields: Record<string, string>): Promise<void> {
  const { matchesIn } = await currentFilter(ctx);
  for (const [field, text] of Object.entries(fields)) {
    const [match] = matchesIn(text);
    // The member is shown their own spelling, which is what they can find in their text.
    if (match)
      throw new Refusal(safetyErrors.filtered_word, { field, slots: { word: excerpt(match.written, WORD_LIMIT.max) } });
  }
}

export const wordFilterHandlers: RouteHandler[] = [
  handle(wordFilterRoutes.list, async ({ ctx }) => ({ items: (await currentFilter(ctx)).words, nextCursor: null })),
  handle(wordFilterRoutes.add, ({ ctx, body }) => addWords(ctx, body.word, body.kind).then(done)),
  handle(wordFilterRoutes.remove, ({ ctx, params }) => removeWord(ctx, params.id).then(done)),
  handle(wordFilterRoutes.check, async ({ ctx, body }) => ({
    matches: (await currentFilter(ctx)).matchesIn(body.text),
  })),
];
