import { spotSvg, type SpotName } from '@hanin/contract/drawings/spots';
import type { ReactElement } from 'react';
import { useScheme } from '@/theme/styles';
import { SvgPicture } from './SvgPicture';

/** Shows SVG that our own code has drawn, as decoration. It becomes part of the page, so it must hold no member's text. */
export const Drawing = SvgPicture;

/** A small scene, for one of the three audiences or for an empty state. */
export function Spot({ name, width = 160 }: { name: SpotName; width?: number }): ReactElement {
  return <Drawing svg={spotSvg(name, useScheme())} style={{ width, height: width * 0.75 }} />;
}
