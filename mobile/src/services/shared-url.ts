import type { SharedSection } from '@hanin/contract/app-links';
import { SERVER_URL } from './server-url';

/** The address to share for an item. It opens the phone app where that is installed, and the web app otherwise. */
export function sharedUrl(section: SharedSection, id: string): string {
  return `${SERVER_URL}/${section}/${id}`;
}
