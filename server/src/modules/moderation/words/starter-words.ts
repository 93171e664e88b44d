import type { ListedWord } from './matcher';

const REFUSED = `시발 씨발 씨팔 씨빨 ㅅㅂ ㅆㅂ 개새끼 개새기 개색기 씹새 병신 븅신 좆 지랄 미친년 미친놈 느금마 니애미
  짱깨 쪽바리 조건만남 성매매 fuck bitch asshole cunt nigger faggot`;
/** Words that start with a refused one, which no boundary can tell from it. */
const SPARED = '시발점 시발역 시발택시 시발자동차 짱깨끗';

/** Model-labelled, and short on purpose. Moderators extend it in the app. */
export const STARTER_WORDS: ListedWord[] = [
  ...REFUSED.split(/\s+/).map((word) => ({ word, kind: 'refused' as const })),
  ...SPARED.split(' ').map((word) => ({ word, kind: 'spared' as const })),
];
