import type { ReactElement } from 'react';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import type { DateInputProps } from './DateInput';

export function DateInput({ mode, label, value, onChange }: DateInputProps): ReactElement {
  const palette = usePalette();
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    minHeight: 48,
    padding: `0 ${space.md}px`,
    border: `1px solid ${palette.outline}`,
    borderRadius: radius.control,
    background: palette.card,
    color: palette.text,
    font: '16px system-ui, sans-serif',
  } as const;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
