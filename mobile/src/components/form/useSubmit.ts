import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { partsOf } from '@/lib/form-parts';
import { showFailure, type Form } from '@/lib/forms';

/**
 * A form's submit button. It waits for the fields' unfinished work, such as photo uploads, before it
 * reads the values. If `work` is refused, the reason shows beside its field.
 */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: Form<Input, Output>,
  work: (values: Output) => Promise<unknown>,
  onInvalid?: () => void,
): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function submit(): Promise<void> {
    const unfinished = [...partsOf(form.control).beforeSubmit];
    // A mistake in another field is pointed out at once, not after the wait.
    if (unfinished.length > 0 && (await form.trigger())) await Promise.all(unfinished.map((finish) => finish()));
    // The member may have discarded the form while it waited.
    if (isOpen.current) await form.handleSubmit(work, onInvalid)();
  }

  function onPress(): void {
    setBusy(true);
    void submit()
      .catch((error: unknown) => isOpen.current && showFailure(form, error))
      .finally(() => setBusy(false));
  }
  return { busy, onPress };
}
