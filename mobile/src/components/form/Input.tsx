import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/styles';

export function Input({
  invalid,
  style,
  ...rest
}: TextInputProps & { invalid?: boolean; ref?: Ref<TextInputInstance> }): ReactElement {
  const styles = useControlStyles();
  return (
    <TextInput
      placeholderTextColor={usePalette().muted}
      style={[styles.box, styles.text, rest.multiline && styles.tall, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

export const useControlStyles = themedStyles((palette) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  // Below 16 px, Safari on iPhone zooms the page on focus.
  text: { fontSize: 16, color: palette.text },
  tall: { minHeight: 112, lineHeight: 24, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
}));
