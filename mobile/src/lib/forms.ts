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
import { toast } from '@/services/toast';
import { useLanguage } from '@/i18n/language';
import { messageOf } from '@/services/api';
import { Draft } from './drafts';
import { SubmitStopped } from './form-parts';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> & {
  dropDraft: Draft['drop'];
  replaceDraft: Draft['replace'];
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
  const [draft] = useState(() => new Draft(draftKey, form as unknown as UseFormReturn, defaults));
  useEffect(() => draft.start(), [draft]);
  return { ...form, dropDraft: draft.drop, replaceDraft: draft.replace };
}

/** Puts a refusal beside the fields that it names, and says it in a toast in case they are off screen. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
): void {
  const fields = error instanceof ServerRefusal ? Object.entries(error.fields) : [];
  for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  const message = error instanceof SubmitStopped ? error.message : messageOf(error);
  if (message) toast(message);
}
