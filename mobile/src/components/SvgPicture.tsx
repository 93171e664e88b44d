import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';

export function SvgPicture({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }): ReactElement {
  return <Image source={{ uri }} alt="" accessibilityLabel="" cachePolicy="memory" style={style} />;
}
