// The web app loads this file, and all that only it imports, in a second download.
import type { ComponentType } from 'react';
import type { ScreenName } from '@/navigation/types';
import { screenFiles } from './files';

/** @public Read from a dynamic import of this file, which knip cannot follow. */
export { RegionSheet } from '@/features/regions/RegionSheet';
/** @public Read in the same way. */
export { PhotoViewer } from '@/features/media/PhotoViewer';

/** The component with the screen's name, from the file with that name. */
export function componentOf(name: ScreenName): ComponentType {
  const file = screenFiles.keys().find((path) => path.endsWith(`/${name}.tsx`));
  const component = file && screenFiles<Record<string, ComponentType>>(file)[name];
  if (!component) throw new Error(`No ${name}.tsx under screens/ exports ${name}.`);
  return component;
}
