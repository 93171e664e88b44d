import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Presentation } from './scenes';

/** Under any other presentation, the stack takes the covered screen out of the layout, and its lists measure anew. */
export function presentationOf(): Presentation {
  return { presentation: 'transparentModal' };
}

/** A covered screen keeps its layout, and is neither drawn nor reached by keyboard. The classes are in index.html. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  return <div className={useIsFocused() ? 'scene' : 'scene covered'}>{children}</div>;
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
