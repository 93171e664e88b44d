import { safetyRoutes } from '@hanin/contract/safety';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { shownData } from '@/components/state/Loaded';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { Excerpt } from '@/features/safety/Excerpt';
import { safetyStrings } from '@/features/safety/strings';
import { saveTranscript } from '@/features/safety/transcript';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { messageOf } from '@/services/api';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  title: ['보관된 대화', 'Kept conversation'],
  warning: [
    '이용이 영구 정지된 회원과 나눈 대화예요. 여기 적힌 계좌, 링크, 연락처는 쓰지 마세요. {when}까지 저장할 수 있어요.',
    'This is your conversation with a member who was banned. Do not use any account number, link or contact in it. You can save it until {when}.',
  ],
  advice: ['은행, 경찰, 영사콜센터에 알리기', 'Telling your bank, the police and the consular call centre'],
  me: ['나', 'You'],
  save: ['파일로 저장', 'Save as a file'],
  empty: ['남아 있는 메시지가 없어요', 'No messages remain'],
  emptyHint: [
    '송금 내역과 따로 캡처한 화면을 경찰에 가져가세요.',
    'Take your payment records and any screenshots to the police.',
  ],
});

/** The one place where a banned member's words remain. They stay off the device's disk unless the member saves them. */
export function SavedConversation(): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const dates = useDates();
  const me = useMe();
  const { id } = useParams<'SavedConversation'>();
  const query = usePagedApi(
    safetyRoutes.savedConversation,
    { params: { id }, query: {} },
    { meta: { persist: false } },
  );
  const save = useMutation({ mutationFn: () => saveTranscript(id, me), onError: (error) => toast(messageOf(error)) });
  const first = shownData(query)?.pages[0];
  const name = first?.member.nickname ?? tSafety('bannedMember');

  const header = first && (
    <Column style={styles.header}>
      <Callout tint="red" icon="ban-outline" text={t('warning', { when: dates.moment(first.savableUntil) })} />
      <ListRow
        disc
        icon="shield-checkmark-outline"
        label={tSafety('nextSteps')}
        detail={t('advice')}
        onPress={() => push('SafetyAdvice')}
      />
    </Column>
  );
  const footer = !!first?.items.length && (
    <BottomBar>
      <Button needsServer icon="download-outline" label={t('save')} busy={save.isPending} onPress={save.mutate} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={t('title')} />} footer={footer}>
      <PagedList
        query={query}
        header={header}
        skeleton="bubbles"
        empty={<Blank icon="chatbubble-ellipses-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={({ isOwn, sentAt, text, photoUrls }) => (
          <Excerpt caption={`${isOwn ? t('me') : name} · ${dates.moment(sentAt)}`} text={text} photoUrls={photoUrls} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.lg } });
