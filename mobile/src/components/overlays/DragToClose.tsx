import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CLOSE_DISTANCE, type DragToCloseProps } from './dragging';

export function DragToClose({ handle, onClose, style, children }: DragToCloseProps): ReactElement {
  const offset = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // It slides back either way, since a sheet with typed text asks before it closes.
      offset.set(withTiming(0));
      if (translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
    });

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
