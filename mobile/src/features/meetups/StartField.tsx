import type { NewMeetup } from '@hanin/contract/meetups';
import { addDays, isCalendarDate, wallClock, weekdayOf } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { Chip, ChipGroup } from '@/components/Chip';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { Column, Row } from '@/components/layout/Stack';
import type { NamedRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import { useNow } from '@/lib/useNow';
import { meetupStrings } from './strings';

const strings = defineStrings({
  weekday: ['매주 모이는 요일', 'Meets every'],
  start: ['시작', 'Starts'],
  from: ['이날부터 매주', 'Every week from'],
  date: ['날짜', 'Date'],
  time: ['시간', 'Time'],
});

interface Props {
  control: Control<z.input<typeof NewMeetup>, unknown, NewMeetup>;
  region: NamedRegion | undefined;
}

/** The start on the region's wall clock. A weekly group's weekday is that of its date, so the two cannot disagree. */
export function StartField({ control, region }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const now = useNow();
  const isWeekly = useWatch({ control, name: 'type' }) === 'recurring';
  const { field, fieldState } = useController({ control, name: 'startLocal' });
  useFieldSummary(control, ['startLocal'], t('start'), ({ startLocal }) => startLocal.replace('T', ' '));
  const [day = '', time = ''] = field.value.split('T');
  const setDay = (next: string): void => field.onChange(`${next}T${time}`);

  const there = wallClock(now, region?.timeZone ?? 'UTC');
  const soonest = addDays(there.slice(0, 10), time > there.slice(11) ? 0 : 1);
  const week = Array.from({ length: 7 }, (_, offset) => addDays(soonest, offset)).sort(
    (a, b) => weekdayOf(a) - weekdayOf(b),
  );

  return (
    <>
      {isWeekly && (
        <Labelled label={t('weekday')}>
          <ChipGroup>
            {week.map((each) => (
              <Chip
                key={each}
                label={dates.weekday(each)}
                selected={isCalendarDate(day) && weekdayOf(each) === weekdayOf(day)}
                onPress={() => setDay(each)}
              />
            ))}
          </ChipGroup>
        </Labelled>
      )}
      <Labelled
        label={t(isWeekly ? 'from' : 'start')}
        hint={region && tMeetup('zone', { city: region.name })}
        error={fieldState.error?.message}
      >
        <Row>
          <Column fill>
            <DateInput mode="date" label={t('date')} value={day} timeZone={region?.timeZone} onChange={setDay} />
          </Column>
          <Column fill>
            <DateInput
              mode="time"
              label={t('time')}
              value={time}
              timeZone={region?.timeZone}
              onChange={(next) => field.onChange(`${day}T${next}`)}
            />
          </Column>
        </Row>
      </Labelled>
    </>
  );
}
