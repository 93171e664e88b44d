import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet, Text as NativeText, type TextStyle } from 'react-native';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { findLinks, hostOf, type FoundLink } from '@/lib/links';
import { closePopup, confirm, toast } from './overlays/store';
import { Text } from './Text';

const strings = defineStrings({
  leaving: [
    '이 외부 사이트로 이동해요. 비밀번호나 결제 정보를 요구하면 조심하세요.',
    'This link leaves the app. Be wary if the site asks for a password or a payment.',
  ],
  open: ['열기', 'Open'],
  cannotOpen: ['이 기기에서는 열 수 없는 링크예요.', 'This device cannot open that link.'],
});

export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => toast(stringsNow(strings)('cannotOpen')));
}

async function showHostThenOpen(url: string): Promise<void> {
  const t = stringsNow(strings);
  if (await confirm({ title: hostOf(url), message: t('leaving'), confirmLabel: t('open') })) openOutside(url);
}

/** The children of a `Text`, in which the links are underlined and can be pressed. */
export function withLinks(
  text: string,
  links: FoundLink[],
  onPress: (url: string) => void,
  style?: TextStyle,
): ReactNode[] {
  const parts = links.flatMap(({ start, end, url }, index) => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <NativeText key={start} role="link" style={[styles.link, style]} onPress={() => onPress(url)}>
      {text.slice(start, end)}
    </NativeText>,
  ]);
  return [...parts, text.slice(links.at(-1)?.end ?? 0)];
}

interface Props extends ComponentProps<typeof Text> {
  text: string;
  /** For text in a sheet, which must close before the question opens: iOS shows one modal at a time. */
  closeSheet?: () => void;
}

/** Text that a member wrote. A web address in it is a link, which shows its host before it opens. */
export function LinkedText({ text, closeSheet, ...rest }: Props): ReactElement {
  function press(url: string): void {
    if (!closeSheet) return void showHostThenOpen(url);
    closeSheet();
    closePopup(() => void showHostThenOpen(url));
  }
  return <Text {...rest}>{withLinks(text, findLinks(text), press)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
