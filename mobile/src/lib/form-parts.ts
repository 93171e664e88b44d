import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

/** Ends a submit before anything is saved. A message, if there is one, is shown to the member. */
export class SubmitStopped extends Error {}

/** How to show one version of a field, for when two edits disagree about it. */
export interface FieldSummary {
  names: string[];
  label: string;
  show(values: FieldValues): ReactNode;
}

/** What the fields that are on screen have told their form about themselves. */
interface FormParts {
  beforeSubmit: Set<() => Promise<unknown>>;
  summaries: Set<FieldSummary>;
}

const partsByControl = new WeakMap<object, FormParts>();

export function partsOf(control: object): FormParts {
  const parts = partsByControl.get(control) ?? { beforeSubmit: new Set(), summaries: new Set() };
  partsByControl.set(control, parts);
  return parts;
}

function useListedIn<Item>(set: Set<Item>, item: Item): void {
  useEffect(() => {
    set.add(item);
    return () => void set.delete(item);
  }, [set, item]);
}

/** Makes the form wait for a field's unfinished work, such as an upload. If `finish` rejects, nothing is sent. */
export function useBeforeSubmit(control: object, finish: () => Promise<unknown>): void {
  useListedIn(partsOf(control).beforeSubmit, finish);
}

/**
 * Tells an edit form how to show this field in a conflict. Several `names`, such as a price and its
 * currency, make sense only together, so they are compared, sent and chosen as one.
 */
export function useFieldSummary(control: object, names: string[], label: string, show: FieldSummary['show']): void {
  useListedIn(partsOf(control).summaries, { names, label, show });
}
