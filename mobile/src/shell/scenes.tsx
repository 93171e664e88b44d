import type { ReactElement } from 'react';
import type { ScreenEntry } from '@/navigation/screens';

export interface Presentation {
  presentation?: 'fullScreenModal' | 'transparentModal';
  animation?: 'slide_from_bottom';
  gestureEnabled?: boolean;
}

/** A form slides up as a modal, and a page is pushed. */
export function presentationOf(kind: ScreenEntry['kind']): Presentation {
  return kind === 'form'
    ? { presentation: 'fullScreenModal', animation: 'slide_from_bottom', gestureEnabled: false }
    : {};
}

/** A phone's navigators hide a covered screen by themselves. */
export const sceneLayout: ((scene: { children: ReactElement }) => ReactElement) | undefined = undefined;
