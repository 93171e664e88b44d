import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/**
 * FlashList moves recycled rows without reordering them in the page, and the Tab key follows the page's order.
 * The list takes the focus itself, so that rows without controls can be scrolled with the arrow keys.
 */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList tabIndex={0} {...props} />;
}
