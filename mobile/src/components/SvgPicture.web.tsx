import type { CSSProperties, ReactElement } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  borderRadius: 'inherit',
};

/** expo-image measures and watches each picture, which a list full of drawings can do without. */
export function SvgPicture({ uri, style }: { uri: string; style: StyleProp<ImageStyle> }): ReactElement {
  return (
    <View style={style}>
      <img src={uri} alt="" style={FILL} />
    </View>
  );
}
