import { text, type TextLimit } from '@hanin/contract/text';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { SubmitStopped } from '@/lib/form-parts';
import { useSchemaForm, type Form } from '@/lib/forms';
import { useEditForm, type Conflict } from '@/lib/useEditForm';
import { messageOf } from '@/services/api';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { ConflictList, conflictStrings } from './ConflictList';
import { TextField } from './TextField';
import { useSubmit } from './useSubmit';

interface Values {
  id?: string;
  value: string;
}

const schemaFor = (limit: TextLimit): z.ZodType<Values, Values> =>
  z.object({ id: z.string().optional(), value: text(limit) });

interface SheetProps {
  title: string;
  label: string;
  hint?: string;
  limit: TextLimit;
  /** What is typed is kept under this key until it is sent. */
  draftKey: string;
  onClose: () => void;
}

interface FormProps extends SheetProps {
  form: Form<Values> & { conflicts?: Conflict[] };
  submitLabel: string;
  submit: (values: Values) => Promise<unknown>;
}

function SheetForm({ title, label, hint, limit, form, submitLabel, submit, onClose }: FormProps): ReactElement {
  const tConflict = useStrings(conflictStrings);
  const { conflicts = [] } = form;
  const submitting = useSubmit(form, (values) =>
    submit(values).then(
      () => {
        form.dropDraft();
        onClose();
      },
      // A toast would be hidden behind the sheet.
      (error: unknown) => error instanceof SubmitStopped || form.setError('value', { message: messageOf(error) }),
    ),
  );
  return (
    <Sheet title={conflicts.length > 0 ? tConflict('title') : title} onClose={onClose}>
      {conflicts.length > 0 ? (
        <ConflictList conflicts={conflicts} />
      ) : (
        <>
          <TextField autoFocus control={form.control} name="value" label={label} hint={hint} limit={limit} />
          <Button needsServer label={submitLabel} {...submitting} />
        </>
      )}
    </Sheet>
  );
}

interface NewTextProps extends SheetProps {
  initial?: string;
  submitLabel: string;
  /** `id` stays the same for as long as the draft does, for a create that is safe to repeat. */
  submit: (value: string, id: string | undefined) => Promise<unknown>;
}

/** Asks for one text in a sheet, and closes once it is saved. */
export function TextSheet({ initial = '', submit, ...sheet }: NewTextProps): ReactElement {
  const [id] = useState(() => uuid());
  const form = useSchemaForm(schemaFor(sheet.limit), { id, value: initial }, sheet.draftKey);
  return <SheetForm {...sheet} form={form} submit={(values) => submit(values.value, values.id)} />;
}

interface EditedTextProps<Item> extends SheetProps {
  item: Item;
  textOf: (item: Item) => string;
  read: () => Promise<Item>;
  write: (value: string, version: number) => Promise<Item>;
}

/** Changes an item's one text in a sheet, with `useEditForm`'s care for changes made elsewhere. */
export function EditTextSheet<Item extends { version: number }>({
  item,
  textOf,
  read,
  write,
  ...sheet
}: EditedTextProps<Item>): ReactElement {
  const form = useEditForm({
    schema: schemaFor(sheet.limit),
    item,
    valuesOf: (copy) => ({ value: textOf(copy) }),
    draftKey: sheet.draftKey,
    read,
    write: ({ value = '', version }) => write(value, version),
  });
  return <SheetForm {...sheet} form={form} submitLabel={useStrings(commonStrings)('save')} submit={form.save} />;
}
