import type { Push, PushPermission, PushService } from './push-types';

const listeners = new Set<(push: Push) => void>();
const showing = new Set<Notification>();

async function permission(): Promise<PushPermission> {
  // Chrome on Android has the class, but its constructor throws: it shows alerts only from a service worker.
  if (typeof Notification === 'undefined' || /Android/.test(navigator.userAgent)) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

/** A browser alerts only while the page is open in a background tab. In the front tab, the bell and the badges are enough. */
export const pushService: PushService = {
  canSchedule: false,
  permission,

  async register() {
    if ((await permission()) === 'unasked') await Notification.requestPermission();
    return permission();
  },

  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  async present(push) {
    if (!document.hidden || (await permission()) !== 'granted') return;
    // Every open tab raises the same alert. With one tag, the browser shows it once.
    const alert = new Notification(push.title, { body: push.body, tag: push.inboxId ?? push.link });
    showing.add(alert);
    alert.onclose = () => showing.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      for (const listener of listeners) listener(push);
    };
  },

  schedule: () => Promise.resolve(),
  setBadge: () => Promise.resolve(),
  defineBackgroundCheck: () => undefined,
  setBackgroundChecks: () => Promise.resolve(),

  async clear() {
    for (const alert of showing) alert.close();
  },
};
