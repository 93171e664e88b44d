import { MENTIONS_LIMIT, type Outgoing } from '@hanin/contract/chat';

/** Stands in for a member's id when a host mentions the whole group. */
export const EVERYONE = 'everyone';

/** The members picked for a draft, by the word that stands for each in its text. */
export type PickedMentions = Record<string, string>;

/** A nickname's own spaces become no-break ones, so that a mention runs to the next ordinary space. */
export const mentionWord = (nickname: string): string => `@${nickname.replaceAll(' ', '\u00a0')}`;

/** Gives plain text at the even positions, and mentions at the odd ones. */
export function splitAtMentions(text: string): string[] {
  return text.split(/((?:^|[ \n])@[^ \n]+)/);
}

/** Where an edit ended, which is where the cursor is. Platforms differ on when they report the selection itself. */
export function endOfEdit(before: string, after: string): number {
  let same = 0;
  while (same < Math.min(before.length, after.length) && before.at(-1 - same) === after.at(-1 - same)) same += 1;
  return after.length - same;
}

/** What has been typed after an `@` that starts the word at the cursor. */
export function mentionBeingTyped(text: string, cursor: number): string | undefined {
  return /(?:^|\s)[@＠](\S{0,20})$/.exec(text.slice(0, cursor))?.[1];
}

/** Only those whose word is still in the text are mentioned. */
export function mentionsIn(text: string, picked: PickedMentions = {}): Pick<Outgoing, 'mentions' | 'mentionsEveryone'> {
  // A particle may follow a mention, as in @민지님, so each word goes to the longest nickname that starts it.
  const longestFirst = Object.entries(picked).sort(([a], [b]) => b.length - a.length);
  const ids = new Set(
    text.split(/[ \n]/).flatMap((typed) => longestFirst.find(([word]) => typed.startsWith(word))?.[1] ?? []),
  );
  const mentionsEveryone = ids.delete(EVERYONE) || undefined;
  return { mentions: ids.size > 0 ? [...ids].slice(0, MENTIONS_LIMIT) : undefined, mentionsEveryone };
}
