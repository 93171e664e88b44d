import type { ReactElement } from 'react';
import { Section } from '@/components/layout/Section';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import type { Target } from '@/navigation/types';

interface Props {
  title: string;
  /** The whole list. */
  more: Target;
  children: ReactElement[];
}

/** The first few rows of a list, as a section. Without rows it draws nothing. */
export function Preview({ title, more, children }: Props): ReactElement | null {
  const t = useStrings(commonStrings);
  if (children.length === 0) return null;
  return (
    <Section flush title={title} action={{ label: t('more'), onPress: () => push(...more) }}>
      {children}
    </Section>
  );
}

/** An item shows once on Home, in the most particular section that has it. */
export function without<Item extends { id: string }>(items: Item[], shown: Item[]): Item[] {
  return items.filter(({ id }) => !shown.some((other) => other.id === id));
}
