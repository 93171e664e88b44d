import { useFormState, type FieldValues } from 'react-hook-form';
import { showFailure, type Form } from '@/lib/forms';

/** A form's submit button. If `work` is refused, the reason shows beside its field. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: Form<Input, Output>,
  work: (values: Output) => Promise<unknown>,
  onInvalid?: () => void,
): { busy: boolean; onPress: () => void } {
  const { isSubmitting } = useFormState({ control: form.control });
  const attempt = (values: Output): Promise<unknown> =>
    work(values).catch((error: unknown) => showFailure(form, error));
  return { busy: isSubmitting, onPress: () => void form.handleSubmit(attempt, onInvalid)() };
}
