import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point, Size } from './geometry';

export const MIDDLE: Point = { x: 0, y: 0 };

/** A touch that travels less than this many pixels is a tap. */
const TAP_TRAVEL = 8;
const KEY_STEP = 32;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -KEY_STEP, y: 0 },
  ArrowRight: { x: KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP },
  ArrowDown: { x: 0, y: KEY_STEP },
};

/** The point between the first two fingers, and how far apart they are. One finger has no spread. */
function gripOf({ nativeEvent }: GestureResponderEvent): Point & { spread: number } {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    x: (a.pageX + b.pageX) / 2,
    y: (a.pageY + b.pageY) / 2,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY),
  };
}

/** Drag, pinch and tap for a map's frame. Arrow keys move it too, and Enter or a screen reader picks its middle. */
export function useMapControls(
  frame: Size,
  move: (to: Point, levels: number) => void,
  pick: (point: Point) => void,
): ViewProps {
  const touch = useRef({ start: MIDDLE, grip: { ...MIDDLE, spread: 0 }, travel: 0 });

  // A finger that lands or lifts moves the grip, which must not move the map.
  function regrip(event: GestureResponderEvent): void {
    touch.current.grip = gripOf(event);
    if (touch.current.grip.spread > 0) touch.current.travel = Infinity;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { locationX, locationY } = event.nativeEvent;
      const start = { x: locationX - frame.width / 2, y: locationY - frame.height / 2 };
      touch.current = { start, grip: gripOf(event), travel: 0 };
      // On Android this keeps the form around the map from scrolling instead.
      return true;
    },
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const before = touch.current.grip;
      const grip = gripOf(event);
      const to = { x: before.x - grip.x, y: before.y - grip.y };
      touch.current.grip = grip;
      touch.current.travel += Math.hypot(to.x, to.y);
      move(to, before.spread > 0 && grip.spread > 0 ? Math.log2(grip.spread / before.spread) : 0);
    },
    onResponderRelease() {
      if (touch.current.travel < TAP_TRAVEL) pick(touch.current.start);
    },
    onKeyDown(event) {
      const { key } = event.nativeEvent;
      const step = ARROWS[key];
      if (step) move(step, 0);
      else if (key === 'Enter') pick(MIDDLE);
      else return;
      event.preventDefault();
    },
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => pick(MIDDLE),
  };
}
