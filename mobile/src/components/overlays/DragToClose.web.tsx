import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CLOSE_DISTANCE, type DragToCloseProps } from './dragging';

/** Pointer events do here what the gesture library does on a phone, which keeps it out of the web's download. */
export function DragToClose({ handle, onClose, style, children }: DragToCloseProps): ReactElement {
  const startY = useRef(0);
  const [offset, setOffset] = useState<number | null>(null);

  function start({ target, currentTarget, pointerId, clientY }: PointerEvent): void {
    // Capturing a press on the close button would take its click away.
    if (target instanceof Element && target.closest('button')) return;
    currentTarget.setPointerCapture(pointerId);
    startY.current = clientY;
    setOffset(0);
  }

  return (
    <View style={[style, styles.rising, offset === null ? styles.settling : { transform: [{ translateY: offset }] }]}>
      <div
        style={{ touchAction: 'none', userSelect: 'none', cursor: 'grab' }}
        onPointerDown={start}
        onPointerMove={({ clientY }) => offset !== null && setOffset(Math.max(0, clientY - startY.current))}
        onPointerUp={({ clientY }) => offset !== null && clientY - startY.current > CLOSE_DISTANCE && onClose()}
        onLostPointerCapture={() => setOffset(null)}
      >
        {handle}
      </div>
      {children}
    </View>
  );
}

// These are react-native-web's own style properties, which React Native's types do not list.
const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ from: { transform: 'translateY(48px)' } }],
    animationDuration: '200ms',
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
  settling: { transitionProperty: 'transform', transitionDuration: '160ms' } as ViewStyle,
});
