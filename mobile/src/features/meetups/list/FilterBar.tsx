import { MEETUP_TYPES, type Category, type MeetupType } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { defineStrings, useStrings } from '@/i18n/strings';
import { CategoryPicker } from '../CategoryPicker';
import { meetupStrings } from '../strings';
import { DateFilter, type Days } from './DateFilter';

const strings = defineStrings({ hasSpots: ['자리 있음', 'Has spots'], forMe: ['내게 맞는', 'For me'] });

export interface Filters extends Days {
  type?: MeetupType;
  category?: Category;
  hasSpots?: boolean;
  forMe?: boolean;
}

interface Props {
  value: Filters;
  timeZone: string | undefined;
  /** Some listed meetup is meant for only part of the members, so that filter would make a difference. */
  offersForMe: boolean;
  onChange: (filters: Filters) => void;
}

export function FilterBar({ value, timeZone, offersForMe, onChange }: Props): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const set = (change: Filters): void => onChange({ ...value, ...change });
  const flags = offersForMe || value.forMe ? (['hasSpots', 'forMe'] as const) : (['hasSpots'] as const);
  return (
    <>
      <CategoryPicker
        value={value.category}
        onPick={(category) => set({ category: category === value.category ? undefined : category })}
      />
      <ChipStrip>
        <FilterChips values={MEETUP_TYPES} value={value.type} labelOf={tMeetup} onChange={(type) => set({ type })} />
        {!!timeZone && <DateFilter timeZone={timeZone} value={value} onChange={set} />}
        {flags.map((flag) => (
          <Chip
            key={flag}
            label={t(flag)}
            selected={!!value[flag]}
            onPress={() => set({ [flag]: !value[flag] || undefined })}
          />
        ))}
      </ChipStrip>
    </>
  );
}
