import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 16;

let last = { at: -Infinity, x: 0, y: 0 };

/** Remembers a tap that may change what lies under the finger, such as one that closes a sheet. */
export function noteTap(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A key press and a screen reader's action have no position.
  if (x && y) last = { at: performance.now(), x, y };
}

/** Whether this is the second half of a double tap whose first half was remembered. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const tap: { pageX?: number; pageY?: number; pointerType?: string; detail?: number } = event?.nativeEvent ?? {};
  // For a mouse, the browser counts the clicks itself, by the system's double-click setting.
  if (tap.pointerType === 'mouse' && tap.detail === 1) return false;
  const { pageX: x, pageY: y } = tap;
  return !!x && !!y && performance.now() - last.at < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
}
