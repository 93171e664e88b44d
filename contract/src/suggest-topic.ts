import type { Topic } from './questions';

/** Model-labelled cues. The first topic that matches wins, so 취업 비자 is about visas and 건강보험 about health. */
const CUES: [Topic, RegExp][] = [
  [
    'visa',
    /(?<!소)비자(?! ?카드)|영주권|시민권|체류|워홀|워킹 ?홀리데이|블루 ?카드|안멜둥|거주 ?(등록|허가)|이민국|외국인청|여권|재류|\b(visas?|permits?|green card|citizenship|immigration|passport|anmeldung|esta|h-?1b)\b/,
  ],
  [
    'health',
    /병원|치과|소아과|내과|피부과|안과|산부인과|약국|응급실|주치의|진료|처방|접종|(건강|의료|공|사) ?보험|\b(doctors?|hospitals?|dentists?|clinics?|pharmacy|health)\b/,
  ],
  [
    'housing',
    /(^|\s)(집|방)([을이은도값\s]|구하|주인|$)|월세|전세|렌트(?!카)|임대|보증금|아파트|원룸|부동산|룸메|기숙사|이사|\b(rent|apartments?|flats?|housing|landlords?|lease|roommates?)\b/,
  ],
  [
    'money',
    /은행|계좌|송금|환전|세금|연말 ?정산|연금|신용|대출|(체크|비자) ?카드|\b(banks?|banking|tax|taxes|credit|pension|loans?|remittance)\b/,
  ],
  [
    'work',
    /취업|취직|구직|이직|직장|일자리|알바|아르바이트|인턴|면접|이력서|연봉|시급|채용|\b(jobs?|salary|interviews?|resume|internships?|hiring|career)\b/,
  ],
  [
    'school',
    /학교|대학|유학|어학|학원|유치원|어린이집|입학|학군|학비|장학금|\b(schools?|university|college|kindergarten|daycare|tuition)\b/,
  ],
  [
    'transport',
    /지하철|전철|버스|기차|택시|공항|교통|운전|면허|렌[트터]카|주차|정기권|\b(subway|metro|bus|trains?|taxi|airport|driving|parking)\b/,
  ],
  [
    'food',
    /맛집|식당|한식|(?<!스)마트|식재료|김치|김장|카페|배달|\b(restaurants?|food|grocery|groceries|kimchi|cafe)\b/,
  ],
];

/** The topic that a question's title points to. */
export function suggestTopic(title: string): Topic {
  const plain = title.normalize('NFKC').toLowerCase();
  return CUES.find(([, cue]) => cue.test(plain))?.[0] ?? 'other';
}
