import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import type { ScrollerProps } from './scroller-props';

const VIEWABILITY = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 3 };
/** The share of the list's height within which the end counts as in view. */
const NEAR_END = 0.1;

export function Scroller<Row>(props: ScrollerProps<Row>): ReactElement {
  const { testID, rows, keyOf, renderRow, headroom, followsEnd, footer, onView } = props;
  const [startIndex] = useState(props.startIndex);
  return (
    <FlashList
      testID={testID}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={footer}
      initialScrollIndex={startIndex < 0 ? undefined : startIndex}
      initialScrollIndexParams={{ viewOffset: -headroom }}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: startIndex < 0,
        autoscrollToBottomThreshold: followsEnd ? NEAR_END : undefined,
      }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) => {
        const [first, last] = [viewableItems[0], viewableItems.at(-1)];
        if (first?.item && last?.item) onView(first.item, last.item, last.index === rows.length - 1);
      }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
