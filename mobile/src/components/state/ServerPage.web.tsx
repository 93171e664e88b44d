import type { ReactNode } from 'react';

const address = location.pathname;
/** The server writes a shared meetup into the page, so that it can be read while the app downloads. */
let page = document.querySelector('#root > .shared');

// Moving the page to another parent resets its scroll position, which is therefore kept here.
const scroller = page?.querySelector('article');
let scrollTop = scroller?.scrollTop ?? 0;

function adopt(box: HTMLDivElement): () => void {
  if (page) box.append(page);
  if (scrollTop > 0) scroller?.scrollTo(0, scrollTop);
  return () => {
    scrollTop = scroller?.scrollTop ?? 0;
    // If no other placeholder takes the page over, the app has drawn its own.
    queueMicrotask(() => void (page?.isConnected || (page = null)));
  };
}

/** Shows the server's page in place of a placeholder, so that a meetup does not vanish while it is being read. */
export function ServerPageOr({ children }: { children?: ReactNode }): ReactNode {
  return page && location.pathname === address ? <div ref={adopt} style={{ display: 'contents' }} /> : children;
}
