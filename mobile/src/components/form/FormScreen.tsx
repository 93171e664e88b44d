import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { defineStrings, useStrings } from '@/i18n/strings';
import { type Form } from '@/lib/forms';
import type { Conflicts } from '@/lib/useEditForm';
import { playSuccessHaptic } from '@/services/haptics';
import { Button } from '../Button';
import { Body, BottomBar, Screen } from '../layout/Screen';
import { TitleBar } from '../layout/TitleBar';
import { Sheet } from '../overlays/Sheet';
import { clearToast, confirm, toast } from '../overlays/store';
import { ConflictList, conflictStrings } from './ConflictList';
import { useSubmit } from './useSubmit';

const strings = defineStrings({
  discardTitle: ['작성 중인 내용을 버릴까요?', 'Discard what you wrote?'],
  discard: ['버리기', 'Discard'],
  keep: ['계속 작성', 'Keep writing'],
  check: ['빨간 글씨로 표시된 곳을 확인해 주세요.', 'Please check the fields marked in red.'],
});

interface Props<Input extends FieldValues, Output, Result> {
  title: string;
  form: Form<Input, Output> & Partial<Conflicts>;
  submitLabel: string;
  /** A refusal is shown beside its field, and the draft stays. */
  submit: (values: Output) => Promise<Result>;
  /** Where to go once it is saved. */
  onDone: (result: Result) => void;
  /** Holds the submit button back. Photo fields need no help here: submitting waits for them. */
  disabled?: boolean;
  children: ReactNode;
}

/** A modal form: submit bar, error display, and a question before unsaved work is discarded. */
export function FormScreen<Input extends FieldValues, Output extends FieldValues, Result>(
  props: Props<Input, Output, Result>,
): ReactElement {
  const { title, form, submitLabel, submit, onDone, disabled, children } = props;
  const t = useStrings(strings);
  const tConflict = useStrings(conflictStrings);
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (
      !isSaved.current &&
      !(await confirm({ title: t('discardTitle'), confirmLabel: t('discard'), cancelLabel: t('keep'), danger: true }))
    )
      return;
    form.dropDraft();
    navigation.dispatch(data.action);
  });

  async function save(values: Output): Promise<void> {
    clearToast();
    const result = await submit(values);
    isSaved.current = true;
    form.dropDraft();
    playSuccessHaptic();
    onDone(result);
  }

  const submitting = useSubmit(form, save, () => toast(t('check')));
  const footer = (
    <BottomBar>
      <Button label={submitLabel} needsServer disabled={disabled} {...submitting} />
    </BottomBar>
  );
  return (
    <Screen isForm header={<TitleBar modal title={title} />} footer={footer}>
      <Body>{children}</Body>
      {!!form.conflicts?.length && (
        <Sheet title={tConflict('title')} onClose={() => form.dismissConflicts?.()}>
          <ConflictList conflicts={form.conflicts} />
        </Sheet>
      )}
    </Screen>
  );
}
