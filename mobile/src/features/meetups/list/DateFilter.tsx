import { addDays, localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { Sheet } from '@/components/overlays/Sheet';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  date: ['날짜', 'Date'],
  any: ['모든 날짜', 'Any day'],
  other: ['다른 날짜', 'Another day'],
});

/** Days in the region, both included. */
export interface Days {
  from?: string;
  to?: string;
}

interface Props {
  timeZone: string;
  value: Days;
  onChange: (days: Days) => void;
}

export function DateFilter({ timeZone, value: { from, to }, onChange }: Props): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);
  const week = Array.from({ length: 7 }, (_, offset) => addDays(localDay(now, timeZone), offset));
  const labelOf = (day: string): string => dates.nearDay(day, timeZone, now) ?? dates.day(day);

  const value = from === to ? from : undefined;
  const range = from && !value && `${dates.shortDay(from)} – ${to ? dates.shortDay(to) : ''}`;

  function choose(day: string | undefined): void {
    onChange({ from: day, to: day });
    setOpen(false);
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={value ? labelOf(value) : range || t('date')}
        selected={!!from}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('date')} onClose={() => setOpen(false)}>
          <ChipGroup>
            <Chip label={t('any')} selected={!from} onPress={() => choose(undefined)} />
            {week.map((day) => (
              <Chip key={day} label={labelOf(day)} selected={day === value} onPress={() => choose(day)} />
            ))}
          </ChipGroup>
          <Labelled label={t('other')}>
            <DateInput
              mode="date"
              label={t('other')}
              value={value ?? ''}
              timeZone={timeZone}
              onChange={(day) => onChange({ from: day || undefined, to: day || undefined })}
            />
          </Labelled>
        </Sheet>
      )}
    </>
  );
}
