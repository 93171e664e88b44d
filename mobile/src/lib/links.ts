import { LinkifyIt } from 'linkify-it';

export interface FoundLink {
  start: number;
  end: number;
  url: string;
}

/** Without `www.` or a path, only these endings make an address. Otherwise "ok.so" and "readme.md" would be links. */
const COMMON_ENDINGS =
  'com net org edu gov info biz io app shop site xyz berlin kr jp de uk ca au nz fr cn vn sg ch nl eu es ie cz se ru ph tw hk th ae br mx co.id com.my co.in co.za'.split(
    ' ',
  );
const PHONE_NUMBER = /^\+?\d[\d.-]*\d/;

const linkifier = new LinkifyIt({ fuzzyLink: true })
  .tlds([...COMMON_ENDINGS, 'gle', 'link', 'store', 'online', 'blog', 'dev', 'nyc', 'tokyo', 'london'], true)
  .add('ftp:', null)
  .add('//', null)
  .add('tel:', { validate: (text, at) => PHONE_NUMBER.exec(text.slice(at))?.[0].length ?? 0 });

/** How many characters on each side of a word are looked at. */
const CONTEXT = 24;
const PARTICLE = /^(에|으?로|이?랑|이?나|[을를은는이가도와과의요]|입니다|이에요|예요|인데|부터|까지|참고|참조)/;
/** 마을, 가을, 노을 and 고을 are nouns. */
const PARTICLE_AT_END = /(에서[는도]?|입니다|이에요|으로|를|(?<![마가노고])을|^[로은는에])$/;
const COUNTER = /^(년|월|번|회|호선|주년)/;
const blank = (text: string): string => ' '.repeat(text.length);

/** Whether a Korean, Japanese or Chinese word is part of an address, judged by the text on both sides of it. */
function isInsideAddress(word: string, before: string, after: string): boolean {
  if (/([/=#_+-]|_\(|%20|\/@|\/[가-힣]+:)$/.test(before)) return true;
  // A parameter's name, as in &이름=김, and a number's unit, as in /2027년.
  if (/[?&]$/.test(before) && after.startsWith('=')) return true;
  if (/[/=]\d+$/.test(before) && (COUNTER.test(word) || /^\/\S/.test(after))) return true;
  if (!/\S$/.test(before) || PARTICLE.test(word)) return false;
  const addressGoesOn = /^(\w*[/&#_+%-]\S|\?\w+=|\.(html?|pdf|jpg|png)\b)/.test(after);
  // A name that mixes scripts, as in ?q=H마트 and /비자2027후기.
  const endsMixedName = /=[A-Z]$|[/=_-][가-힣]+\w+$/.test(before);
  return addressGoesOn || endsMixedName;
}

/**
 * Korean puts particles straight after an address, so the library cannot tell where it ends. This blanks out the
 * words that stand beside an address, and keeps those inside one. Every character keeps its position.
 */
function separateFromProse(text: string): string {
  return text
    .replace(/[０-９Ａ-Ｚａ-ｚ．／：]/g, (wide) => wide.normalize('NFKC'))
    .replace(
      /[ㄱ-ㅣ\u200b\ufeff←-⇿■-◿★☆]+|[~^]+(?![\w%])|\p{Extended_Pictographic}|([,;]|[가-힣][-/])(?=https?:|www\.)/gu,
      blank,
    )
    .replace(/[가-힣ぁ-ー一-鿿]+/g, (word: string, at: number, all: string) => {
      const [before, after] = [
        all.slice(Math.max(0, at - CONTEXT), at),
        all.slice(at + word.length, at + word.length + CONTEXT),
      ];
      return isInsideAddress(word, before, after) ? word.replace(PARTICLE_AT_END, blank) : blank(word);
    });
}

export function hostOf(url: string): string {
  return /^https?:\/\/([^/?#]*)/.exec(url)?.[1] ?? '';
}

/** The web addresses in a text. With `contacts`, also email addresses and `tel:` numbers. */
export function findLinks(text: string, contacts = false): FoundLink[] {
  if (!/[.:．][\w/Ａ-ｚ+]/.test(text)) return [];
  return (linkifier.match(separateFromProse(text)) ?? []).flatMap(({ schema, raw, index, lastIndex, ...match }) => {
    const written = schema === '' ? `https://${raw}` : match.url;
    const url = written.replace(/^\w+:(\/\/[^/?#]*)?/, (start) => start.toLowerCase());
    const link = { start: index, end: lastIndex, url };
    if (!url.startsWith('http')) return contacts ? link : [];
    const host = hostOf(url);
    // A host with a letter of another alphabet may be posing as a known one, as Cyrillic а does in аpple.com.
    if (/[^\w.:à-ÿ가-힣-]/.test(host)) return [];
    // What stands before the @ of https://bank.example@other.example is not the host.
    if (text[lastIndex] === '@') return [];
    const isClear =
      schema !== '' || /^www\.|\//i.test(raw) || COMMON_ENDINGS.some((ending) => host.endsWith(`.${ending}`));
    return isClear ? link : [];
  });
}
