import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { create } from 'zustand';

/** A development build is launched by a link of this kind, which names no screen. */
const DEVELOPMENT_LAUNCH = '://expo-development-client';

const useLatestLink = create(() => ({ fragment: '' }));

/** Passes on the link that launched the app, and then each that arrives while it runs. */
export function followIncomingLinks(open: (link: string) => void): () => void {
  function receive(url: string | null): void {
    if (!url || url.includes(DEVELOPMENT_LAUNCH)) return;
    // Android can rebuild the app in a process that lives on, and would then offer the same link again.
    clearInitialURL();
    useLatestLink.setState({ fragment: url.split('#')[1] ?? '' });
    open(url);
  }
  receive(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}

/** The text after the `#` of the latest link. Mailed links carry their secret there, out of servers' logs. */
export function useLinkFragment(): string {
  return useLatestLink((link) => link.fragment);
}

/** Takes a used secret out of the browser's address bar. A phone has none. */
export function hideLinkFragment(): void {}
