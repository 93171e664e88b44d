import type { ReactNode } from 'react';

/** Only a browser gets a page from the server. */
export function ServerPageOr({ children }: { children?: ReactNode }): ReactNode {
  return children;
}
