import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Waiting, type Query } from '@/components/state/Loaded';
import { isWithheld } from '@/services/query-client';
import { Unsent } from './Unsent';

/** A room that has not loaded, or is closed to the member. What they wrote for it is still theirs to discard. */
export function ClosedRoom({
  query,
  ...room
}: ComponentProps<typeof Unsent> & { query: Query<unknown> }): ReactElement {
  return (
    <Screen header={<TitleBar />}>
      <ScrollView>
        <Waiting query={query} />
        <Column inset>
          <Unsent {...room} isClosed={isWithheld(query.error)} />
        </Column>
      </ScrollView>
    </Screen>
  );
}
