import { wallClock } from '@hanin/contract/time';
import { trustRoutes, type SessionPrompt } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { memberStorage } from '@/services/member-storage';
import { trustStrings } from './strings';

const strings = defineStrings({
  rate: ['모임은 어땠나요?', 'How did it go?'],
  noShows: ['오지 않은 분이 있나요?', 'Did anyone not show up?'],
  until: ['{moment}까지', 'Until {moment}'],
  dismiss: ['건너뛰기', 'Skip'],
});

const DISMISSED_KEY = 'dismissed-session-prompts';
const DISMISSED_KEPT = 50;

function PromptCard({ prompt, onDismiss }: { prompt: SessionPrompt; onDismiss?: () => void }): ReactElement {
  const t = useStrings(strings);
  const moment = useDates().dayTime(wallClock(prompt.closesAt, prompt.timeZone));
  const { id, task } = prompt;
  return (
    <Card>
      <Column>
        <Text as="kicker" tone="accent">
          {t(task)}
        </Text>
        {onDismiss && (
          <Text as="title" numberOfLines={2}>
            {prompt.title}
          </Text>
        )}
        <Text as="detail" tone="muted">
          {t('until', { moment })}
        </Text>
      </Column>
      <Row>
        {onDismiss && <Button kind="outline" label={t('dismiss')} onPress={onDismiss} />}
        <Button
          fill
          label={useStrings(trustStrings)(task)}
          onPress={() => push(task === 'rate' ? 'RateHost' : 'NoShows', { id })}
        />
      </Row>
    </Card>
  );
}

/** Asks for ratings and no-shows while they are open. A prompt skipped elsewhere stays on its meetup's page. */
export function AfterSession({ meetupId }: { meetupId?: string }): ReactElement | null {
  const now = useNow();
  const prompts = useApi(trustRoutes.prompts, { query: { meetupId } }).data?.items ?? [];
  const [dismissed, setDismissed] = useState(() =>
    meetupId ? [] : (memberStorage.get<string[]>(DISMISSED_KEY) ?? []),
  );
  const open = prompts.filter(({ id, closesAt }) => Date.parse(closesAt) > now && !dismissed.includes(id));
  if (open.length === 0) return null;

  function dismiss(id: string): void {
    const ids = [...dismissed, id].slice(-DISMISSED_KEPT);
    setDismissed(ids);
    void memberStorage.set(DISMISSED_KEY, ids);
  }
  return (
    <Column gap="md">
      {open.map((prompt) => (
        <PromptCard key={prompt.id} prompt={prompt} onDismiss={meetupId ? undefined : () => dismiss(prompt.id)} />
      ))}
    </Column>
  );
}
