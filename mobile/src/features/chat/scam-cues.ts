import { foldText } from '@hanin/contract/text';

/** Words from scams that Korean consular notices describe. They are everyday words too, so they only add a warning. */
const CUES = {
  exchange: ['환전', '수수료 없이'],
  deposit: ['선입금', '보증금 먼저', '열쇠 우편', '신분증 사진'],
  job: ['고수익', '소개비', '항공권 제공', '영주권 보장'],
  parcel: ['대리 운반', '수고비'],
  checkout: ['텔레그램', '안전결제', '인증번호'],
  officials: ['대사관', '영사관', '검찰'],
};

export type Scam = keyof typeof CUES;

// A particle or two may stand between the words of a cue: 보증금을 먼저, 열쇠는 우편으로.
const PATTERNS = Object.entries(CUES).map(([scam, cues]) => ({
  scam: scam as Scam,
  pattern: new RegExp(cues.map((cue) => cue.replace(' ', '.{0,2}')).join('|')),
}));

export function scamsIn(text: string): Scam[] {
  const folded = foldText(text);
  return PATTERNS.filter(({ pattern }) => pattern.test(folded)).map(({ scam }) => scam);
}
