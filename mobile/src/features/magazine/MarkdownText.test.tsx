import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { MarkdownText } from './MarkdownText';

const UPLOAD = '/media/0b9c5c0e-6f0a-4c57-9d53-1d1f0c9a7e11.jpg';

test.each([
  ['**"인용"**은', '"인용"'],
  ['**안멜둥(Anmeldung)**을 해요', '안멜둥(Anmeldung)'],
  ['세금은**(19%)**예요', '(19%)'],
  ['**주의:**3일', '주의:'],
  ['**50%**off', '50%'],
  ['A**(필수)**B', '(필수)'],
])('%s is bold beside a particle', (source, bold) => {
  render(<MarkdownText source={source} />);
  expect(screen.getByText(bold)).toHaveStyle({ fontWeight: 'bold' });
  expect(screen.queryByText(/\*/)).toBeNull();
});

test('HTML stays text, and only a web address, phone number or email address becomes a link', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(
    <MarkdownText
      source={`<b>굵게</b>\n\n[전화](tel:110) <sms:110> [파일](${UPLOAD}) [안내](https://example.com/a) [메일](mailto:kim@example.com) www.example.com에서`}
    />,
  );
  expect(screen.getByText('<b>굵게</b>')).toBeOnTheScreen();
  for (const link of screen.getAllByRole('link')) fireEvent.press(link);
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:110',
    'https://example.com/a',
    'mailto:kim@example.com',
    'https://www.example.com',
  ]);
});

test.each([
  ['2027. 3. 1. 개강', '2027. 3. 1. 개강'],
  ['- 2027. 3. 1. 개강', '2027. 3. 1. 개강'],
  ['1. 2027. 3. 1. 개강', '2027. 3. 1. 개강'],
  ['3. 1.(월) 개강', '3. 1.(월) 개강'],
  ['1. 3.5유로', '3.5유로'],
  ['안녕하세요~~^^ 반가워요~~', '안녕하세요~~^^ 반가워요~~'],
  ['2027.  3.  1. 개강', '2027. 3. 1. 개강'],
  ['당첨자: 김**, 이**', '당첨자: 김**, 이**'],
  ['~~50€~~30€', '50€'],
])('%s shows %s in one piece', (source, shown) => {
  render(<MarkdownText source={source} />);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test("an upload is drawn, and another site's image is only described", () => {
  render(<MarkdownText source={`![광장](${UPLOAD})\n\n![바깥 사진](https://example.com/a.png)`} />);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain(UPLOAD);
  expect(screen.getByText('바깥 사진')).toBeOnTheScreen();
});
