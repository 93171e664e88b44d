import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { replace } from './navigate';
import type { Target } from './types';

/** Replaces the screen that renders it with another. */
export function Redirect({ to }: { to: Target }): null {
  const [target] = useState(to);
  useFocusEffect(useCallback(() => replace(...target), [target]));
  return null;
}
