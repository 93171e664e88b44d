import { spotSvg, type SpotName } from '@hanin/contract/drawings/spots';
import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import { useScheme } from '@/theme/styles';
import { SvgPicture } from './SvgPicture';

/** Shows SVG text from the contract's drawings, as decoration. Android reads a data address only in base 64. */
export function Drawing({ svg, style }: { svg: string; style: StyleProp<ImageStyle> }): ReactElement {
  return <SvgPicture uri={`data:image/svg+xml;base64,${btoa(svg)}`} style={style} />;
}

/** A small scene, for one of the three audiences or for an empty state. */
export function Spot({ name, width = 160 }: { name: SpotName; width?: number }): ReactElement {
  return <Drawing svg={spotSvg(name, useScheme())} style={{ width, height: width * 0.75 }} />;
}
