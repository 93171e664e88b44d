import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stack';
import { Input } from './Input';
import { Labelled } from './Labelled';

const strings = defineStrings({
  less: ['{label} 줄이기', 'Decrease {label}'],
  more: ['{label} 늘리기', 'Increase {label}'],
});

interface Props {
  label: string;
  hint?: string;
  range: { min: number; max: number };
}

/** A whole number that can be stepped or typed. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  range,
}: Props & Bound<Values>): ReactElement {
  const t = useStrings(strings);
  const { field, fieldState } = useController({ control, name });
  useFieldSummary(control, [name], label, (values) => values[name]);
  const value: number = field.value;
  const step = (by: number): void => field.onChange(Math.min(range.max, Math.max(range.min, value + by)));
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <IconButton
          icon="remove-circle-outline"
          size={28}
          label={t('less', { label })}
          disabled={value <= range.min}
          onPress={() => step(-1)}
        />
        <Input
          aria-label={label}
          inputMode="numeric"
          value={value ? String(value) : ''}
          onChangeText={(text) => field.onChange(Number(text.replace(/\D/g, '')))}
          style={styles.number}
        />
        <IconButton
          icon="add-circle-outline"
          size={28}
          label={t('more', { label })}
          disabled={value >= range.max}
          onPress={() => step(1)}
        />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ number: { width: 72, textAlign: 'center' } });
