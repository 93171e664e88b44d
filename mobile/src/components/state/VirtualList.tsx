import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** New items at the top of a feed are meant to be seen, so the list does not hold its place. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
