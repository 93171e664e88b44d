import { commonErrors } from '@hanin/contract/errors';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { isRefusal } from '@/services/api';
import { partsOf, SubmitStopped, type FieldSummary } from './form-parts';
import { useSchemaForm, type Form } from './forms';
import { agreeOn, mergeEdits, pick } from './merge-edits';

const SAVE_ATTEMPTS = 3;

/** A field that was changed both in this form and somewhere else. */
export interface Conflict {
  key: string;
  label: string | undefined;
  mine: ReactNode;
  saved: ReactNode;
  choose(side: 'mine' | 'saved'): void;
}

interface Options<Item, Input, Output> {
  schema: z.ZodType<Output, Input>;
  /** The copy at hand, which may be old. The form opens with it at once, and follows newer ones. */
  item: Item;
  valuesOf(item: Item): NoInfer<Partial<Input>>;
  draftKey?: string;
  /** Asks the server for the current copy. */
  read(): Promise<NoInfer<Item>>;
  write(changes: Partial<Output> & { version: number }): Promise<Item>;
}

export interface Conflicts {
  conflicts: Conflict[];
  /** Puts the choice off until the next save. */
  dismissConflicts(): void;
}

type EditForm<Item, Input extends FieldValues, Output> = Form<Input, Output> & {
  /** Sends the changed fields. It stops with `conflicts` set if the member must choose first. */
  save(values: Output): Promise<Item>;
} & Conflicts;

/** The widest summary that covers the field, since a group of fields contains each member's own. */
function summaryOf(control: object, name: string | undefined): FieldSummary | undefined {
  return [...partsOf(control).summaries]
    .filter(({ names }) => names.some((each) => each === name))
    .sort((one, other) => other.names.length - one.names.length)[0];
}

/**
 * A form that changes an item without undoing what was changed elsewhere. Beside the fields, its values
 * hold `startedFrom`, the item as the edit found it, so that a stored draft still knows what the member changed.
 */
export function useEditForm<Item extends { version: number }, Input extends FieldValues, Output extends FieldValues>(
  options: Options<Item, Input, Output>,
): EditForm<Item, Input, Output> {
  const { schema, item, valuesOf, draftKey, read, write } = options;
  const form = useSchemaForm(schema, { ...valuesOf(item), startedFrom: {} } as DefaultValues<Input>, draftKey);
  const latest = useRef<Item>(undefined);
  const [conflicts, setConflicts] = useState<Conflict[]>([]);

  /** Merges the latest copy into the form, after applying `edit` to the form's values. */
  function merge(edit = (values: FieldValues): FieldValues => values): ReturnType<typeof mergeEdits> {
    const saved = valuesOf(latest.current ?? item);
    const groups = new Set(Object.keys(saved).map((name) => summaryOf(form.control, name)?.names ?? [name]));
    const { startedFrom, ...mine } = edit(form.getValues());
    const merged = mergeEdits([...groups], { startedFrom, mine, saved });
    const draft = merged.changed.length > 0 ? { ...merged.mine, startedFrom: merged.startedFrom } : undefined;
    form.replaceDraft({ ...saved, startedFrom: saved }, draft);
    return merged;
  }

  function adopt(copy: Item): void {
    const known = latest.current;
    if (known && copy.version < known.version) return;
    latest.current = copy;
    const values = valuesOf(copy);
    if (!known || !agreeOn(Object.keys(values), values, valuesOf(known))) merge();
  }

  function conflictOver(names: string[], mine: FieldValues, saved: FieldValues): Conflict {
    const key = names.join();
    const summary = summaryOf(form.control, names[0]);
    const show = summary?.show ?? ((values: FieldValues): string => Object.values(pick(values, names)).join(', '));
    function choose(side: 'mine' | 'saved'): void {
      const seen = pick(saved, names);
      merge((values) => ({
        ...values,
        ...(side === 'saved' && seen),
        startedFrom: { ...values.startedFrom, ...seen },
      }));
      setConflicts((open) => open.filter((conflict) => conflict.key !== key));
    }
    return { key, label: summary?.label, mine: show(mine), saved: show(saved), choose };
  }

  async function save(values: Output, attempt = 1): Promise<Item> {
    const current = latest.current ?? item;
    const merged = merge();
    setConflicts(merged.conflicts.map((names) => conflictOver(names, merged.mine, valuesOf(current))));
    if (merged.conflicts.length > 0) throw new SubmitStopped();
    if (merged.changed.length === 0) return current;
    const changes = { ...(pick(values, merged.changed) as Partial<Output>), version: current.version };
    return write(changes).catch(async (error: unknown) => {
      if (!isRefusal(error, commonErrors.edit_conflict) || attempt === SAVE_ATTEMPTS) throw error;
      adopt(await read());
      return save(values, attempt + 1);
    });
  }

  const onCopy = useEffectEvent(adopt);
  // If this fails, the form goes on with the copy at hand, and saving checks its version.
  const refresh = useEffectEvent(() => read().catch(() => undefined));
  useEffect(() => onCopy(item), [item]);
  useEffect(() => {
    let isOpen = true;
    void refresh().then((copy) => isOpen && copy && onCopy(copy));
    return () => void (isOpen = false);
  }, []);

  return { ...form, conflicts, dismissConflicts: () => setConflicts([]), save: (values) => save(values) };
}
