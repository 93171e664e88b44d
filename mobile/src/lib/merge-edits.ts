import { cleanText } from '@hanin/contract/text';

type Values = Record<string, unknown>;

export function pick(values: Values, names: string[]): Values {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** Ignores the differences that the server would clean away, such as a space at the end. */
function fingerprint(values: Values, names: string[]): string {
  return JSON.stringify(
    names.map((name) => values[name]),
    (_key, value: unknown) => (typeof value === 'string' ? cleanText(value) || null : value),
  );
}

export function agreeOn(names: string[], one: Values, other: Values): boolean {
  return fingerprint(one, names) === fingerprint(other, names);
}

interface Versions {
  /** What the item held when the member began to change it. A field that is missing here is not known. */
  startedFrom: Values;
  mine: Values;
  /** What the server holds now. */
  saved: Values;
}

/**
 * Brings an edit in progress up to date. A group of fields that the member left alone takes the saved values.
 * One that both sides changed is a conflict: it keeps the member's values and its old starting point.
 */
export function mergeEdits(
  groups: string[][],
  { startedFrom, mine, saved }: Versions,
): Omit<Versions, 'saved'> & { changed: string[]; conflicts: string[][] } {
  const isAsStarted = (names: string[], values: Values): boolean =>
    names.some((name) => name in startedFrom) && agreeOn(names, values, startedFrom);
  const changed = groups.filter((names) => !isAsStarted(names, mine) && !agreeOn(names, mine, saved));
  const conflicts = changed.filter((names) => !isAsStarted(names, saved));
  const isDisputed = (name: string): boolean => conflicts.flat().includes(name);
  const settled = Object.keys(saved).filter((name) => !isDisputed(name));
  return {
    startedFrom: { ...pick(saved, settled), ...pick(startedFrom, Object.keys(startedFrom).filter(isDisputed)) },
    mine: { ...saved, ...pick(mine, changed.flat()) },
    changed: changed.flat(),
    conflicts,
  };
}
