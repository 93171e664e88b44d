import { NewReport, REPORT_REASONS, SAFETY_LIMITS, safetyRoutes } from '@hanin/contract/safety';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { ListRow } from '@/components/ListRow';
import { Callout } from '@/components/Callout';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { blockMember } from '@/features/blocks/block';
import { offerRemoval } from '@/features/blocks/offer-removal';
import { useNameOf } from '@/features/members/strings';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';
import { refreshEverything } from '@/services/query-client';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  title: ['신고하기', 'Report'],
  whose: ['{name} 님의 {item}', '{item} · {name}'],
  reason: ['어떤 문제가 있나요?', 'What is wrong?'],
  detail: ['자세한 내용 (선택)', 'Details (optional)'],
  around: [
    '이 메시지와 앞뒤 5개가 운영진에게 함께 전달돼요.',
    'This message and five on each side go to the moderators.',
  ],
  recent: [
    '이 회원과 나눈 최근 대화가 운영진에게 함께 전달돼요.',
    'Your recent messages with this member go to the moderators.',
  ],
  block: ['이 회원도 차단하기', 'Also block this member'],
  anonymous: ['상대방은 누가 신고했는지 알 수 없어요', 'They will not learn who reported them'],
  send: ['신고 보내기', 'Send report'],
  sent: ['신고를 접수했어요. 결과는 알림으로 알려 드릴게요.', 'Report sent. We will tell you the outcome.'],
});

export function ReportForm(): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const nameOf = useNameOf();
  const { reasonName, targetName } = useSafetyNames();
  const { targetType, targetId, roomId } = useParams<'ReportForm'>();
  const subject = useApi(safetyRoutes.subject, { query: { targetType, targetId } }, { meta: { persist: false } }).data;
  const form = useSchemaForm(NewReport, { targetType, targetId, roomId, detail: '' });
  const reason = useController({ control: form.control, name: 'reason' });
  const [alsoBlock, setAlsoBlock] = useState(false);

  async function submit(body: NewReport): Promise<void> {
    await api(safetyRoutes.report, { body });
    // This report may be the one that hides the item.
    void refreshEverything();
    if (alsoBlock && subject) await blockMember(subject.authorId);
  }
  function leave(): void {
    goBack();
    toast(t('sent'));
    if (alsoBlock && subject) void offerRemoval({ id: subject.authorId, nickname: subject.nickname });
  }

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('send')} submit={submit} onDone={leave}>
      {subject && (
        <View style={styles.subject}>
          <Text as="detail" tone="muted">
            {t('whose', { name: nameOf(subject), item: targetName(targetType) })}
          </Text>
          {!!subject.excerpt && subject.excerpt !== subject.nickname && <Text>{subject.excerpt}</Text>}
        </View>
      )}
      <Labelled label={t('reason')} error={reason.fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('reason')}>
          {REPORT_REASONS.map((each) => (
            <ListRow
              key={each}
              label={reasonName(each)}
              chosen={each === reason.field.value}
              onPress={() => reason.field.onChange(each)}
            />
          ))}
        </View>
      </Labelled>
      {!!subject?.nickname && (
        <Toggle label={t('block')} hint={t('anonymous')} value={alsoBlock} onChange={setAlsoBlock} />
      )}
      {(targetType === 'message' || !!roomId) && <Callout text={t(targetType === 'message' ? 'around' : 'recent')} />}
      <TextField control={form.control} name="detail" label={t('detail')} limit={SAFETY_LIMITS.detail} />
    </FormScreen>
  );
}

const useStyles = themedStyles((palette) => ({
  subject: { padding: spacing.md, borderRadius: corner.small, backgroundColor: palette.sunken },
}));
