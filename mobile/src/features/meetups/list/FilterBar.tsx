import { CATEGORIES, MEETUP_TYPES, type Category, type MeetupType } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { Column } from '@/components/layout/Stack';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { meetupStrings } from '../strings';
import { CategoryChip } from './CategoryChip';
import { DateFilter, type Days } from './DateFilter';

const strings = defineStrings({ hasSpots: ['자리 있음', 'Has spots'], forMe: ['나에게 맞는 모임', 'Meant for me'] });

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
  const all = useStrings(commonStrings)('all');
  const set = (change: Filters): void => onChange({ ...value, ...change });
  const flags = offersForMe || value.forMe ? (['hasSpots', 'forMe'] as const) : (['hasSpots'] as const);
  return (
    <>
      <ChipStrip>
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            label={tMeetup(category)}
            selected={category === value.category}
            onPress={() => set({ category: category === value.category ? undefined : category })}
          />
        ))}
      </ChipStrip>
      <Column inset>
        <ChipGroup>
          <Chip label={all} selected={!value.type} onPress={() => set({ type: undefined })} />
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
        </ChipGroup>
      </Column>
    </>
  );
}
