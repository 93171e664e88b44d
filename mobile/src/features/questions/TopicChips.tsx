import { TOPICS, type Topic } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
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
      {TOPICS.map((topic) => (
        <Chip
          key={topic}
          label={t(topic)}
          selected={topic === value}
          onPress={() => onChange(topic === value ? undefined : topic)}
        />
      ))}
    </ChipStrip>
  );
}
