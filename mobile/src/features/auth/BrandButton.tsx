import type { Provider } from '@hanin/contract/social';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Drawing } from '@/components/Drawing';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useScheme } from '@/theme/styles';
import { PROVIDER_MARKS } from './provider-marks';

/** Each label is one that its provider allows. */
const labels = defineStrings({
  kakao: ['카카오 로그인', 'Login with Kakao'],
  naver: ['네이버 로그인', 'Log in with Naver'],
  google: ['Google로 로그인', 'Sign in with Google'],
  apple: ['Apple로 로그인', 'Sign in with Apple'],
});

interface Colours {
  fill: string;
  text: string;
  line?: string;
}

/** The providers set these colours, so they do not come from our palette. */
const COLOURS: Record<Provider, { light: Colours; dark?: Colours }> = {
  kakao: { light: { fill: '#FEE500', text: 'rgba(0, 0, 0, 0.85)' } },
  // Naver's white button, because the text on its green one has a contrast of only 3.1:1.
  naver: { light: { fill: '#FFFFFF', text: '#1F1F1F', line: '#747775' } },
  google: {
    light: { fill: '#FFFFFF', text: '#1F1F1F', line: '#747775' },
    dark: { fill: '#131314', text: '#E3E3E3', line: '#8E918F' },
  },
  apple: { light: { fill: '#000000', text: '#FFFFFF' }, dark: { fill: '#FFFFFF', text: '#000000' } },
};

/** Kakao sets the radius. Apple and Google ask that no other provider's button is larger than theirs. */
export const BRAND_BUTTON = { height: TOUCH_TARGET, radius: 12 } as const;

export interface BrandButtonProps {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A sign-in button with the provider's mark, colours and wording. */
export function BrandButton({ provider, busy, disabled, onPress }: BrandButtonProps): ReactElement {
  const label = useStrings(labels)(provider);
  const scheme = useScheme();
  const { fill, text, line = fill } = COLOURS[provider][scheme] ?? COLOURS[provider].light;
  const mark =
    provider === 'apple' ? (
      <Icon name="logo-apple" color={text} />
    ) : (
      <Drawing svg={PROVIDER_MARKS[provider]} style={styles.mark} />
    );
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: line }]}
    >
      {busy ? <ActivityIndicator size="small" color={text} aria-hidden /> : mark}
      <Text center style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BRAND_BUTTON.height,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: BRAND_BUTTON.radius,
  },
  mark: { width: 18, height: 18 },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '500' },
});
