import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

/** Android reads a data address only in base 64. */
export function SvgPicture({ svg, style }: { svg: string; style: StyleProp<ImageStyle> }): ReactElement {
  const uri = `data:image/svg+xml;base64,${btoa(svg)}`;
  return <Image source={{ uri }} alt="" accessibilityLabel="" cachePolicy="memory" style={style} />;
}
