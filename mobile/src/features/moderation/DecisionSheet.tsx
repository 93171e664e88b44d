import { hidesByDefault, isSanction, type CaseAction } from '@hanin/contract/case-rules';
import {
  Decision,
  MESSAGE_TO_MEMBER_LIMIT,
  moderationErrors,
  moderationRoutes,
  NOTE_LIMIT,
  type CaseFile,
} from '@hanin/contract/moderation';
import { REPORT_REASONS } from '@hanin/contract/safety';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack, replace } from '@/navigation/navigate';
import { api, isRefusal, messageOf } from '@/services/api';
import { playSuccessHaptic } from '@/services/haptics';
import { refreshEverything } from '@/services/query-client';
import { DecisionEffects } from './DecisionEffects';

const strings = defineStrings({
  reason: ['사유', 'Reason'],
  hideItem: ['{item}도 숨기기', 'Also hide the item: {item}'],
  replaceNickname: ['닉네임도 가리기', 'Also replace the nickname'],
  closeOthers: [
    '이 회원의 다른 신고 {count}건도 같이 처리',
    "Also close this member's {count} other open cases",
    "Also close this member's other open case",
  ],
  closeOthersHint: [
    '같은 결정으로 마무리하고, 신고한 회원들에게 알려요.',
    'They get the same decision, and their reporters are told.',
  ],
  message: ['회원에게 전할 말 (선택)', 'Message to the member (optional)'],
  messageHint: ['누가 신고했는지 짐작할 수 없게 써 주세요.', 'Write nothing that hints at who reported them.'],
  note: ['운영 메모 (선택)', 'Note for moderators (optional)'],
  confirm: ['확정', 'Confirm'],
  done: ['처리했어요. 남은 신고가 없어요.', 'Done. No cases are left.'],
  next: ['처리했어요. 다음 신고예요.', 'Done. Here is the next case.'],
});

interface Props {
  item: CaseFile;
  action: CaseAction;
  title: string;
  onClose: () => void;
}

export function DecisionSheet({ item, action, title, onClose }: Props): ReactElement {
  const t = useStrings(strings);
  const { reasonName, targetName } = useSafetyNames();
  const defaults: Decision = {
    action,
    reason: item.reason,
    note: '',
    message: (action === item.action && item.message) || '',
    hideItem: isSanction(action) && hidesByDefault(item, action),
    replaceNickname: true,
    closeOthers: false,
    version: item.version,
    fingerprint: item.current?.fingerprint,
  };
  const { control, handleSubmit } = useSchemaForm(Decision, defaults);
  const { isSubmitting } = useFormState({ control });
  const decision = { ...defaults, ...useWatch({ control }) };
  const [failure, setFailure] = useState<string>();

  function moveOn({ state, nextCaseId }: CaseFile): void {
    playSuccessHaptic();
    onClose();
    if (state === 'open') return;
    if (nextCaseId) replace('CasePage', { id: nextCaseId });
    else goBack();
    toast(t(nextCaseId ? 'next' : 'done'));
  }

  function showRefusal(error: unknown): void {
    // After a failure the sheet stays, so that nothing typed is lost. After a change the case has to be read again.
    if (!isRefusal(error, moderationErrors.case_decided) && !isRefusal(error, moderationErrors.item_changed))
      return setFailure(messageOf(error));
    onClose();
    toast(messageOf(error));
  }

  const submit = handleSubmit((body) =>
    api(moderationRoutes.decide, { params: { id: item.id }, body })
      .then(moveOn, showRefusal)
      .finally(() => void refreshEverything()),
  );

  const mayChooseHiding = action === 'suspend' || (action === 'ban' && item.targetType === 'meetup');
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md">
          {isSanction(action) && (
            <ChoiceField
              control={control}
              name="reason"
              label={t('reason')}
              values={REPORT_REASONS}
              labelOf={reasonName}
            />
          )}
          {mayChooseHiding && (
            <ToggleField
              control={control}
              name="hideItem"
              label={t('hideItem', { item: targetName(item.targetType) })}
            />
          )}
          {item.targetType === 'user' && action !== 'ban' && decision.hideItem && (
            <ToggleField control={control} name="replaceNickname" label={t('replaceNickname')} />
          )}
          {item.otherOpenCases > 0 && (isSanction(action) || action === 'dismiss') && (
            <ToggleField
              control={control}
              name="closeOthers"
              label={t('closeOthers', { count: item.otherOpenCases })}
              hint={t('closeOthersHint')}
            />
          )}
          <DecisionEffects item={item} decision={decision} />
          {action !== 'dismiss' && item.state !== 'dismissed' && (
            <TextField
              control={control}
              name="message"
              label={t('message')}
              hint={t('messageHint')}
              limit={MESSAGE_TO_MEMBER_LIMIT}
            />
          )}
          <TextField control={control} name="note" label={t('note')} limit={NOTE_LIMIT} />
        </Column>
      </ScrollView>
      {!!failure && (
        <Text as="detail" tone="danger" role="alert">
          {failure}
        </Text>
      )}
      <Button needsServer label={t('confirm')} busy={isSubmitting} onPress={() => void submit()} />
    </Sheet>
  );
}
