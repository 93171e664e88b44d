import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ScreenName } from './types';

/** The lists that a wide window keeps in view, each with the screens that its rows open. */
const DETAILS = {
  Chats: ['ChatRoom', 'DirectRoom'],
  Meetups: ['MeetupPage'],
  ModerationQueue: ['CasePage'],
} satisfies Partial<Record<ScreenName, ScreenName[]>>;

export type ListName = keyof typeof DETAILS;

const LISTS = Object.keys(DETAILS) as ListName[];

/** The list whose rows open this screen. */
export function listOf(screen: string): ListName | undefined {
  return LISTS.find((list) => DETAILS[list].some((detail) => detail === screen));
}

/** The screen that a route of the stack shows. For the tabs, that is the chosen one. */
export function screenOf(route: Route<string>): string {
  return getFocusedRouteNameFromRoute(route) ?? route.name;
}

interface OpenList {
  name: ListName;
  /** Its place in the stack. */
  index: number;
  /** The item that is open beside it. */
  openId: string | undefined;
  opens(screen: string): boolean;
}

/** The list nearest to the top of a stack. */
export function listIn(routes: Route<string>[]): OpenList | undefined {
  const names = routes.map((route) => LISTS.find((list) => list === screenOf(route)));
  const index = names.findLastIndex(Boolean);
  const name = names[index];
  if (!name) return undefined;
  const params: { id?: string } | undefined = routes[index + 1]?.params;
  return { name, index, openId: params?.id, opens: (screen) => listOf(screen) === name };
}
