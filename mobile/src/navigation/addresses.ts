import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
  type PartialState,
  type PathConfigMap,
} from '@react-navigation/native';
import { isWideNow } from '@/theme/window-width';
import { FIRST_SCREEN, mayOpen, shownTo, type Viewer } from './access';
import { listOf } from './lists';
import { SCREENS } from './screens';
import type { ScreenName, TabName, Target } from './types';

type StackState = PartialState<NavigationState>;

/** The stack's route that holds the tab navigator. */
export const TABS_ROUTE = 'Tabs';

export type StackParams = Record<Exclude<ScreenName, TabName>, object | undefined> & {
  [TABS_ROUTE]: NavigatorScreenParams<ParamListBase>;
};

export const isTab = (screen: ScreenName): screen is TabName => SCREENS[screen].kind === 'tab';

const NAMES = Object.keys(SCREENS) as ScreenName[];
export const TAB_SCREENS = NAMES.filter(isTab);
export const STACK_SCREENS = NAMES.filter((name) => !isTab(name));

const pathsOf = (names: ScreenName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, SCREENS[name].path.replace(/^\//, '')]));

export const LINKING_CONFIG: { screens: PathConfigMap<StackParams> } = {
  screens: { [TABS_ROUTE]: { screens: pathsOf(TAB_SCREENS) }, ...pathsOf(STACK_SCREENS) },
};

/** What precedes the path in a link to our server, in one to Expo Go, and in one with the app's own scheme. */
const ORIGIN = /^(https?:\/\/[^/?#]*|exps?:\/\/[^/?#]*(\/--)?|[\w+.-]+:\/)/i;

/** The screen behind a path or a whole link. One that is unknown or malformed gives `NotFound`. */
export function targetOf(link: string): Target {
  try {
    const state = getStateFromPath(link.replace(ORIGIN, '').replace(/#.*/, ''), LINKING_CONFIG);
    const route = state && findFocusedRoute(state);
    return route ? ([route.name, textParams(route.params)] as Target) : ['NotFound'];
  } catch {
    return ['NotFound'];
  }
}

/** Keeps the parameters that are strings. An unset one would be written into the address as "undefined". */
export function textParams(params: object = {}): object {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => typeof value === 'string'));
}

function routeOf([name, params]: Target): StackState['routes'][number] {
  const route = { name, params: textParams(params) };
  return isTab(name) ? { name: TABS_ROUTE, state: { routes: [route] } } : route;
}

export function addressOf(target: Target): string {
  return getPathFromState({ routes: [routeOf(target)] }, LINKING_CONFIG);
}

/** A new stack that shows the target over the viewer's first screen, or only that screen if they may not open it. */
export function stackFor(viewer: Viewer, wanted: Target): StackState {
  const target = shownTo(viewer, wanted);
  const [name] = target;
  const first = routeOf([FIRST_SCREEN[viewer]]);
  if (!mayOpen(viewer, name)) return { routes: [first] };
  const route = routeOf(target);
  // A wide window shows an item beside its list, also when the item is opened by its address.
  const list = viewer === 'member' && isWideNow() && listOf(name);
  if (list) return { routes: [...stackFor(viewer, [list]).routes, route] };
  return { routes: route.name === first.name ? [route] : [first, route] };
}
