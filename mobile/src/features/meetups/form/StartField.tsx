import { addDays, HOUR, isCalendarDate, wallClock, weekdayOf } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { NamedRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { useNow } from '@/lib/useNow';
import { meetupStrings } from '../strings';

const strings = defineStrings({
  weekday: ['매주 모이는 요일', 'Meets every'],
  start: ['시작', 'Starts'],
  from: ['이날부터 매주', 'Every week from'],
  date: ['날짜', 'Date'],
  time: ['시간', 'Time'],
  other: ['다른 시간', 'Other'],
  morning: ['{day} 오전 {hour}시', '{day} {hour} AM'],
  afternoon: ['{day} 낮 {hour}시', '{day} {hour} PM'],
  evening: ['{day} 저녁 {hour}시', '{day} {hour} PM'],
});

/** The starts that are one tap away. The first is this evening at seven, or else the next hour that leaves time to come. */
export function suggestedStarts(now: number, timeZone: string): [string, string] {
  const soon = `${wallClock(now + 2 * HOUR, timeZone).slice(0, 13)}:00`;
  const day = soon.slice(0, 10);
  const [noon, evening] = [`${day}T12:00`, `${day}T19:00`];
  return [soon > evening ? soon : evening, soon > noon ? `${addDays(day, 1)}T19:00` : noon];
}

interface Props {
  region: NamedRegion | undefined;
  /** `quick` offers a few starts as chips. `weekly` offers the weekdays, and the date then decides the weekday. */
  mode: 'quick' | 'weekly' | 'plain';
}

/** A start on the region's wall clock. */
export function StartField<Values extends FieldValues>({
  control,
  name,
  region,
  mode,
}: Props & Bound<Values>): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const now = useNow();
  const [wantsOther, setWantsOther] = useState(false);
  const { field, fieldState } = useController({ control, name });
  useFieldSummary(control, [name], t('start'), (values) => values[name].replace('T', ' '));
  const value: string = field.value;
  const [day = '', time = ''] = value.split('T');
  const timeZone = region?.timeZone ?? 'UTC';

  const suggestions = suggestedStarts(now, timeZone);
  const showsInputs = mode !== 'quick' || wantsOther || !suggestions.includes(value);
  const there = wallClock(now, timeZone);
  const soonest = addDays(there.slice(0, 10), time > there.slice(11) ? 0 : 1);
  const week = Array.from({ length: 7 }, (_, offset) => addDays(soonest, offset)).sort(
    (a, b) => weekdayOf(a) - weekdayOf(b),
  );

  function change(start: string, isOther = true): void {
    setWantsOther(isOther);
    field.onChange(start);
  }

  function labelOf(start: string): string {
    const hour = Number(start.slice(11, 13));
    const slots = { day: dates.nearDay(start, timeZone, now) ?? dates.shortDay(start), hour: hour % 12 || 12 };
    return t(hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening', slots);
  }

  const zone = region && (
    <Text as="caption" tone="muted" style={{ flexShrink: 1, maxWidth: '60%' }}>
      {tMeetup('zone', { city: region.name })}
    </Text>
  );
  return (
    <>
      {mode === 'weekly' && (
        <Labelled label={t('weekday')}>
          <ChipGroup>
            {week.map((each) => (
              <Chip
                key={each}
                label={dates.shortWeekday(each)}
                spokenLabel={dates.weekday(each)}
                selected={isCalendarDate(day) && weekdayOf(each) === weekdayOf(day)}
                onPress={() => change(`${each}T${time}`)}
              />
            ))}
          </ChipGroup>
        </Labelled>
      )}
      <Labelled label={t(mode === 'weekly' ? 'from' : 'start')} aside={zone} error={fieldState.error?.message}>
        {mode === 'quick' && (
          <ChipGroup>
            {[...suggestions].sort().map((start) => (
              <Chip
                key={start}
                label={labelOf(start)}
                selected={!showsInputs && start === value}
                onPress={() => change(start, false)}
              />
            ))}
            <Chip label={t('other')} selected={showsInputs} onPress={() => setWantsOther(true)} />
          </ChipGroup>
        )}
        {showsInputs && (
          <Row>
            <Column fill>
              <DateInput
                mode="date"
                label={t('date')}
                value={day}
                timeZone={timeZone}
                onChange={(next) => change(`${next}T${time}`)}
              />
            </Column>
            <Column fill>
              <DateInput
                mode="time"
                label={t('time')}
                value={time}
                timeZone={timeZone}
                onChange={(next) => change(`${day}T${next}`)}
              />
            </Column>
          </Row>
        )}
      </Labelled>
    </>
  );
}
