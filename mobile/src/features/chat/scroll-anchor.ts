/** Within this many pixels, the end counts as in view. */
const NEAR_END = 40;
/** A row counts as on screen once its first line shows below the sender's name, or all of it but its padding does. */
const ROW = { throughFirstLine: 60, padding: 12 };

interface Measured {
  scrollTop: number;
  furthest: number;
  followsEnd: boolean;
  /** The rows on screen, each with its distance from the top of the content. */
  anchors: { row: HTMLElement; top: number }[];
}

interface View {
  first: number;
  last: number;
  isAtEnd: boolean;
}

/** How many rows pass a test that all later ones fail. It halves the rows, because reading each one's place is slow. */
function countLeading(rows: HTMLElement[], passes: (row: HTMLElement) => boolean): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(rows[middle] as HTMLElement)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * For the web only: keeps the rows on screen still while others come, go or change their height.
 * The browser's own anchoring does nothing at the very top, which is just where older messages arrive.
 */
export class ScrollAnchor {
  private measured: Measured | undefined;
  private wasHidden = false;

  /** Scrolls to a row, or to the end without one. It does nothing once `settle` has taken over. */
  start(box: HTMLElement, row: HTMLElement | undefined, headroom: number): void {
    if (!this.measured) box.scrollTop = row ? row.offsetTop - headroom : box.scrollHeight;
  }

  /** Call after any scroll or change. Gives the positions of the rows on screen, unless the list is hidden. */
  settle(box: HTMLElement, rows: HTMLElement[], followsEnd: boolean): View | undefined {
    if (box.clientHeight > 0) this.restore(box, followsEnd);
    this.wasHidden = box.clientHeight === 0;
    if (this.wasHidden) return undefined;

    const { scrollTop, clientHeight, scrollHeight } = box;
    const isAbove = ({ offsetTop, offsetHeight }: HTMLElement): boolean => offsetTop + offsetHeight <= scrollTop;
    const isReached = ({ offsetTop, offsetHeight }: HTMLElement): boolean =>
      offsetTop + Math.min(ROW.throughFirstLine, offsetHeight - ROW.padding) < scrollTop + clientHeight;
    const [above, reached] = [countLeading(rows, isAbove), countLeading(rows, isReached)];
    const [first, last] = above < reached ? [above, reached - 1] : [-1, -1];
    const anchors = rows.slice(first, last + 1).map((row) => ({ row, top: row.offsetTop }));
    const furthest = scrollHeight - clientHeight;
    this.measured = { scrollTop, furthest, followsEnd, anchors };
    return { first, last, isAtEnd: furthest - scrollTop < NEAR_END };
  }

  private restore(box: HTMLElement, followsEnd: boolean): void {
    const before = this.measured;
    if (!before) return;
    const furthest = box.scrollHeight - box.clientHeight;
    // Hiding or shortening the list makes the browser scroll it, which must not pass for the member's own scrolling.
    const wasForced = this.wasHidden || (before.scrollTop > furthest && furthest < before.furthest);
    const scrolledTo = wasForced ? before.scrollTop : box.scrollTop;
    const staysAtEnd = before.followsEnd && followsEnd && before.furthest - scrolledTo < NEAR_END;
    // The first row loses its date and name when older ones arrive above it, so the second is the steadier.
    const [topmost, second] = before.anchors.filter(({ row }) => row.isConnected);
    const anchor = second ?? topmost;
    const shift = anchor ? anchor.row.offsetTop - anchor.top : 0;
    if (staysAtEnd && furthest !== before.furthest) box.scrollTop = furthest;
    else if (shift !== 0 || wasForced) box.scrollTop = scrolledTo + shift;
  }
}
