import { CATEGORIES, MEETUP_TYPES, type Category, type MeetupType } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { Segments } from '@/components/Segments';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { DateFilter } from './DateFilter';
import { meetupStrings } from './strings';

const strings = defineStrings({
  hasSpots: ['자리 있음', 'Has spots'],
  forMe: ['{standing} 환영', 'Meant for me'],
});

const TYPES = ['all', ...MEETUP_TYPES] as const;

export interface Filters {
  type?: MeetupType;
  category?: Category;
  date?: string;
  hasSpots?: boolean;
  forMe?: boolean;
}

export function FilterBar({ value, onChange }: { value: Filters; onChange: (filters: Filters) => void }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tCommon = useStrings(commonStrings);
  const { currentRegionId, standing } = useMe();
  const region = useRegion(currentRegionId);
  const slots = { standing: useStrings(memberStrings)(standing) };
  const set = (change: Filters): void => onChange({ ...value, ...change });
  return (
    <>
      <Segments
        values={TYPES}
        value={value.type ?? 'all'}
        onChange={(type) => set({ type: type === 'all' ? undefined : type })}
        labelOf={(each) => (each === 'all' ? tCommon('all') : tMeetup(each))}
      />
      <ChipStrip>
        {region && <DateFilter timeZone={region.timeZone} value={value.date} onChange={(date) => set({ date })} />}
        <FilterChips
          values={CATEGORIES}
          value={value.category}
          labelOf={tMeetup}
          onChange={(category) => set({ category })}
        />
        {(['hasSpots', 'forMe'] as const).map((flag) => (
          <Chip
            key={flag}
            label={t(flag, slots)}
            selected={!!value[flag]}
            onPress={() => set({ [flag]: !value[flag] || undefined })}
          />
        ))}
      </ChipStrip>
    </>
  );
}
