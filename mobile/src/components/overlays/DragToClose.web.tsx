import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DragToCloseProps } from './DragToClose';

/** On the web a sheet closes by its button, its backdrop or Escape. */
export function DragToClose({ handle, style, children }: DragToCloseProps): ReactElement {
  return (
    <View style={style}>
      {handle}
      {children}
    </View>
  );
}
