import { spotSvg, type SpotName } from '@hanin/contract/drawings/spots';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useScheme } from '@/theme/styles';

/** Shows SVG text from the contract's drawings, as decoration. Android reads a data address only in base 64. */
export function Drawing({ svg, style }: { svg: string; style: ImageProps['style'] }): ReactElement {
  return (
    <Image
      source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
      alt=""
      accessibilityLabel=""
      cachePolicy="memory"
      style={style}
    />
  );
}

/** A small scene, for one of the three audiences or for an empty state. */
export function Spot({ name, width = 160 }: { name: SpotName; width?: number }): ReactElement {
  return <Drawing svg={spotSvg(name, useScheme())} style={{ width, height: width * 0.75 }} />;
}
