import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppleButton } from './AppleButton';

jest.mock('expo-apple-authentication', () => {
  const { Pressable } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => <Pressable aria-label="system button" onPress={onPress} />,
  };
});

test("iOS shows the system's Apple button and Android ours, and neither works while disabled", async () => {
  const onPress = jest.fn();
  for (const disabled of [true, false]) {
    await render(<AppleButton provider="apple" busy={false} disabled={disabled} onPress={() => onPress(disabled)} />);
    await fireEvent.press(await screen.findByLabelText(Platform.OS === 'ios' ? 'system button' : 'Apple로 로그인'));
  }
  expect(onPress.mock.calls).toEqual([[false]]);
});
