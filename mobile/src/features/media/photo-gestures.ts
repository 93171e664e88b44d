import { Animated, PanResponder, type GestureResponderEvent, type PanResponderGestureState } from 'react-native';

const ZOOM = { step: 2.5, most: 5 };
const SWIPE_PX = 60;
const TAP = { withinPx: 10, doubleWithinMs: 300 };

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

function spreadOf({ nativeEvent }: GestureResponderEvent): number | undefined {
  const [one, other] = nativeEvent.touches;
  return one && other && Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
}

/**
 * Pinch or double-tap to zoom, drag to look around, and swipe to turn while not zoomed. It uses the core responder,
 * which also follows a mouse, so the web needs no gesture library.
 */
export class PhotoGestures {
  private readonly shown = { x: new Animated.Value(0), y: new Animated.Value(0), scale: new Animated.Value(1) };
  readonly transform = [{ translateX: this.shown.x }, { translateY: this.shown.y }, { scale: this.shown.scale }];
  private frame = { width: 0, height: 0 };
  private now = { x: 0, y: 0, scale: 1 };
  private atTouch = this.now;
  private firstSpread: number | undefined;
  private tappedAt = 0;

  readonly handlers = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => {
      this.atTouch = this.now;
      this.firstSpread = undefined;
    },
    onPanResponderMove: (event, gesture) => this.move(spreadOf(event), gesture),
    onPanResponderRelease: (_event, gesture) => this.release(gesture),
    onPanResponderTerminate: () => this.place(this.now),
  }).panHandlers;

  constructor(private readonly onSwipe: (step: 1 | -1) => void) {}

  setFrame(frame: { width: number; height: number }): void {
    this.frame = frame;
  }

  toggleZoom(): void {
    this.place({ x: 0, y: 0, scale: this.now.scale > 1 ? 1 : ZOOM.step });
  }

  reset(): void {
    this.place({ x: 0, y: 0, scale: 1 });
  }

  /** Keeps the frame covered, so the photo cannot be dragged out of sight. */
  private place({ x, y, scale }: typeof this.now): void {
    const within = (value: number, side: number): number =>
      clamp(value, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    this.now = { x: within(x, this.frame.width), y: within(y, this.frame.height), scale };
    for (const part of ['x', 'y', 'scale'] as const) this.shown[part].setValue(this.now[part]);
  }

  private move(spread: number | undefined, { dx, dy }: PanResponderGestureState): void {
    this.firstSpread ??= spread;
    const { x, y, scale } = this.atTouch;
    const pinched =
      spread && this.firstSpread ? clamp((scale * spread) / this.firstSpread, 1, ZOOM.most) : this.now.scale;
    this.place({ x: x + dx, y: y + dy, scale: pinched });
    if (this.isSwiping()) this.shown.x.setValue(dx);
  }

  private isSwiping(): boolean {
    return this.now.scale === 1 && this.firstSpread === undefined;
  }

  private release({ dx, dy }: PanResponderGestureState): void {
    const isTap = this.firstSpread === undefined && Math.hypot(dx, dy) < TAP.withinPx;
    const isDoubleTap = isTap && Date.now() - this.tappedAt < TAP.doubleWithinMs;
    this.tappedAt = isTap && !isDoubleTap ? Date.now() : 0;
    if (isDoubleTap) return this.toggleZoom();
    this.place(this.now);
    if (this.isSwiping() && Math.abs(dx) > SWIPE_PX) this.onSwipe(dx < 0 ? 1 : -1);
  }
}
