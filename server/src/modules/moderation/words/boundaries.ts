// Decides whether letters that spell a filtered word are that word, or only happen to meet inside other words.

/** The letters as they were written, with the text on both sides. */
export interface Occurrence {
  /** The filtered word or phrase. */
  word: string;
  before: string;
  written: string;
  after: string;
}

/** Exclamations and modifiers, which are often written onto the front of another word. */
const LEAD_INS =
  '아|야|와|어|하|이런|저런|너|개|쌍|존나|진짜|정말|완전|미친|에이|아오|아니|그냥|걍|뭐|왜|넌|[이그저]거|오늘|불법|온라인';
/** Particles, verb endings and words for a person, which are written onto the end of one. */
const ENDINGS =
  '[이가은는을를도만의에아야들임]|[다네냐]|이[다네냐야지고라나]|인가|으?로|놈|년|새끼|새기|같[가-힣]+|[하한할해했합][가-힣]*|입니다|요|뭐|아[님니닌냐][가-힣]*';

const AFTER_LEAD_IN = new RegExp(`(^|[^가-힣])(${LEAD_INS}){0,3}$`);
const AFTER_SEPARATE_LEAD_IN = new RegExp(`(^|[^가-힣])(${LEAD_INS}|이|저|그){1,3} $`);
/** 아요 ends a verb, as in 상추씨팔아요, and never follows a noun. */
const BEFORE_ENDING = new RegExp(`^(?!아요)(${ENDINGS}){0,3}(?![가-힣])`);

/** Syllables that belong to what comes before them: 10시, 세 개, 운동 시 ("when exercising"), 민수 씨. */
const DEPENDENT = /^[시씨개병년분성]/;
const COUNTER = /^[시개병년분]/;
const AFTER_NUMBER = /(\d|(^|[^가-힣]|오전|오후|아침|저녁|새벽|밤)열?(한|두|세|네|다섯|여섯|일곱|여덟|아홉|열|몇)) ?$/;
/** 시 and 성 end many two-syllable nouns (택시, 역시, 화성), unless the syllable before is a word by itself. */
const ENDS_SHORT_NOUN =
  /(^|[^가-힣])(?![이그저나난내네니걔쟤얘또참좀헐허앗악앜엌엥에오우윽응음흠휴캬크왕핵씹])[가-힣][시성]$/;
/** 발 after a place means "leaving from": 뉴욕시발 버스. */
const DEPARTURE = /발 ?(기차|열차|버스|비행기|항공|직항|페리)/;

/** The sixty years of the traditional calendar, one of which is spelled like an insult. */
const YEAR_NAME = /^[갑을병정무기경신임계][자축인묘진사오미신유술해] ?년(?![아들])/;
const ABOUT_YEARS = /(18|19|20)\d\d|[년월일] ?생(?!각)|태어|출생|띠|새해|사주|年/;

/** What separates words in ordinary writing. Any other character inside a word was put there to disguise it. */
const SEPARATOR = /[\s,.:;/·()[\]?]/;
const GAPS = /[^\p{L}\p{N}]+/u;

function isKoreanWord({ word, before, written, after }: Occurrence): boolean {
  const namesPerson = /^(놈|년|새끼|아(?![가-힣]))/.test(after);
  const startsWord = AFTER_LEAD_IN.test(before);
  const endsWord = BEFORE_ENDING.test(after);

  // A number excuses a word that is written whole only if they make a time of departure: 10시발, but not 2병신.
  const mayBeCounted = word.startsWith('시') || written !== word || !endsWord;
  if (!namesPerson && mayBeCounted && COUNTER.test(word) && AFTER_NUMBER.test(before)) return false;
  if (YEAR_NAME.test(written + after) && ABOUT_YEARS.test(before + after)) return false;
  const endsOtherWord =
    ENDS_SHORT_NOUN.test(before + word.charAt(0)) || DEPARTURE.test(word.slice(-1) + after.slice(0, 4));
  if (!namesPerson && !startsWord && written === word && endsOtherWord) return false;

  // Korean joins words freely (불법도박, 도박사이트), so one boundary is enough. Only two syllables meet by chance often.
  if (!SEPARATOR.test(written)) return startsWord || endsWord || word.length !== 2;

  const pieces = written.split(GAPS);
  const followsWord = /[가-힣a-z] $/.test(before) && !AFTER_SEPARATE_LEAD_IN.test(before);
  if (followsWord && DEPENDENT.test(word) && /^.,? \S+$/.test(written) && !namesPerson) return false;
  return startsWord && (endsWord || (pieces.at(-1) ?? '').length > 1);
}

function isAlphabeticWord({ word, before, written, after }: Occurrence): boolean {
  const startsWord = /(^|[^a-z])(mother|dumb|bull)?$/.test(before);
  const endsWord = /^(e?s|ed|ers?|ing?|y|you|off|head|face|tard|wit)?(?![a-z])/.test(after) || after.startsWith(word);
  // One space makes two words ("pen is"), but several make a disguise ("f u c k").
  const isTwoWords = !word.includes(' ') && /^[a-z]+[,.]? [a-z]+$/.test(written);
  return startsWord && endsWord && !isTwoWords;
}

export function isWordItself(occurrence: Occurrence): boolean {
  return /^[가-힣]/.test(occurrence.word) ? isKoreanWord(occurrence) : isAlphabeticWord(occurrence);
}
