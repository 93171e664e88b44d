import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '@/theme/styles';
import { BRAND_BUTTON, type BrandButtonProps } from './BrandButton';

/** The system's own button, which App Review expects. It starts the same browser sign-in as on other platforms. */
export function AppleButton({ disabled, onPress }: BrandButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={BRAND_BUTTON.radius}
      aria-disabled={disabled}
      onPress={() => !disabled && onPress()}
      style={[styles.button, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BRAND_BUTTON.height },
  disabled: { opacity: 0.45 },
});
