import { ServerRefusal } from '@hanin/contract/client';
import { issueWording } from '@hanin/contract/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { toast } from '@/components/overlays/store';
import { useLanguage } from '@/i18n/language';
import { messageOf } from '@/services/api';
import { memberStorage } from '@/services/member-storage';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  /** Forgets the saved draft, and stops saving. */
  dropDraft(): void;
};

/** What a field component takes to bind to a form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/**
 * A form that checks itself with a contract schema, in the server's own words. With a `draftKey`,
 * what is typed is kept on the device until `dropDraft`, so it survives a failure or a restart.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaults: NoInfer<DefaultValues<Input>>,
  draftKey?: string,
): Form<Input, Output> {
  const language = useLanguage();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issueWording(language) }),
    defaultValues: defaults,
  });
  const [draft] = useState(() => createDraft<Input>(draftKey));
  const { reset, subscribe } = form;

  useEffect(() => {
    if (draft.saved) reset(draft.saved, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => draft.keep(isDirty ? values : undefined),
    });
  }, [draft, reset, subscribe]);

  return { ...form, dropDraft: draft.drop };
}

function createDraft<Values>(draftKey: string | undefined): {
  saved?: Values;
  keep(values?: Values): void;
  drop(): void;
} {
  let key = draftKey && `draft/${draftKey}`;
  const keep = (values?: Values): void =>
    void (key && (values ? memberStorage.set(key, values) : memberStorage.remove(key)));
  return {
    saved: key ? memberStorage.get<Values>(key) : undefined,
    keep,
    drop() {
      keep();
      key = undefined;
    },
  };
}

/** Puts a refusal beside the fields that it names, and says it in a toast in case they are off screen. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
): void {
  const fields = error instanceof ServerRefusal ? Object.entries(error.fields) : [];
  for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  toast(messageOf(error));
}
