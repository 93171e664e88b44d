import { wallClock } from '@hanin/contract/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../Touchable';
import { DateFace, wallClockOf, type DateInputProps } from './DateFace';

export function DateInput({ mode, label, value, timeZone = DEVICE_ZONE, onChange }: DateInputProps): ReactElement {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const [picked, setPicked] = useState<Date | null>(null);
  const commit = (date: Date): void =>
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));

  // The picker runs in UTC, so that the phone's own zone and daylight saving cannot shift the choice.
  function open(): void {
    const start = new Date(`${value ? wallClockOf({ mode, value }) : wallClock(new Date(), timeZone)}Z`);
    if (Platform.OS !== 'android') return setPicked(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => commit(date),
    });
  }

  return (
    <>
      <Touchable aria-label={label} onPress={open} accessibilityValue={{ text: value }}>
        <DateFace mode={mode} label={label} value={value} />
      </Touchable>
      {picked && (
        <Sheet title={label} onClose={() => setPicked(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            timeZoneName="UTC"
            value={picked}
            onValueChange={(_event, date) => setPicked(date)}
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
