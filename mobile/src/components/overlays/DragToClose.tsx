import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 90;

export interface DragToCloseProps {
  /** The part that can be dragged. The rest is left free to scroll. */
  handle: ReactElement;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DragToClose({ handle, onClose, style, children }: DragToCloseProps): ReactElement {
  const offset = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > CLOSE_DISTANCE ? scheduleOnRN(onClose) : offset.set(withTiming(0))));

  return (
    <Animated.View style={[style, follow]}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={drag}>{handle}</GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
