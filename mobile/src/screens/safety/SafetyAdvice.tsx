import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { NextSteps } from '@/features/safety/NextSteps';
import { safetyStrings } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useParams, useSetParams } from '@/navigation/params';

const TOPICS = ['scam', 'harassment'] as const;

const strings = defineStrings({
  scam: ['사기를 당했다면', 'After a scam'],
  harassment: ['위협을 받았다면', 'After a threat'],
});

export function SafetyAdvice(): ReactElement {
  const t = useStrings(strings);
  const about = useParams<'SafetyAdvice'>().about === 'harassment' ? 'harassment' : 'scam';
  const setParams = useSetParams<'SafetyAdvice'>();
  return (
    <Screen header={<TitleBar title={useStrings(safetyStrings)('nextSteps')} />}>
      <Segments values={TOPICS} value={about} labelOf={t} onChange={(chosen) => setParams({ about: chosen })} />
      <Body>
        <NextSteps about={about} />
      </Body>
    </Screen>
  );
}
