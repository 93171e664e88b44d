import type { ReactElement } from 'react';
import { Screen } from '../layout/Screen';
import { TitleBar } from '../layout/TitleBar';
import { Waiting, type Query } from './Loaded';
import type { SkeletonShape } from './Skeleton';

interface Props {
  query: Query<unknown>;
  title?: string;
  modal?: boolean;
  skeleton?: SkeletonShape;
}

/** Stands in for a screen that cannot be drawn without the query's data. */
export function PendingScreen({ query, skeleton = 'page', ...bar }: Props): ReactElement {
  return (
    <Screen header={<TitleBar {...bar} />}>
      <Waiting query={query} skeleton={skeleton} />
    </Screen>
  );
}
