import { SERVER_URL } from '@/services/server-url';

/** The address that opens a meetup in the app or on the web. */
export function linkTo({ id }: { id: string }): string {
  return `${SERVER_URL}/meetups/${id}`;
}
