import { fill, type Localized } from '@hanin/contract/language';
import type { Wording } from './tables';

const DELETED: Localized = { ko: '탈퇴한 회원', en: 'deleted user' };

/** Nicknames are never stored in a notification, so a rename or a deletion reaches every copy. */
export function notificationText({ text, slots }: Wording, actorName: string | null): Localized {
  return fill(text, { name: actorName ?? DELETED, ...slots });
}
