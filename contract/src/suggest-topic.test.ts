import { expect, test } from 'vitest';
import { suggestTopic } from './suggest-topic';

test.each([
  ['취업 비자를 연장하려면?', 'visa'],
  ['건강보험은 어디가 좋아요', 'health'],
  ['보증인 없이 집을 구할 수 있나요?', 'housing'],
  ['비자카드 되는 곳', 'money'],
  ['어린이집 대기', 'school'],
  ['렌트카 빌리기', 'transport'],
  ['맛집 추천'.normalize('NFD'), 'food'],
  ['How do I find a JOB?', 'work'],
  ['소비자 상담은 스마트폰으로 되나요', 'other'],
])('%s is about %s', (title, topic) => {
  expect(suggestTopic(title)).toBe(topic);
});
