import type { ReactElement } from 'react';
import { Screen } from '../layout/Screen';
import { TitleBar } from '../layout/TitleBar';
import { Waiting, type Query } from './Loaded';
import { ServerPageOr } from './ServerPage';
import type { SkeletonShape } from './Skeleton';

interface Props {
  query: Query<unknown>;
  title?: string;
  modal?: boolean;
  /** For a place where there may be nothing to go back to. */
  withoutBar?: boolean;
  skeleton?: SkeletonShape;
}

/** Stands in for a screen that cannot be drawn without the query's data. */
export function PendingScreen({ query, skeleton = 'page', withoutBar, ...bar }: Props): ReactElement {
  const screen = (
    <Screen header={!withoutBar && <TitleBar {...bar} />}>
      <Waiting query={query} skeleton={skeleton} />
    </Screen>
  );
  return query.error || query.isPaused ? screen : <ServerPageOr>{screen}</ServerPageOr>;
}
