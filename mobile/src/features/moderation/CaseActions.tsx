import { isInForce, movesFrom, type CaseAction } from '@hanin/contract/case-rules';
import type { CaseFile } from '@hanin/contract/moderation';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { BottomBar } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { openMenu } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { DecisionSheet } from './DecisionSheet';
import { moderationStrings } from './strings';

const strings = defineStrings({
  others: ['다른 조치', 'Other actions'],
  change: ['조치 바꾸기', 'Change the decision'],
  again: ['다시 결정하기', 'Decide again'],
  keep: ['지금 조치로 마무리', 'Keep the decision'],
  reopen: ['다시 열기', 'Reopen'],
  correct: ['사유나 안내 고치기', 'Correct the reason or message'],
  lead: ['함께 처리한 건 보기', 'See the case that closed this one'],
});

const ICONS: Record<CaseAction, IconName> = {
  dismiss: 'checkmark-outline',
  hide: 'eye-off-outline',
  suspend: 'time-outline',
  ban: 'ban-outline',
  uphold: 'checkmark-outline',
  reverse: 'arrow-undo-outline',
};

/** The likeliest actions have buttons, the main one first. `menu` is the button that offers all the others. */
function buttonsFor({ state, action }: CaseFile): [CaseAction | 'menu', ...(CaseAction | 'menu')[]] {
  if (state === 'open') return action ? ['menu', 'dismiss'] : ['hide', 'dismiss', 'menu'];
  if (state === 'appealed') return ['uphold', 'reverse', 'menu'];
  if (state === 'dismissed') return ['reverse'];
  return state === 'reversed' ? ['menu'] : ['menu', 'reverse'];
}

export function CaseActions({ item }: { item: CaseFile }): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  // The sheet keeps the case as it was on screen, so that the server can refuse a decision about one that has changed.
  const [chosen, setChosen] = useState<{ item: CaseFile; action: CaseAction; title: string }>();
  const { closedWithId } = item;
  if (closedWithId)
    return (
      <BottomBar>
        <Button kind="outline" label={t('lead')} onPress={() => push('CasePage', { id: closedWithId })} />
      </BottomBar>
    );

  function labelOf(action: CaseAction | 'menu'): string {
    if (action === 'menu') return t(item.state === 'reversed' ? 'again' : item.action ? 'change' : 'others');
    if (action === 'dismiss' && item.action) return t('keep');
    if (item.state === 'dismissed') return t('reopen');
    return action === item.action && isInForce(item) && item.state !== 'open' ? t('correct') : tModeration(action);
  }

  const buttons = buttonsFor(item);
  function choose(action: CaseAction | 'menu'): void {
    if (action !== 'menu') return setChosen({ item, action, title: labelOf(action) });
    const rest = (Object.keys(movesFrom(item)) as CaseAction[]).filter((each) => !buttons.includes(each));
    const items = rest.map((each) => ({
      label: labelOf(each),
      icon: ICONS[each],
      danger: each !== item.action && (each === 'suspend' || each === 'ban'),
      onPress: () => setChosen({ item, action: each, title: labelOf(each) }),
    }));
    openMenu(items, labelOf('menu'));
  }

  const [main, ...others] = buttons;
  return (
    <BottomBar>
      {others.length > 0 && (
        <Row>
          {others.map((action) => (
            <Button
              key={action}
              fill
              needsServer
              kind="outline"
              label={labelOf(action)}
              onPress={() => choose(action)}
            />
          ))}
        </Row>
      )}
      <Button needsServer label={labelOf(main)} onPress={() => choose(main)} />
      {chosen && <DecisionSheet {...chosen} onClose={() => setChosen(undefined)} />}
    </BottomBar>
  );
}
