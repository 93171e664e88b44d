import type { ComponentType } from 'react';
import * as screens from '@/screens/deferred';

export type DeferredName = Exclude<keyof typeof screens, 'RegionSheet'>;

/** A phone has its whole bundle at once, so nothing is deferred there. */
export function deferred(name: DeferredName): ComponentType {
  return screens[name];
}
