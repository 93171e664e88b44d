import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const strings = defineStrings({ on: ['켜짐', 'On'], off: ['꺼짐', 'Off'] });

interface Words {
  label: string;
  hint?: string;
}

interface Props extends Words {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, error, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={error ?? hint}
      disabled={disabled}
      style={styles.row}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <Column fill>
        <Text>{label}</Text>
        {!!(error ?? hint) && (
          <Text as="detail" tone={error ? 'danger' : 'muted'}>
            {error ?? hint}
          </Text>
        )}
      </Column>
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} tone={value ? 'accent' : 'muted'} />
    </Touchable>
  );
}

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  ...words
}: Words & Bound<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const t = useStrings(strings);
  useFieldSummary(control, [name], words.label, (values) => t(values[name] ? 'on' : 'off'));
  return <Toggle {...words} value={!!field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
