import { TRANSITIONS, type CaseAction, type CaseFile } from '@hanin/contract/moderation';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useStrings } from '@/i18n/strings';
import { DecisionSheet } from './DecisionSheet';
import { moderationStrings } from './strings';

/** The decisions that a case is open to, two to a row. */
export function CaseActions({ item }: { item: CaseFile }): ReactElement | null {
  const t = useStrings(moderationStrings);
  const [chosen, setChosen] = useState<CaseAction>();
  const actions = Object.keys(TRANSITIONS[item.state]) as CaseAction[];
  if (item.isOwn || actions.length === 0) return null;
  return (
    <BottomBar>
      {[actions.slice(0, 2), actions.slice(2)]
        .filter((row) => row.length > 0)
        .map((row) => (
          <Row key={row[0]}>
            {row.map((action) => (
              <Button
                key={action}
                fill
                needsServer
                kind={action === 'suspend' || action === 'ban' ? 'danger' : 'outline'}
                label={t(action)}
                onPress={() => setChosen(action)}
              />
            ))}
          </Row>
        ))}
      {chosen && <DecisionSheet item={item} action={chosen} onClose={() => setChosen(undefined)} />}
    </BottomBar>
  );
}
