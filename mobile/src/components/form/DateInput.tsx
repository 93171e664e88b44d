import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useControlStyles } from './Input';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-09` or `19:00`, with no zone. Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ mode, label, value, onChange }: DateInputProps): ReactElement {
  const t = useStrings(commonStrings);
  const dates = useDates();
  const language = useLanguage();
  const styles = useControlStyles();
  const [picked, setPicked] = useState<Date | null>(null);
  const local = mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`;
  const commit = (date: Date): void =>
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));

  // The picker runs in UTC, so that the phone's own zone and daylight saving cannot shift the choice.
  function open(): void {
    const start = value ? new Date(`${local}Z`) : new Date();
    if (Platform.OS !== 'android') return setPicked(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: 'UTC',
      onChange: ({ type }, date) => type === 'set' && date && commit(date),
    });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={open} style={styles.box}>
        <Text tone={value ? 'text' : 'muted'}>{value ? dates[mode === 'date' ? 'day' : 'time'](local) : label}</Text>
      </Touchable>
      {picked && (
        <Sheet title={label} onClose={() => setPicked(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            timeZoneName="UTC"
            value={picked}
            onChange={(_event, date) => date && setPicked(date)}
          />
          <Button
            label={t('save')}
            onPress={() => {
              commit(picked);
              setPicked(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
