import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { FIRST_SCREEN, mayOpen, shownTo, type Viewer } from './access';
import { addressOf, isTab, TABS_ROUTE, targetOf, textParams, type StackParams } from './addresses';
import { readDestination, saveDestination } from './destination';
import type { Target } from './types';

type Move = 'push' | 'replace' | 'popTo';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Null while no navigator is on screen: during start-up, and while a member's account loads. */
let viewer: Viewer | null = null;
/** The last move that was asked for during that time. */
let postponed: { move: Move; target: Target } | null = null;

/** Opens a screen over the current one. If it is already the current one, only its parameters change. */
export function push(...target: Target): void {
  go('push', target);
}

/** Opens a screen in place of the current one, as a saved form gives way to what it made. */
export function replace(...target: Target): void {
  go('replace', target);
}

/** Closes screens down to the given one. If it is not open, it replaces the current screen. */
export function backTo(...target: Target): void {
  go('popTo', target);
}

export function goBack(): void {
  if (viewer && navigationRef.canGoBack()) navigationRef.goBack();
}

/**
 * Opens a path that the server sent, or a whole link. It may be called at any time: during start-up it waits
 * for the app, and for a signed-out visitor it waits for the sign-in.
 */
export function openLink(link: string): void {
  go('push', targetOf(link));
}

/** The screen in front, with its parameters. */
export function currentTarget(): Target | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route && ([route.name, route.params] as Target);
}

function isCurrent(target: Target): boolean {
  const current = currentTarget();
  return current?.[0] === target[0] && addressOf(current).split('?')[0] === addressOf(target).split('?')[0];
}

function go(move: Move, wanted: Target): void {
  const target = viewer ? shownTo(viewer, wanted) : wanted;
  const [screen] = target;
  const params = textParams(target[1]);
  if (!viewer) {
    postponed = { move, target };
  } else if (!mayOpen(viewer, screen)) {
    if (viewer === 'visitor' && screen !== 'Home') saveDestination(addressOf(target));
    else backTo(FIRST_SCREEN[viewer]);
  } else if (isCurrent(target)) {
    navigationRef.dispatch(CommonActions.replaceParams(params));
  } else if (isTab(screen)) {
    // The tabs exist once, at the bottom of the stack, so every way to a tab closes the screens above them.
    navigationRef.dispatch(StackActions.popTo(TABS_ROUTE, { screen, params }));
  } else {
    navigationRef.dispatch(StackActions[move](screen, params));
  }
}

/** Call when a sign-in ends. A screen that needs no sign-in, such as a password reset, then stays open. */
export function keepPublicScreen(): void {
  const target = currentTarget();
  if (target && mayOpen('visitor', target[0])) postponed = { move: 'push', target };
}

/** What a navigator that is about to appear should show first. */
export function postponedTarget(): Target | undefined {
  return postponed?.target;
}

/** The navigator calls this once it is on screen, and calls the result when it leaves. */
export function startNavigating(newViewer: Viewer): () => void {
  viewer = newViewer;
  if (postponed) go(postponed.move, postponed.target);
  postponed = null;

  const destination = readDestination();
  if (destination && viewer !== 'visitor') {
    saveDestination(null);
    openLink(destination);
  }
  return () => {
    viewer = null;
  };
}
