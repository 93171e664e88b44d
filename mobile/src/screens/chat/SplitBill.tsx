import { BILL_NOTE_LIMIT, billRoutes, NewBill, splitAmount, type BillableSession } from '@hanin/contract/bills';
import { formatPrice } from '@hanin/contract/prices';
import { wallClock } from '@hanin/contract/time';
import { readPrice } from '@hanin/contract/typed-prices';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Callout } from '@/components/Callout';
import { Chip, ChipGroup } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { shownData } from '@/components/state/Loaded';
import { PendingScreen } from '@/components/state/PendingScreen';
import { NEVER_SAVED, placeOf } from '@/features/chat/rooms';
import { useRoom } from '@/features/chat/useRoom';
import { chatStrings } from '@/features/chat/wording';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useApi } from '@/lib/queries';
import { backTo, goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  amount: ['전체 금액', 'Total amount'],
  session: ['어느 날 모임인가요?', 'Which session?'],
  people: ['함께 나눌 사람 {count}명', 'Shared by {count}'],
  each: ['한 사람에 {amount}', '{amount} each'],
  noShow: ['불참', 'Did not come'],
  left: ['채팅방에 없어서 따로 알려 줘야 해요', 'Has left the chat, so tell them yourself'],
  note: ['보낼 곳과 메모', 'How to pay'],
  noteHint: [
    '계좌나 송금 링크를 적어 주세요. 채팅방의 모두가 볼 수 있어요.',
    'Give an account or a payment link. Everyone in the chat can see it.',
  ],
  noMoney: [
    '앱에서는 돈이 오가지 않아요. 각자 송금한 뒤 표시만 해요.',
    'No money moves through the app. Members pay you directly, and then mark it here.',
  ],
  submit: ['정산 요청하기', 'Ask to settle up'],
  tooEarly: ['아직 정산할 모임이 없어요', 'Nothing to settle yet'],
  tooEarlyHint: [
    '내가 참석한 모임이 시작된 뒤에, 그날 참석한 사람끼리만 정산할 수 있어요.',
    'Once a session that you attend has started, you can split a bill with those who came.',
  ],
});

const thoseWhoCame = ({ people }: BillableSession): string[] =>
  people.filter(({ came }) => came).map(({ userId }) => userId);

interface FormProps {
  roomId: string;
  latest: BillableSession;
  sessions: BillableSession[];
  region: { currency: string; timeZone: string };
}

function BillForm({ roomId, latest, sessions, region }: FormProps): ReactElement {
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const dates = useDates();
  const [id] = useState(() => uuid());
  const defaults = {
    id,
    roomId,
    sessionId: latest.id,
    amount: '',
    currency: region.currency,
    userIds: thoseWhoCame(latest),
    note: '',
  };
  const form = useSchemaForm(NewBill, defaults, `bill/${roomId}`);
  const { control, setValue } = form;
  const [typed, currency, sessionId] = useWatch({ control, name: ['amount', 'currency', 'sessionId'] });
  const { field, fieldState } = useController({ control, name: 'userIds' });
  const chosen = field.value ?? [];
  const session = sessions.find((each) => each.id === sessionId) ?? latest;
  const { amount } = readPrice(typed, currency);
  const shares = amount ? [...new Set(splitAmount(amount, currency, chosen.length))].reverse() : [];

  function chooseSession(next: BillableSession): void {
    setValue('sessionId', next.id, { shouldDirty: true });
    field.onChange(thoseWhoCame(next));
  }

  return (
    <FormScreen
      title={tChat('splitBill')}
      form={form}
      submitLabel={t('submit')}
      submit={(body) => api(billRoutes.create, { body })}
      onDone={(message) => backTo(...placeOf(message))}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('amount')}
        currency={currency}
        localCurrency={region.currency}
        onCurrencyChange={(code) => setValue('currency', code, { shouldDirty: true })}
      />
      {sessions.length > 1 && (
        <Labelled label={t('session')}>
          <ChipGroup>
            {sessions.map((each) => (
              <Chip
                key={each.id}
                label={dates.day(wallClock(each.startAt, region.timeZone))}
                selected={each === session}
                onPress={() => chooseSession(each)}
              />
            ))}
          </ChipGroup>
        </Labelled>
      )}
      <Labelled
        label={t('people', { count: chosen.length })}
        hint={
          shares.length > 0
            ? t('each', { amount: shares.map((share) => formatPrice(share, currency)).join(' – ') })
            : undefined
        }
        error={fieldState.error?.message}
      >
        {session.people.map(({ userId, member, came, inRoom }) => (
          <Toggle
            key={userId}
            label={member?.nickname ?? tChat('unnamed')}
            hint={!came ? t('noShow') : !inRoom ? t('left') : undefined}
            value={chosen.includes(userId)}
            onChange={(isOn) => field.onChange(isOn ? [...chosen, userId] : chosen.filter((each) => each !== userId))}
          />
        ))}
      </Labelled>
      <TextField control={control} name="note" label={t('note')} hint={t('noteHint')} limit={BILL_NOTE_LIMIT} />
      <Callout tint="grey" icon="information-circle-outline" text={t('noMoney')} />
    </FormScreen>
  );
}

export function SplitBill(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const title = useStrings(chatStrings)('splitBill');
  const { id } = useParams<'SplitBill'>();
  const query = useApi(billRoutes.sessions, { params: { id } }, NEVER_SAVED);
  const { room, query: roomQuery } = useRoom(id);
  const region = useRegion(room?.regionId ?? undefined);
  const sessions = shownData(query)?.items;
  if (!sessions) return <PendingScreen modal title={title} query={query} />;
  const [latest] = sessions;
  if (!latest) {
    return (
      <Screen header={<TitleBar modal title={title} />}>
        <Blank
          icon="receipt-outline"
          title={t('tooEarly')}
          hint={t('tooEarlyHint')}
          action={{ label: tCommon('back'), onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!region) return <PendingScreen modal title={title} query={roomQuery} />;
  return <BillForm roomId={id} latest={latest} sessions={sessions} region={region} />;
}
