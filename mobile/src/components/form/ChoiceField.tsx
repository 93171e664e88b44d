import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { Chip, ChipGroup } from '../Chip';
import { Labelled } from './Labelled';

interface Props<Value> {
  label: string;
  hint?: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  /** The field holds a list, and each chip toggles. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  label,
  hint,
  values,
  labelOf,
  multiple,
}: Props<Value> & Bound<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useFieldSummary(control, [name], label, (version) =>
    [version[name] ?? []]
      .flat()
      .map((each) => labelOf(each))
      .join(', '),
  );
  const chosen: Value[] = multiple ? (field.value ?? []) : [field.value];
  const choose = (value: Value): void =>
    field.onChange(multiple ? values.filter((each) => chosen.includes(each) !== (each === value)) : value);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup>
        {values.map((value) => (
          <Chip key={value} label={labelOf(value)} selected={chosen.includes(value)} onPress={() => choose(value)} />
        ))}
      </ChipGroup>
    </Labelled>
  );
}
