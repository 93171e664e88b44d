import { useEffect, useState } from 'react';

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
