import type { SCREENS } from './screens';

type Screens = typeof SCREENS;

export type ScreenName = keyof Screens;
export type TabName = { [Name in ScreenName]: Screens[Name]['kind'] extends 'tab' ? Name : never }[ScreenName];

/** The names after the colons of a path: `id` for `/meetups/:id/edit`. */
type PathParam<Path> = Path extends `${infer First}/${infer Rest}`
  ? PathParam<First> | PathParam<Rest>
  : Path extends `:${infer Param}`
    ? Param
    : never;

export type ParamsOf<Name extends ScreenName> = Record<PathParam<Screens[Name]['path']>, string> &
  (Screens[Name] extends { query: infer Query } ? Query : unknown);

/** A screen and its parameters, such as `['MeetupPage', { id }]`. They may be left out if none is required. */
export type Target = {
  [Name in ScreenName]: object extends ParamsOf<Name>
    ? [screen: Name, params?: ParamsOf<Name>]
    : [screen: Name, params: ParamsOf<Name>];
}[ScreenName];
