import type { ReactElement } from 'react';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { FloatingButton } from '../FloatingButton';
import { Blank, type BlankProps } from './Blank';
import { itemsOf, PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends Omit<PagedListProps<Item>, 'empty'> {
  empty: BlankProps;
  /** The button that adds to the feed. It floats over the list, or stands under the message of an empty one. */
  create?: { label: string; onPress: () => void };
}

/** A list of what members write, which is refetched whenever its screen is shown again. */
export function CommunityList<Item extends { id: string }>({ empty, create, ...list }: Props<Item>): ReactElement {
  useRefetchOnReturn(list.query);
  return (
    <>
      <PagedList {...list} empty={<Blank action={create && { ...create, needsServer: true }} {...empty} />} />
      {create && itemsOf(list)?.length !== 0 && <FloatingButton {...create} />}
    </>
  );
}
