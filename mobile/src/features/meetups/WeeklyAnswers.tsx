import type { ReactElement } from 'react';
import { Section } from '@/components/layout/Section';
import { defineStrings, useStrings } from '@/i18n/strings';
import { SessionRow } from './SessionRow';
import { useSessionsToAnswer } from './sessions';

const strings = defineStrings({ title: ['이번 주 정기 모임', 'Your groups this week'] });

/** For Home: the member's weekly sessions of the next seven days, each with its answer. */
export function WeeklyAnswers(): ReactElement | null {
  const title = useStrings(strings)('title');
  const sessions = useSessionsToAnswer();
  if (sessions.length === 0) return null;
  return (
    <Section flush title={title}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} withTitle />
      ))}
    </Section>
  );
}
