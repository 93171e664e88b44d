import { Decision, moderationRoutes, NOTE_LIMIT, type Case, type CaseAction } from '@hanin/contract/moderation';
import { REPORT_REASONS, SANCTIONS } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/navigate';
import { api, messageOf } from '@/services/api';
import { refreshResources } from '@/services/query-client';
import { moderationStrings } from './strings';

const strings = defineStrings({
  reason: ['사유', 'Reason'],
  reasonHint: ['조치를 받는 회원에게는 사유만 보여요.', 'A sanctioned member sees only the reason.'],
  note: ['운영 메모 (선택)', 'Note for moderators (optional)'],
  dismiss: [
    '위반이 아닌 것으로 마무리하고, 자동으로 숨겨진 내용은 다시 보여요.',
    'Closes the case as no breach. Anything auto-hidden shows again.',
  ],
  hide: ['신고된 내용이 다른 회원에게 보이지 않아요.', 'Other members no longer see the reported item.'],
  suspend: ['이 회원은 7일 동안 읽기만 할 수 있어요.', 'The member can only read for 7 days.'],
  ban: [
    '이 회원은 앱을 쓸 수 없고, 같은 계정으로 다시 가입할 수도 없어요.',
    'The member loses access, and cannot sign up again with that identity.',
  ],
  uphold: ['이의 신청을 받아들이지 않고 조치를 유지해요.', 'Declines the appeal. The decision stands.'],
  reverse: ['앞서 내린 결정을 취소해요.', 'Undoes the earlier decision.'],
  confirm: ['확정', 'Confirm'],
  done: ['처리했어요.', 'Done.'],
});

export function DecisionSheet({
  item,
  action,
  onClose,
}: {
  item: Case;
  action: CaseAction;
  onClose: () => void;
}): ReactElement {
  const t = useStrings(strings);
  const { reasonName } = useSafetyNames();
  const { control, handleSubmit, setError } = useSchemaForm(Decision, { action, reason: item.reason, note: '' });
  const { isSubmitting } = useFormState({ control });
  // The sheet stays until the server has answered, so that a failure does not cost the note.
  const submit = handleSubmit((body) =>
    api(moderationRoutes.decide, { params: { id: item.id }, body })
      .then(
        () => {
          onClose();
          goBack();
          toast(t('done'));
        },
        (error: unknown) => setError('note', { message: messageOf(error) }),
      )
      .finally(() => void refreshResources(['moderation'])),
  );
  return (
    <Sheet title={useStrings(moderationStrings)(action)} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md">
          <Text tone="muted">{t(action)}</Text>
          {SANCTIONS.some((each) => each === action) && (
            <ChoiceField
              control={control}
              name="reason"
              label={t('reason')}
              hint={t('reasonHint')}
              values={REPORT_REASONS}
              labelOf={reasonName}
            />
          )}
          <TextField control={control} name="note" label={t('note')} limit={NOTE_LIMIT} />
        </Column>
      </ScrollView>
      <Button needsServer label={t('confirm')} busy={isSubmitting} onPress={() => void submit()} />
    </Sheet>
  );
}
