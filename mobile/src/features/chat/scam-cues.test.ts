import { scamsIn } from './scam-cues';

test.each([
  ['혹시 유로 환전도 가능하세요?', ['exchange']],
  ['보증금을 먼저 보내시면 열쇠는 우편으로 드려요', ['deposit']],
  ['고 수 익 알바, 항공권도 제공', ['job']],
  ['가방 하나만, 수고비 드려요', ['parcel']],
  ['텔레\u200b그램으로 오세요'.normalize('NFD'), ['checkout']],
  ['영사관입니다. 인증번호 알려 주세요', ['checkout', 'officials']],
  ['토요일에 봬요 ㅋㅋ', []],
])('%s', (text, scams) => expect(scamsIn(text)).toEqual(scams));
