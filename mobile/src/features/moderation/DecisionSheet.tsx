import { Decision, moderationRoutes, NOTE_LIMIT, type Case, type CaseAction } from '@hanin/contract/moderation';
import { REPORT_REASONS } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { toast } from '@/components/overlays/store';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useAction } from '@/lib/queries';
import { goBack } from '@/navigation/go-back';
import { moderationStrings } from './strings';

const strings = defineStrings({
  reason: ['사유', 'Reason'],
  reasonHint: ['조치를 받는 회원에게는 사유만 보여요.', 'A sanctioned member sees only the reason.'],
  note: ['운영 메모 (선택)', 'Note for moderators (optional)'],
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
  const { control, handleSubmit } = useSchemaForm(Decision, { action, reason: item.reason, note: '' });
  const deciding = useAction(moderationRoutes.decide, {
    onDone() {
      goBack();
      toast(t('done'));
    },
  });
  const submit = handleSubmit((body) => {
    onClose();
    deciding.mutate({ params: { id: item.id }, body });
  });
  return (
    <Sheet title={useStrings(moderationStrings)(action)} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md">
          <ChoiceField
            control={control}
            name="reason"
            label={t('reason')}
            hint={t('reasonHint')}
            values={REPORT_REASONS}
            labelOf={reasonName}
          />
          <TextField control={control} name="note" label={t('note')} limit={NOTE_LIMIT} />
        </Column>
      </ScrollView>
      <Button needsServer label={t('confirm')} onPress={() => void submit()} />
    </Sheet>
  );
}
