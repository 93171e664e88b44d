import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A sheet that is let go further down than this closes. Otherwise it slides back. */
export const CLOSE_DISTANCE = 90;

export interface DragToCloseProps {
  /** The part that can be dragged. The rest is left free to scroll. */
  handle: ReactElement;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
