import { foldText } from './text';

/** Accents, once they are separated from their letters, and punctuation other than `#`, `%` and `_`. */
const IGNORED =
  /[\u0300-\u036f]|[!"&'()*,\-./:;<>?@[\\\]^`{|}~¡«·»¿\u119e\u2010-\u2027\u3001-\u3003\u3008-\u301f\u30fb]/g;
/** Latin letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };

/**
 * The form in which text is stored for search: without case, width, spacing, accents or punctuation.
 * Rows keep this form, so a change here needs a migration that folds them again.
 */
export function foldForSearch(text: string): string {
  return foldText(text)
    .normalize('NFD')
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Many particles have one form after a consonant and another after a vowel: 집을, but 비자를. */
const AFTER_CONSONANT = '이랑 이란 이나 이든 이요 이라도 이라는 으로 으로서 을 은 이 과'.split(' ');
const AFTER_VOWEL = '랑 나 란 라도 라는 를 는 가 와'.split(' ');
const AFTER_VOWEL_OR_RIEUL = '로 로서'.split(' ');
const AFTER_ANY =
  '에 에서 에선 에다 에게 에게서 한테 한테서 께 께서 까지 부터 처럼 보다 밖에 하고 마다 인가요 인데 의 도 만 요 좀'.split(
    ' ',
  );
/** After a single syllable most particles are more likely the end of a noun, as in 요가, 지도 and 회의. These are not. */
const NEVER_ENDS_A_NOUN = /^(을|를|은|는|에|..+)$/;
/** Everyday nouns of one syllable, after which an ending is a particle all the same. */
const SHORT_NOUNS = /^[집방차돈짐약책밥옷술쌀폰]$/;
/** Nouns that end like a particle, and whose remainder is another common word: 고양 is a city. */
const WHOLE_NOUNS = ['고양이', '어린이', '하와이'];
/** Particles that another may follow, as in 공항까지는 and 친구와의. */
const TAKES_ANOTHER = /^([에로와과만은는]|..+)$/;

const PLURAL = /([가-힣]{2})들$/;

const RIEUL = 8;

function particlesAfter(stem: string): string[] {
  if (!/[가-힣]$/.test(stem)) return [...AFTER_ANY, ...AFTER_CONSONANT, ...AFTER_VOWEL, ...AFTER_VOWEL_OR_RIEUL];
  // Unicode orders Hangul syllables by their 28 possible final consonants, of which the first is none.
  const final = (stem.charCodeAt(stem.length - 1) - 0xac00) % 28;
  if (final === 0) return [...AFTER_ANY, ...AFTER_VOWEL, ...AFTER_VOWEL_OR_RIEUL];
  return [...AFTER_ANY, ...AFTER_CONSONANT, ...(final === RIEUL ? AFTER_VOWEL_OR_RIEUL : [])];
}

function withoutParticle(word: string): string {
  if (WHOLE_NOUNS.includes(word)) return word;
  for (let length = Math.min(3, word.length - 1); length > 0; length -= 1) {
    const [stem, ending] = [word.slice(0, -length), word.slice(-length)];
    const isClearStem = (stem.length > 1 && !/\d$/.test(stem)) || SHORT_NOUNS.test(stem);
    if (particlesAfter(stem).includes(ending) && (isClearStem || NEVER_ENDS_A_NOUN.test(ending))) return stem;
  }
  return word;
}

function withoutParticles(word: string): string {
  const once = withoutParticle(word);
  const twice = withoutParticle(once);
  return TAKES_ANOTHER.test(once.slice(twice.length)) ? twice : once;
}

/** Letters and digits with what joins them (K-pop, it's) and the marks that belong to a name (C++, C#, 100%). */
const WORD = /\b[a-z](?:\+\+|#)|[\p{L}\p{M}\p{N}]+(?:[-.'’&_+][\p{L}\p{M}\p{N}]+)*%?/giu;

/**
 * The folded words that a text must contain to match a search. `#비자를 연장!` gives 비자 and 연장.
 * Words are found inside longer ones, so taking a particle off never loses a result.
 */
export function searchWords(query: string): string[] {
  const pieces = query
    .normalize('NFC')
    // "About" (비자에 대해) and the letters that stand for laughter or tears (맛집ㅠㅠ) are not what is looked for.
    .replace(/에 ?[대관](해서?|한)(?![가-힣])/g, '에')
    .replace(/([가-힣])[ㄱ-ㅣ]+/g, '$1 ')
    .replace(/#\S+/g, (hashtag) => hashtag.replaceAll('_', ' '))
    .split(/[\sㆍ]+/)
    .map(foldText)
    .filter(Boolean);
  const words = pieces
    .flatMap((piece) => piece.match(WORD) ?? [])
    .map((word) => withoutParticles(foldForSearch(word)).replace(PLURAL, '$1'))
    .filter(Boolean);
  // A search for nothing but an emoji or a mark looks for just that.
  return [...new Set(words.length > 0 ? words : pieces)];
}
