import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { memberStorage, onChangeInOtherTab } from '@/services/member-storage';

type DraftedForm = Pick<UseFormReturn, 'reset' | 'resetDefaultValues' | 'subscribe'>;

/**
 * Keeps what is typed in a form on the device, and the same in every browser tab.
 * A new item's `id` belongs to its draft, so sending the draft twice cannot create two items.
 */
export class Draft {
  private key: string | undefined;
  /** The draft as it was last read or written, so that it is never echoed back to another tab. */
  private storedJson: string | undefined;
  private isLoading = false;

  constructor(
    draftKey: string | undefined,
    private readonly form: DraftedForm,
    private defaults: FieldValues,
  ) {
    this.key = draftKey && `draft/${draftKey}`;
  }

  /** Fills the form from the stored draft, and follows changes until the returned function is called. */
  start(): (() => void) | undefined {
    const { key } = this;
    if (!key) return undefined;
    if (memberStorage.get(key)) this.load();
    const stopListening = onChangeInOtherTab(key, () => this.load());
    const stopSaving = this.form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => this.isLoading || this.store(isDirty ? values : undefined),
    });
    return () => {
      stopListening();
      stopSaving();
    };
  }

  /** Gives the form new values, and new defaults against which it counts as changed. */
  replace = (defaults: FieldValues, values: FieldValues | undefined): void => {
    this.show(defaults, values);
    this.store(values);
  };

  /** Forgets the stored draft, and stops saving. */
  drop = (): void => {
    this.store(undefined);
    this.key = undefined;
  };

  private load(): void {
    if (!this.key) return;
    const saved = memberStorage.get<FieldValues>(this.key);
    this.storedJson = JSON.stringify(saved);
    // A draft that is gone may have been sent from another tab, and then its id is used up.
    const defaults = 'id' in this.defaults ? { ...this.defaults, id: saved?.id ?? uuid() } : this.defaults;
    this.show(defaults, saved);
  }

  private show(defaults: FieldValues, values: FieldValues | undefined): void {
    this.defaults = defaults;
    this.isLoading = true;
    this.form.resetDefaultValues(defaults);
    // A draft from an earlier release lacks the fields that have been added since.
    this.form.reset({ ...defaults, ...values }, { keepDefaultValues: true });
    this.isLoading = false;
  }

  private store(values: FieldValues | undefined): void {
    const json = JSON.stringify(values);
    if (!this.key || json === this.storedJson) return;
    this.storedJson = json;
    void (values ? memberStorage.set(this.key, values) : memberStorage.remove(this.key));
  }
}
