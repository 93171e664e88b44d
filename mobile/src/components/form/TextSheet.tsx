import { text, type TextLimit } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { useSchemaForm } from '@/lib/forms';
import { messageOf } from '@/services/api';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  label: string;
  hint?: string;
  limit: TextLimit;
  initial?: string;
  /** What is typed is kept under this key until it is sent. */
  draftKey: string;
  submitLabel: string;
  submit: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one text in a sheet, and closes once it is saved. */
export function TextSheet({
  title,
  label,
  hint,
  limit,
  initial = '',
  draftKey,
  submitLabel,
  submit,
  onClose,
}: Props): ReactElement {
  const form = useSchemaForm(z.object({ value: text(limit) }), { value: initial }, draftKey);
  const { isSubmitting } = useFormState({ control: form.control });
  const send = form.handleSubmit(({ value }) =>
    submit(value).then(
      () => {
        form.dropDraft();
        onClose();
      },
      (error: unknown) => form.setError('value', { message: messageOf(error) }),
    ),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField autoFocus control={form.control} name="value" label={label} hint={hint} limit={limit} />
      <Button needsServer label={submitLabel} busy={isSubmitting} onPress={() => void send()} />
    </Sheet>
  );
}
