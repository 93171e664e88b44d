import { scamsIn } from './scam-cues';

test.each([
  ['혹시 유로 환전도 가능하세요?', ['exchange']],
  ['보증금을 먼저 보내시면 열쇠는 우편으로 드려요', ['deposit']],
  ['고 수 익 알바, 항공권도 제공', ['job']],
  ['가방 하나만, 수고비 드려요', ['parcel']],
  ['텔레\u200b그램으로 오세요'.normalize('NFD'), ['messenger']],
  ['영사관입니다. 인증번호 알려 주세요', ['checkout', 'officials']],
  ['국민 000000-00-123456 으로 보내 주세요', ['account']],
  ['계좌 ０００１２３４５６７８９', ['account']],
  ['DE00 1234 5678 9012 3456 78', ['account']],
  ['BSB 000-000 account 12345678', ['account']],
  ['카톡으로 연락 주세요', ['messenger']],
  ['라인 아이디 sample', ['messenger']],
  ['Message me on WhatsApp', ['messenger']],
  ['https://open.kakao.com/o/sample', ['messenger']],
  ['은행 앞에서 2027-03-01 19:00, 010-0000-1234', []],
  ['온라인으로 문의하세요. Deadline: Friday', []],
  ['은행 대출 150.000.000', []],
  ['토요일에 봬요 ㅋㅋ', []],
])('%s', (text, scams) => expect(scamsIn(text)).toEqual(scams));
