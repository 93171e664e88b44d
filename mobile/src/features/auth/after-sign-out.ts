import { closePopup } from '@/components/overlays/store';
import { keepPublicScreen } from '@/navigation/navigate';
import { pushService } from '@/services/push';
import { useSessionState } from '@/services/session';

/** Alerts and the open menu outlive their screens, so they are withdrawn however a sign-in ends. */
export function cleanUpOnSignOut(): void {
  useSessionState.subscribe(({ session }, before) => {
    if (!before.session || before.session.userId === session?.userId) return;
    if (!session) keepPublicScreen();
    closePopup();
    void pushService.clear();
  });
}
