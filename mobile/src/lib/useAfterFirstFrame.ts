import { useEffect, useState } from 'react';
import { afterFrame } from './after-frame';

/** False until the component has been drawn once, so that a costly part does not hold back the rest. */
export function useAfterFirstFrame(): boolean {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => void afterFrame().then(() => setDrawn(true)), []);
  return isDrawn;
}
