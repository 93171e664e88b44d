import type { Whereabouts } from '@hanin/contract/members';
import { addDays, localDay } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { get, useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { Toggle } from '@/components/form/Toggle';
import { Column, Row } from '@/components/layout/Stack';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  hasDates: ['여행 날짜가 정해졌어요', 'I know my dates'],
  tripHint: [
    '머무는 동안 열리는 모임을 먼저 보여 드려요. 날짜는 나만 볼 수 있어요.',
    'Meetups during your stay come first. Only you see the dates.',
  ],
  from: ['도착하는 날', 'First day'],
  to: ['떠나는 날', 'Last day'],
  month: ['언제쯤 이주하나요?', 'Roughly when?'],
  monthHint: ['나만 볼 수 있어요.', 'Only you see this.'],
  undecided: ['아직 몰라요', 'Not sure yet'],
});

const USUAL_TRIP_DAYS = 6;
const MONTHS_AHEAD = 24;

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
      {trip && (
        <Row style={styles.days}>
          {(['from', 'to'] as const).map((end) => (
            <Column key={end} fill>
              <Labelled label={t(end)} error={get(error, `${end}.message`)}>
                <DateInput
                  mode="date"
                  label={t(end)}
                  value={trip[end]}
                  onChange={(day) => onChange({ ...trip, [end]: day })}
                />
              </Labelled>
            </Column>
          ))}
        </Row>
      )}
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
  const { control } = useFormContext<Whereabouts>();
  const { field } = useController({ control, name: 'moveMonth' });
  return (
    <Labelled label={t('month')} hint={t('monthHint')}>
      <View style={styles.edgeToEdge}>
        <ChipStrip>
          <Chip label={t('undecided')} selected={!field.value} onPress={() => field.onChange(null)} />
          {months.map((month) => (
            <Chip
              key={month}
              label={dates.month(`${month}-01`)}
              selected={month === field.value}
              onPress={() => field.onChange(month)}
            />
          ))}
        </ChipStrip>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  edgeToEdge: { marginHorizontal: -spacing.gutter },
});
