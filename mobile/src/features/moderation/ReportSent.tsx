import { hasVictim } from '@hanin/contract/case-rules';
import type { HeldSubject, ReportReason } from '@hanin/contract/safety';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { confirmBlock } from '@/features/blocks/block';
import { onBlockChange } from '@/features/blocks/block-changes';
import { menuAction } from '@/features/chat/menu-action';
import { leaveRoom } from '@/features/chat/leave-room';
import { NextSteps } from '@/features/safety/NextSteps';
import { safetyStrings } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { backTo, goBack } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['신고 완료', 'Report sent'],
  thanks: [
    '알려 주셔서 고마워요. 누가 신고했는지는 상대방에게 알리지 않아요. 또 문제가 생기면 다시 신고해 주세요. 이번 신고와 함께 검토할게요.',
    'Thank you for telling us. They are not told who reported them. If something else happens, report again, and it is added to the case.',
  ],
  protect: ['나를 지키기', 'Protect yourself'],
  block: ['{name} 님 차단', 'Block {name}'],
  blockHint: [
    '차단하면 대화도 가려져요. 필요한 화면은 먼저 캡처해 두세요.',
    'A block hides your chat too, so take any screenshots first.',
  ],
  leaveMeetup: ['‘{title}’에서 나가기', 'Leave “{title}”'],
  leaveLounge: ['라운지에서 나가기', 'Leave the lounge'],
  left: ['나왔어요.', 'You have left.'],
  done: ['확인', 'Done'],
});

const canBlock = (subject: HeldSubject | undefined): boolean => !!subject?.nickname && !subject.isBlocked;

/** After a report: what to do about a scam or a threat, and the offers to block and to leave that still apply. */
export function ReportSent({ reason, subject }: { reason: ReportReason; subject?: HeldSubject }): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const [hasBlocked, setBlocked] = useState(false);
  const [leftIds, setLeftIds] = useState<string[]>([]);
  const authorId = subject?.authorId;
  useEffect(() => onBlockChange(({ userId, blocked }) => userId === authorId && setBlocked(blocked)), [authorId]);

  const offersBlock = canBlock(subject) && !hasBlocked;
  const rooms = subject?.rooms.filter(({ id }) => !leftIds.includes(id)) ?? [];
  // The screen behind this one may be the room that the member has just left.
  const close = (): void => (leftIds.length > 0 ? backTo('Chats') : goBack());
  const footer = (
    <BottomBar>
      <Button label={t('done')} onPress={close} />
    </BottomBar>
  );
  return (
    <Screen isForm header={<TitleBar modal title={t('title')} onBack={close} />} footer={footer}>
      <Body>
        <Text>{t('thanks')}</Text>
        {hasVictim(reason) && (
          <Section flush title={tSafety('nextSteps')}>
            <NextSteps about={reason} />
          </Section>
        )}
        {subject && (offersBlock || rooms.length > 0) && (
          <Section flush title={t('protect')}>
            {offersBlock && (
              <ListRow
                icon="ban-outline"
                label={t('block', { name: subject.nickname ?? '' })}
                detail={t('blockHint')}
                onPress={() => void confirmBlock({ id: subject.authorId, nickname: subject.nickname })}
              />
            )}
            {rooms.map((room) => (
              <ListRow
                key={room.id}
                icon="exit-outline"
                label={room.meetupId ? t('leaveMeetup', { title: room.title }) : t('leaveLounge')}
                onPress={menuAction(async () => {
                  if (!(await leaveRoom(room))) return;
                  setLeftIds((ids) => [...ids, room.id]);
                  toast(t('left'));
                })}
              />
            ))}
          </Section>
        )}
      </Body>
    </Screen>
  );
}
