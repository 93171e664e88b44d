import type { ReactElement } from 'react';
import { Sheet } from '../overlays/Sheet';
import { Waiting, type Query } from './Loaded';

interface Props {
  title: string;
  query: Query<unknown>;
  onClose: () => void;
}

/** Stands in for a sheet that cannot be drawn without the query's data. */
export function PendingSheet({ query, ...sheet }: Props): ReactElement {
  return (
    <Sheet tall {...sheet}>
      <Waiting query={query} />
    </Sheet>
  );
}
