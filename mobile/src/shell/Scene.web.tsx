import type { CSSProperties, ReactElement, ReactNode } from 'react';

interface Props {
  isShown: boolean;
  style?: CSSProperties;
  children: ReactNode;
}

/** A covered screen keeps its layout, and is neither drawn nor reached by keyboard. The classes are in index.html. */
export function Scene({ isShown, style, children }: Props): ReactElement {
  return (
    <div className={isShown ? 'scene' : 'scene covered'} aria-hidden={!isShown} style={style}>
      {children}
    </div>
  );
}
