import { withoutInvisible } from '@hanin/contract/text';
import { combineCharacter } from 'es-hangul';

/** A syllable that was typed letter by letter, as in ㅅㅣㅂㅏㄹ. */
const SPELLED_OUT = /([ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅ-ㅎ])([ㅏ-ㅗㅛㅜㅠㅡㅣ])([ㄱㄴㄷㄹㅁㅂㅅㅇㅈ](?![ㅏ-ㅣ]))?/g;

/** Cyrillic letters, digits and signs that stand in for Latin letters. */
const LOOK_ALIKES: Record<string, string> = {
  а: 'a',
  с: 'c',
  е: 'e',
  і: 'i',
  к: 'k',
  о: 'o',
  р: 'p',
  х: 'x',
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  '!': 'i',
  '@': 'a',
  $: 's',
  '*': '*',
};

/** Loose Hangul letters and drawn-out vowels, as in 시ㅡ발 and 씨이발. */
const PADDING = /[\u1100-\u11ff이]/;
/** A few other characters between two syllables, as in 씨ab발. */
const FILLER = /(?<=[가-힣])[^가-힣\s]{1,3}(?=[가-힣])/g;

/** Text without differences of case, width or accents. Spaces and marks stay, since they show where words end. */
export function plainText(text: string): string {
  return withoutInvisible(text)
    .replace(SPELLED_OUT, (_all, initial: string, vowel: string, final?: string) =>
      combineCharacter(initial, vowel, final),
    )
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** Some of a text's characters run together. `positions` says where in the text each of them stood. */
export interface Spelling {
  characters: string;
  positions: number[];
}

function spell(text: string, read: (character: string) => string): Spelling {
  const spelling: Spelling = { characters: '', positions: [] };
  for (const [position, character] of text.split('').entries()) {
    const kept = read(character);
    spelling.characters += kept;
    if (kept) spelling.positions.push(position);
  }
  return spelling;
}

const ifLetter = (character: string): string => (/\p{L}/u.test(character) ? character : '');
const undisguise = (character: string): string =>
  PADDING.test(character) ? '' : (LOOK_ALIKES[character] ?? ifLetter(character));

/** The ways in which the filter reads a `plainText`, each of which sees through one kind of disguise. */
export function spellingsOf(text: string): Record<'unspaced' | 'letters' | 'undisguised', Spelling> {
  const withoutFillers = text.replace(FILLER, (filler) => ' '.repeat(filler.length));
  return {
    unspaced: spell(text, (character) => character.trim()),
    letters: spell(text, ifLetter),
    undisguised: spell(withoutFillers, undisguise),
  };
}
