import { useEffect, useState } from 'react';

/** Passes on the address that the page was loaded with. React Navigation follows the address bar from then on. */
export function followIncomingLinks(open: (link: string) => void): () => void {
  open(location.pathname + location.search);
  return () => undefined;
}

const readFragment = (): string => location.hash.slice(1);

export function useLinkFragment(): string {
  const [fragment, setFragment] = useState(readFragment);
  useEffect(() => {
    const update = ({ newURL }: HashChangeEvent): void => setFragment(new URL(newURL).hash.slice(1));
    window.addEventListener('hashchange', update);
    return () => window.removeEventListener('hashchange', update);
  }, []);
  return fragment;
}

export function hideLinkFragment(): void {
  history.replaceState(history.state, '', location.pathname + location.search);
}
