import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { FloatingButton } from '../FloatingButton';
import { Blank, type BlankProps } from './Blank';
import { itemsOf, PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends Omit<PagedListProps<Item>, 'empty'> {
  empty: BlankProps;
  /** The form that adds to the feed. Its button floats over a list, and stands under the words of an empty one. */
  create?: { label: string; href: Href };
}

/** A list of what members write, which is refetched whenever its screen is shown again. */
export function CommunityList<Item extends { id: string }>({ empty, create, ...list }: Props<Item>): ReactElement {
  useRefetchOnReturn(list.query);
  const button = create && { label: create.label, onPress: () => router.push(create.href) };
  return (
    <>
      <PagedList {...list} empty={<Blank action={button && { ...button, needsServer: true }} {...empty} />} />
      {button && itemsOf(list)?.length !== 0 && <FloatingButton {...button} />}
    </>
  );
}
