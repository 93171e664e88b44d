// FlashList moves recycled rows without reordering them in the page, and the Tab key follows the page's order.
export { FlatList as VirtualList } from 'react-native';
