import type { Whereabouts } from '@hanin/contract/members';
import type { Days } from '@hanin/contract/plans';
import { addDays, isCalendarDate, localDay } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { get, useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/Chip';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { Toggle } from '@/components/form/Toggle';
import { Column, Row } from '@/components/layout/Stack';
import { SelectChip } from '@/components/SelectChip';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import { useNow } from '@/lib/useNow';

// Each of these fields belongs inside a `FormProvider`.

const strings = defineStrings({
  hasDates: ['여행 날짜가 정해졌어요', 'I know my dates'],
  tripHint: [
    '머무는 동안 열리는 모임을 먼저 보여 드려요. 날짜는 나만 볼 수 있어요.',
    'Meetups during your stay come first. Only you see the dates.',
  ],
  days: ['날짜', 'Days'],
  from: ['도착하는 날', 'First day'],
  to: ['떠나는 날', 'Last day'],
  month: ['언제쯤 이주하나요?', 'Roughly when?'],
  monthHint: ['나만 볼 수 있어요.', 'Only you see this.'],
  undecided: ['아직 몰라요', 'Not sure yet'],
});

const USUAL_TRIP_DAYS = 6;
const MONTHS_AHEAD = 24;

interface DayInputsProps {
  days: Days;
  labels?: Days;
  errorOf: (end: keyof Days) => string | undefined;
  onChange: (days: Days) => void;
}

function DayInputs({ days, labels, errorOf, onChange }: DayInputsProps): ReactElement {
  const t = useStrings(strings);
  // A first day that passes the last takes it along, so that the second picker opens in the right month.
  const change = (end: keyof Days, day: string): void =>
    onChange(end === 'from' && isCalendarDate(day) && day > days.to ? { from: day, to: day } : { ...days, [end]: day });
  return (
    <Row style={styles.days}>
      {(['from', 'to'] as const).map((end) => {
        const label = labels?.[end] ?? t(end);
        return (
          <Column key={end} fill>
            <Labelled label={label} error={errorOf(end)}>
              <DateInput mode="date" label={label} value={days[end]} onChange={(day) => change(end, day)} />
            </Labelled>
          </Column>
        );
      })}
    </Row>
  );
}

/** The form's `from` and `to`. Their labels are those of a trip unless given. */
export function DaysFields({ labels }: Pick<DayInputsProps, 'labels'>): ReactElement {
  const { control } = useFormContext<Days>();
  const from = useController({ control, name: 'from' });
  const to = useController({ control, name: 'to' });
  useFieldSummary(control, ['from', 'to'], useStrings(strings)('days'), (days) => `${days.from} – ${days.to}`);
  return (
    <DayInputs
      labels={labels}
      days={{ from: from.field.value, to: to.field.value }}
      errorOf={(end) => (end === 'from' ? from : to).fieldState.error?.message}
      onChange={(days) => {
        from.field.onChange(days.from);
        to.field.onChange(days.to);
      }}
    />
  );
}

/** The optional `trip` of a sign-up. */
export function TripField(): ReactElement {
  const t = useStrings(strings);
  const today = localDay(useNow(), DEVICE_ZONE);
  const { control } = useFormContext<Whereabouts>();
  const {
    field: { value: trip, onChange },
    fieldState: { error },
  } = useController({ control, name: 'trip' });
  return (
    <Column gap="sm">
      <Toggle
        label={t('hasDates')}
        hint={t('tripHint')}
        value={!!trip}
        onChange={(known) => onChange(known ? { from: today, to: addDays(today, USUAL_TRIP_DAYS) } : null)}
      />
      {trip && <DayInputs days={trip} errorOf={(end) => get(error, `${end}.message`)} onChange={onChange} />}
    </Column>
  );
}

function comingMonths(today: string): string[] {
  const [year, month] = [Number(today.slice(0, 4)), Number(today.slice(5, 7))];
  return Array.from({ length: MONTHS_AHEAD }, (_, ahead) =>
    new Date(Date.UTC(year, month - 1 + ahead)).toISOString().slice(0, 7),
  );
}

export function MoveMonthField(): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const months = comingMonths(localDay(useNow(), DEVICE_ZONE));
  const { control } = useFormContext<Pick<Whereabouts, 'moveMonth'>>();
  const { field, fieldState } = useController({ control, name: 'moveMonth' });
  return (
    <Labelled label={t('month')} hint={t('monthHint')} error={fieldState.error?.message}>
      <ChipGroup>
        <SelectChip
          title={t('month')}
          noneLabel={t('undecided')}
          values={months}
          value={field.value ?? undefined}
          labelOf={(month) => dates.month(`${month}-01`)}
          onChange={(month) => field.onChange(month ?? null)}
        />
      </ChipGroup>
    </Labelled>
  );
}

const styles = StyleSheet.create({ days: { alignItems: 'flex-start' } });
