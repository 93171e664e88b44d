import type { ReactElement } from 'react';
import { Chip } from './Chip';

interface Props<Value> {
  values: readonly Value[];
  value: Value | undefined;
  labelOf: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** A filter on one value, or on none: a tap on the chosen chip clears it. It belongs in a `ChipStrip`. */
export function FilterChips<Value extends string>({ values, value, labelOf, onChange }: Props<Value>): ReactElement[] {
  return values.map((each) => (
    <Chip
      key={each}
      label={labelOf(each)}
      selected={each === value}
      onPress={() => onChange(each === value ? undefined : each)}
    />
  ));
}
