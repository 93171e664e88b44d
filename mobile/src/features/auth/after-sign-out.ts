import { closePopup } from '@/components/overlays/store';
import { keepPublicScreen } from '@/navigation/navigate';
import { pushService } from '@/services/push';
import { useSignInState } from '@/services/sign-in';

/** Alerts and the open menu outlive their screens, so they are withdrawn however a sign-in ends. */
export function cleanUpOnSignOut(): void {
  useSignInState.subscribe(({ signIn }, before) => {
    if (!before.signIn || before.signIn.userId === signIn?.userId) return;
    if (!signIn) keepPublicScreen();
    closePopup();
    void pushService.clear();
  });
}
