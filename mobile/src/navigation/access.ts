import { SCREENS, type ScreenEntry } from './screens';
import type { ScreenName, Target } from './types';

/** Who is using the app. A visitor is signed out. */
export type Viewer = 'visitor' | 'member' | 'banned';

/** The screen at the bottom of each viewer's stack, where going back ends. */
export const FIRST_SCREEN = { visitor: 'Welcome', member: 'Home', banned: 'Decisions' } as const;

export function mayOpen(viewer: Viewer, screen: ScreenName): boolean {
  const { openTo }: ScreenEntry = SCREENS[screen];
  if (openTo === 'anyone') return true;
  if (openTo === 'membersAndBanned') return viewer !== 'visitor';
  return viewer === (openTo === 'visitors' ? 'visitor' : 'member');
}

/** What the viewer gets for a target. A visitor sees a meetup's public page in place of the meetup. */
export function shownTo(viewer: Viewer, target: Target): Target {
  return viewer === 'visitor' && target[0] === 'MeetupPage' ? ['Invitation', target[1]] : target;
}
