import { sharedUrl } from '@/services/shared-url';

/** The address that opens a meetup in the app or on the web. */
export function linkTo({ id }: { id: string }): string {
  return sharedUrl('meetups', id);
}
