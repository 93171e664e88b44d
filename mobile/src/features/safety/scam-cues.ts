import { foldText, withoutInvisible } from '@hanin/contract/text';

const MESSENGER =
  '카톡|카카오톡?|바이버|(?<!온|오프|가이드|데드|인|아이)라인|위챗|왓츠앱|와츠앱|잘로|(?<!호|모|피스)텔레(?!비전)';

/**
 * Signs of the scams that Korean consular notices describe, matched in text without its spaces.
 * They are everyday words too, so they only add a warning. `.{0,2}` leaves room for a particle: 보증금을 먼저.
 */
const CUES = {
  exchange: /환전|원화.{0,3}교환|수수료.{0,2}없이/,
  deposit:
    /선입금|선송금|(보증금|계약금|예약금|디파짓|입금|송금|zelle|venmo|paypal|페이팔).{0,2}먼저|먼저(입금|송금)|열쇠.{0,2}(우편|택배)|(신분증|여권).{0,2}사[진본].{0,4}보내|신분증.{0,2}사진|deposit(first|before)|westernunion/,
  job: /고수익|소개비|항공권.{0,2}제공|영주권.{0,2}보장/,
  parcel: /대리.{0,2}운반|수고비/,
  checkout:
    /안전결제|인증번호|결제링크|verificationcode|(기프트카드|상품권).{0,6}(코드|핀?번호)|(페이팔|paypal).{0,2}(친구|friends)/,
  officials: /대사관|영사관|검찰/,
  messenger: new RegExp(
    [
      '텔레그램|telegram|오픈(채팅|카톡|톡)|옾[챗톡]|카톡(주세요|해|하세요)',
      `(${MESSENGER}|whatsapp|wechat|kakao(talk)?|(?<!on|off|dead|air)line)(아이디|id|:|@|친?추|으?로.{0,4}(연락|문의|오세|와|주세|얘기|이야기|대화|넘어|옮|보내))`,
      `(연락|문의)[은는:]?(${MESSENGER})|(카톡|위챗)[은는]?[a-z][a-z\\d_.]{3}|${foldText('ㅋㅌ')}(아이디|id|:|으?로|주세요)`,
      '(on|via)(whatsapp|wechat|kakao|viber|zalo)|open\\.kakao\\.com|(t|wa|line)\\.me/',
    ].join('|'),
  ),
};

export type Scam = keyof typeof CUES | 'account';

const BANK_WORD =
  /계좌|입금|송금|이체|예금주|은행|뱅크|국민|신한|농협|카뱅|토스|우체국|(우리|하나|기업) ?\d|bank|account|acct|routing|bsb|sort code|konto/;
const IBAN = /\b[a-z]{2}\d\d ?[a-z\d]{4}(?: ?\d){9,26}/;
const LONG_NUMBER = /\+?\d(?:(?: ?- ?|[ .])?\d){7,}/g;
const PHONE_OR_DATE =
  /^\+|^01[5-7]\d\D+\d{7,8}$|^\d{3}\D+\d{3}\D+\d{4}$|^20\d\d\D\d\d?\D\d\d?(\D|$)|^\d\d?\.\d\d?\.20\d\d|(\D000)+$/;
/** Korean banks group an account's digits like this, and no phone number or date does. */
const KOREAN_ACCOUNT =
  /(^|[^\w/=-])([1-9]\d{2,3}-\d{2,3}-\d{6,7}|\d{6}-\d\d-\d{6}|\d{3}-\d{6}-\d{5}|3\d\d-\d{4}-\d{4}-\d\d)(?![\w-])/;

/** Most countries' phone numbers have ten or eleven digits and start with 0, however they are grouped. */
const isPhoneOrDate = (number: string): boolean =>
  PHONE_OR_DATE.test(number) || /^0\d{9,10}$/.test(number.replace(/\D/g, ''));

function hasAccountNumber(text: string): boolean {
  const plain = withoutInvisible(text).normalize('NFKC').toLowerCase();
  if (IBAN.test(plain) || KOREAN_ACCOUNT.test(plain)) return true;
  return BANK_WORD.test(plain) && (plain.match(LONG_NUMBER) ?? []).some((number) => !isPhoneOrDate(number));
}

export function scamsIn(text: string): Scam[] {
  let folded = '';
  // A cue that starts on the last syllable of a longer word is there by chance, as 고수익 is in 그리고 수익.
  const lastSyllables = new Set<number>();
  for (const word of text.split(/\s+/).map(foldText)) {
    folded += word;
    if (/[가-힣]{2}$/.test(word)) lastSyllables.add(folded.length - 1);
  }
  const hasCue = (cue: RegExp): boolean =>
    [...folded.matchAll(new RegExp(cue, 'g'))].some(({ index }) => !lastSyllables.has(index));
  const found = Object.entries(CUES).flatMap(([scam, cue]) => (hasCue(cue) ? (scam as Scam) : []));
  return hasAccountNumber(text) ? ['account', ...found] : found;
}
