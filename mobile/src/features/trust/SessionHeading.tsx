import { wallClock } from '@hanin/contract/time';
import type { PastSession } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({ ended: ['{moment}에 끝난 모임', 'Ended {moment}'] });

export function SessionHeading({ session }: { session: PastSession }): ReactElement {
  const moment = useDates().dayTime(wallClock(session.endedAt, session.timeZone));
  return (
    <Column>
      <Text as="headline">{session.title}</Text>
      <Text as="detail" tone="muted">
        {useStrings(strings)('ended', { moment })}
      </Text>
    </Column>
  );
}
