import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useAfterFirstFrame } from '@/lib/useAfterFirstFrame';
import { ScrollAnchor } from './scroll-anchor';
import type { ScrollerProps } from './scroller-props';

/** The first frame draws only this many rows, of which a few lie above the starting one. */
const FIRST_FRAME = { rows: 18, above: 2 };

const BOX: CSSProperties = {
  flex: '1 1 0',
  position: 'relative',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  willChange: 'scroll-position',
};
/** The browser can then keep what it has painted of a row while others change. */
const ROW: CSSProperties = { contain: 'layout' };

/** A timeline holds a few hundred messages at most, so all are in the page, in the order that the Tab key needs. */
export function Scroller<Row>(props: ScrollerProps<Row>): ReactElement {
  const { testID, rows, keyOf, renderRow, startIndex, headroom, followsEnd, footer, onView } = props;
  const boxRef = useRef<HTMLDivElement>(null);
  const [anchor] = useState(() => new ScrollAnchor());
  const isWhole = useAfterFirstFrame() || rows.length <= FIRST_FRAME.rows;
  const lastFrom = rows.length - FIRST_FRAME.rows;
  const from = isWhole
    ? 0
    : Math.max(0, startIndex < 0 ? lastFrom : Math.min(startIndex - FIRST_FRAME.above, lastFrom));

  const settle = useEffectEvent(() => {
    const box = boxRef.current;
    if (!box) return;
    const elements = Array.from(box.firstElementChild?.children ?? []) as HTMLElement[];
    anchor.start(box, startIndex < 0 ? undefined : elements[startIndex - from], headroom);
    const view = isWhole && anchor.settle(box, elements, followsEnd);
    if (!view) return;
    const [first, last] = [rows[view.first], rows[view.last]];
    if (first && last) onView(first, last, view.isAtEnd);
  });

  useLayoutEffect(() => settle());

  useEffect(() => {
    const box = boxRef.current;
    if (!box) return;
    const onChange = (): void => settle();
    const resizes = new ResizeObserver(onChange);
    for (const element of [box, ...Array.from(box.children)]) resizes.observe(element);
    box.addEventListener('scroll', onChange, { passive: true });
    return () => {
      resizes.disconnect();
      box.removeEventListener('scroll', onChange);
    };
  }, []);

  return (
    <div ref={boxRef} data-testid={testID} tabIndex={0} style={BOX}>
      <div>
        {(isWhole ? rows : rows.slice(from, from + FIRST_FRAME.rows)).map((row) => (
          <div key={keyOf(row)} style={ROW}>
            {renderRow(row)}
          </div>
        ))}
      </div>
      <div>{footer}</div>
    </div>
  );
}
