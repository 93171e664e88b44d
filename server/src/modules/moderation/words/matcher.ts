import type { WordKind } from '@hanin/contract/word-filter';
import { isWordItself } from './boundaries';
import { plainText, spellingsOf, type Spelling } from './spellings';

/** How much text on each side decides whether a word stands by itself. */
const CONTEXT = 24;
const MAX_REPEATS = 20;

export interface ListedWord {
  word: string;
  kind: WordKind;
}

export interface WordMatch {
  word: string;
  /** The word as the text spells it. */
  written: string;
}

/** Latin letters may be repeated (fuuuck), and those inside a word may be starred out (f**k). */
function patternOf(word: string): RegExp {
  const source = word
    .replace(/\s/g, '')
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/([a-z])\1*/g, (run: string, letter: string, at: number, whole: string) => {
      const repeated = `${letter}{${run.length},${run.length + MAX_REPEATS}}`;
      return at > 0 && at + run.length < whole.length ? `(?:${repeated}|\\*{${run.length}})` : repeated;
    });
  return new RegExp(source, 'g');
}

/** Prepares a list of words once, and gives a function that finds the refused ones in a text. */
export function createMatcher(words: ListedWord[]): (text: string) => WordMatch[] {
  const spared = words.filter(({ kind }) => kind === 'spared').map(({ word }) => plainText(word));
  const refused = words
    .filter(({ kind }) => kind === 'refused')
    .map(({ word }) => ({ word, plain: plainText(word) }))
    .filter(({ plain }) => plain.trim() !== '')
    .map((entry) => ({ ...entry, pattern: patternOf(entry.plain), isLettersOnly: /^[\p{L} ]+$/u.test(entry.plain) }));

  return (original) => {
    // A spared word is overwritten with a letter that no word has, so that its neighbours do not join up.
    const text = spared.reduce((rest, word) => rest.replaceAll(word, 'ǂ'), plainText(original));
    const { unspaced, letters, undisguised } = spellingsOf(text);

    function findIn({ characters, positions }: Spelling, word: string, pattern: RegExp): string | undefined {
      // `matchAll` copies the pattern, which takes longer than finding that it does not match.
      if (characters.search(pattern) < 0) return undefined;
      for (const { 0: found, index } of characters.matchAll(pattern)) {
        const start = positions[index] ?? 0;
        const end = (positions[index + found.length - 1] ?? 0) + 1;
        const written = text.slice(start, end);
        const before = text.slice(Math.max(0, start - CONTEXT), start);
        if (isWordItself({ word, before, written, after: text.slice(end, end + CONTEXT) })) return written;
      }
      return undefined;
    }

    return refused.flatMap(({ word, plain, pattern, isLettersOnly }) => {
      // The digits and marks of a word such as 18놈 are part of it, and not a disguise.
      const written = isLettersOnly
        ? (findIn(letters, plain, pattern) ?? findIn(undisguised, plain, pattern))
        : findIn(unspaced, plain, pattern);
      return written ? { word, written } : [];
    });
  };
}
