import { cleanText, countCharacters, type TextLimit } from '@hanin/contract/text';
import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { TOUCH_TARGET } from '@/theme/metrics';
import { Text } from '../Text';
import { Input } from './Input';
import { Labelled } from './Labelled';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** The contract's limit. It adds a counter, and never cuts what is typed. */
  limit?: TextLimit;
  /** An icon button inside the field, at its end. */
  end?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  limit,
  end,
  style,
  ...rest
}: Props & Bound<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  useFieldSummary(control, [name], label, (values) => values[name]);
  const text: string = value ?? '';
  const count = limit ? countCharacters(cleanText(text, limit.multiline ?? false)) : 0;
  const counter = limit && (
    <Text as="caption" tone={count > limit.max ? 'danger' : 'muted'}>
      {count} / {limit.max}
    </Text>
  );
  return (
    <Labelled label={label} hint={hint} error={error?.message} aside={counter}>
      <View>
        <Input
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          multiline={limit?.multiline}
          invalid={!!error}
          style={[!!end && styles.beforeEnd, style]}
          {...rest}
        />
        {end && <View style={styles.end}>{end}</View>}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  beforeEnd: { paddingRight: TOUCH_TARGET },
  end: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
