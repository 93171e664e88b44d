import { closePopup, toast } from '@/components/overlays/store';
import { keepPublicScreen } from '@/navigation/navigate';
import { stringsNow } from '@/i18n/strings';
import { pushService } from '@/services/push';
import { useSignInState } from '@/services/sign-in';
import { authStrings } from './strings';
import { useIsPasswordInDoubt } from './unanswered-password';

/** Alerts and the open menu outlive their screens, so they are withdrawn however a sign-in ends. */
export function cleanUpOnSignOut(): void {
  useSignInState.subscribe(({ signIn }, before) => {
    if (!before.signIn || before.signIn.userId === signIn?.userId) return;
    if (!signIn) keepPublicScreen();
    closePopup();
    if (useIsPasswordInDoubt.getState()) toast(stringsNow(authStrings)('tryNewPassword'));
    void pushService.clear();
  });
}
