import {
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

/** How many rows the first frame has, how many each later step adds, and how many are drawn without any scrolling. */
const ROWS = { first: 8, step: 2, unasked: 40 };
/** More is drawn or fetched once the end is less than two screens away. */
const NEAR_END = '0px 0px 200% 0px';

const BOX: CSSProperties = { flex: '1 1 0', overflow: 'hidden auto', willChange: 'scroll-position' };
/** The browser lays out and paints each row on its own. The margin leaves room for a pressed row's tint. */
const ROW: CSSProperties = { contain: 'content', overflowClipMargin: '20px' };

/** The part of FlashList's props that a browser has a use for. */
interface Props<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(row: { item: Item; index: number }): ReactElement;
  ListHeaderComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
  onEndReached?(): void;
}

/**
 * Adds rows a few at a time as they come near, and then leaves them in the page, where scrolling costs nothing.
 * FlatList draws rows again and again on the way, and FlashList recycles them out of the order that the Tab key follows.
 * The list takes the focus itself, so that rows without controls can be scrolled with the arrow keys.
 */
export function VirtualList<Item>(props: Props<Item>): ReactElement {
  const { data, keyExtractor, renderItem, contentContainerStyle, onEndReached } = props;
  const box = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const [limit, setLimit] = useState(ROWS.first);

  const onMeasured = useEffectEvent((isNearEnd: boolean) => {
    if (limit <= data.length && (isNearEnd || limit < ROWS.unasked)) startTransition(() => setLimit(limit + ROWS.step));
    else if (isNearEnd) onEndReached?.();
  });

  // A new observer reports at once, so each step leads to the next.
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => onMeasured(!!entries.at(-1)?.isIntersecting), {
      root: box.current,
      rootMargin: NEAR_END,
    });
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, [limit, data]);

  return (
    <div ref={box} tabIndex={0} style={BOX}>
      <View style={contentContainerStyle}>
        {props.ListHeaderComponent}
        {data.length === 0 && props.ListEmptyComponent}
        <div>
          {data.slice(0, limit).map((item, index) => (
            <div key={keyExtractor(item)} style={ROW}>
              {renderItem({ item, index })}
            </div>
          ))}
        </div>
        {limit > data.length && props.ListFooterComponent}
        <div ref={end} />
      </View>
    </div>
  );
}
