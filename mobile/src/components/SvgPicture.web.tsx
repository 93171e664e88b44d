import type { ReactElement } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';

/** For an SVG in an `img`, a browser builds a whole document, which makes a list stutter. The class is in index.html. */
export function SvgPicture({ svg, style }: { svg: string; style: StyleProp<ImageStyle> }): ReactElement {
  return (
    <View aria-hidden style={style}>
      <div className="drawing" dangerouslySetInnerHTML={{ __html: svg }} />
    </View>
  );
}
