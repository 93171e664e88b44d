import { TOPICS, type Topic } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { useStrings } from '@/i18n/strings';
import { questionStrings } from './strings';

interface Props {
  value?: Topic;
  onChange: (topic?: Topic) => void;
  first?: boolean;
}

/** A filter on one topic, or on none. */
export function TopicChips({ value, onChange, first }: Props): ReactElement {
  const t = useStrings(questionStrings);
  return (
    <ChipStrip first={first}>
      <FilterChips values={TOPICS} value={value} labelOf={t} onChange={onChange} />
    </ChipStrip>
  );
}
