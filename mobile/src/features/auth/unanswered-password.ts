import { create } from 'zustand';
import { stringsNow } from '@/i18n/strings';
import { NetworkError } from '@/services/api';
import { authStrings } from './strings';

/** True from a lost reply to a new password until the next sign-in. The server may or may not have stored it. */
export const useIsPasswordInDoubt = create<boolean>(() => false);

/** For `.catch` on a request that sets a password. "Cannot connect" would suggest that the old one still works. */
export function explainLostReply(error: unknown): never {
  if (error instanceof NetworkError) {
    useIsPasswordInDoubt.setState(true);
    error.message = stringsNow(authStrings)('tryNewPassword');
  }
  throw error;
}
