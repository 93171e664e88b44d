import type { ReactElement } from 'react';
import { useDates } from '@/i18n/dates';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { useControlStyles } from './Input';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-09` or `19:00`, with no zone. Empty when nothing is chosen. */
  value: string;
  /** The region's zone. While nothing is chosen, a phone's picker opens on the day and time there. */
  timeZone?: string;
  onChange: (value: string) => void;
}

export function wallClockOf({ mode, value }: Pick<DateInputProps, 'mode' | 'value'>): string {
  return mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`;
}

/** What `DateInput` shows, on a phone and on the web, while it is not being edited. */
export function DateFace({ mode, label, value }: Omit<DateInputProps, 'onChange'>): ReactElement {
  const dates = useDates();
  const local = wallClockOf({ mode, value });
  // While a year is being typed, a browser can report a value that is not a valid date.
  const isChosen = !Number.isNaN(Date.parse(`${local}Z`)) && local.length === 16;
  return (
    <Row style={useControlStyles().box}>
      <Text fill tone={isChosen ? 'text' : 'muted'}>
        {isChosen ? dates[mode === 'date' ? 'day' : 'time'](local) : label}
      </Text>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} tone="muted" />
    </Row>
  );
}
