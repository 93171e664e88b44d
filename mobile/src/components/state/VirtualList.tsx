import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** New items at the top of a feed push the others down. FlashList would otherwise add them out of view. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
