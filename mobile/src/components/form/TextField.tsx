import { cleanText, countCharacters, type TextLimit } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Bound } from '@/lib/forms';
import { Text } from '../Text';
import { Input } from './Input';
import { Labelled } from './Labelled';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  /** The contract's limit. It adds a counter, and never cuts what is typed. */
  limit?: TextLimit;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  limit,
  ...rest
}: Props & Bound<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? '';
  const count = limit ? countCharacters(cleanText(text, limit.multiline ?? false)) : 0;
  const counter = limit && (
    <Text as="caption" tone={count > limit.max ? 'danger' : 'muted'}>
      {count} / {limit.max}
    </Text>
  );
  return (
    <Labelled label={label} hint={hint} error={error?.message} aside={counter}>
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline={limit?.multiline}
        invalid={!!error}
        {...rest}
      />
    </Labelled>
  );
}
