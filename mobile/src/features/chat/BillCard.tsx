import { billRoutes } from '@hanin/contract/bills';
import type { Bill, Message, Share } from '@hanin/contract/messages';
import { formatPrice } from '@hanin/contract/prices';
import { use, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { CardHeading } from './CardHeading';
import { useChatClient } from './ChatProvider';
import { RoomContext } from './room-context';
import { billProgress, chatStrings } from './wording';
import { useLanguage } from '@/i18n/language';

/** A longer bill shows the rest on a tap. */
const SHARES_SHOWN = 5;
const TONES = { owed: 'muted', sent: 'amber', confirmed: 'accent' } as const;

const strings = defineStrings({
  owed: ['송금 전', 'Not sent yet'],
  sent: ['확인 기다리는 중', 'Sent, not confirmed'],
  confirmed: ['완료', 'Settled'],
  collector: ['받는 사람', 'Collecting'],
  markSent: ['보냈어요', 'I sent it'],
  confirm: ['받았어요', 'Received'],
  undo: ['되돌리기', 'Undo'],
  all: ['{count}명 모두 보기', 'Show all {count}'],
});

function ShareRow({ message, share, currency }: { message: Message; share: Share; currency: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const { userId: myId, timelines } = useChatClient();
  const { canWrite } = use(RoomContext);
  const mark = useAction(billRoutes.mark, { onDone: (changed) => timelines.change(changed) });
  const { userId, state } = share;
  const name = share.member?.nickname ?? tChat('unnamed');
  const isCollectors = userId === message.senderId;

  function nextStep(): [label: string, state: Share['state']] | undefined {
    if (isCollectors || !canWrite) return undefined;
    if (message.senderId === myId) return state === 'confirmed' ? [t('undo'), 'owed'] : [t('confirm'), 'confirmed'];
    if (userId !== myId || state === 'confirmed') return undefined;
    return state === 'sent' ? [t('undo'), 'owed'] : [t('markSent'), 'sent'];
  }
  const [label, next] = nextStep() ?? [];
  const isDue = next === 'sent' || (next === 'confirmed' && state === 'sent');
  return (
    <Row wrap style={styles.share}>
      <View style={styles.words}>
        <Text as="detail">{`${name} · ${formatPrice(share.amount, currency)}`}</Text>
        <Text as="caption" tone={TONES[state]}>
          {t(isCollectors ? 'collector' : state)}
        </Text>
      </View>
      {!!label && next && (
        <Button
          small
          needsServer
          kind={isDue ? 'primary' : next === 'owed' ? 'quiet' : 'outline'}
          label={label}
          spokenLabel={userId === myId ? label : `${name}: ${label}`}
          busy={mark.isPending}
          onPress={() => mark.mutate({ params: { id: message.id, userId }, body: { state: next } })}
        />
      )}
    </Row>
  );
}

export function BillCard({
  message,
  bill,
  onMenu,
}: {
  message: Message;
  bill: Bill;
  onMenu: () => void;
}): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const language = useLanguage();
  const { userId } = useChatClient();
  const [showsAll, setShowsAll] = useState(bill.shares.length <= SHARES_SHOWN);
  const mineFirst = [...bill.shares].sort((a, b) => Number(b.userId === userId) - Number(a.userId === userId));
  return (
    <>
      <CardHeading
        kicker={billProgress(bill, language)}
        title={formatPrice(bill.amount, bill.currency)}
        onMenu={onMenu}
      />
      {!!message.text && <LinkedText as="detail" selectable text={message.text} />}
      <View style={styles.shares}>
        {(showsAll ? mineFirst : mineFirst.slice(0, SHARES_SHOWN - 1)).map((share) => (
          <ShareRow key={share.userId} message={message} share={share} currency={bill.currency} />
        ))}
        {!showsAll && (
          <Button
            small
            kind="quiet"
            label={t('all', { count: bill.shares.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  shares: { paddingTop: 6, paddingBottom: spacing.xs },
  share: {
    minHeight: 49,
    alignContent: 'center',
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
