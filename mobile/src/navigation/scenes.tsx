import type { ReactElement } from 'react';

export interface Presentation {
  presentation?: 'fullScreenModal' | 'transparentModal';
  animation?: 'slide_from_bottom';
  gestureEnabled?: boolean;
}

/** A route whose last segment is one of these is a form. */
const FORM_ROUTE = /(^|\/)(new|edit|report|rate)$/;

/** A form slides up as a modal, and a page is pushed. */
export function presentationOf(routeName: string): Presentation {
  return FORM_ROUTE.test(routeName)
    ? { presentation: 'fullScreenModal', animation: 'slide_from_bottom', gestureEnabled: false }
    : {};
}

/** A phone's navigators hide a covered screen by themselves. */
export const sceneLayout: ((scene: { children: ReactElement }) => ReactElement) | undefined = undefined;
