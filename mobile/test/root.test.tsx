import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp } from './app';

const looseTextIn = (node): string[] => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseTextIn);
};

test('no string stands outside a Text, which a phone does not allow', async () => {
  await launchApp(null, '/welcome');
  await screen.findByLabelText('이메일로 시작하기');
  expect([screen.toJSON()].flat().flatMap(looseTextIn)).toEqual([]);
});
