import type { UseQueryResult } from '@tanstack/react-query';
import { use, type ReactElement, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { messageOf, NetworkError } from '@/services/api';
import { isWithheld, queryClient } from '@/services/query-client';
import { GoBackContext } from '../layout/go-back';
import { Blank } from './Blank';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface Query<Data> extends Pick<UseQueryResult<Data>, 'error' | 'isPaused'> {
  data: Data | undefined;
  refetch(): unknown;
}

/** A query's data, unless the server has since said that the member may not have it. */
export function shownData<Data>({ data, error }: Query<Data>): Data | undefined {
  return isWithheld(error) ? undefined : data;
}

/** Retrying also refetches the screen's other failed queries, such as a count. */
function retry(query: Query<unknown>): void {
  query.refetch();
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );
}

interface WaitingProps {
  query: Query<unknown>;
  bare?: boolean;
  skeleton?: SkeletonShape;
}

/** Why a query has nothing to show: it is loading, offline, failed or refused. */
export function Waiting({ query, bare, skeleton }: WaitingProps): ReactElement {
  const t = useStrings(commonStrings);
  const goBack = use(GoBackContext);
  const { error, isPaused } = query;
  if (isWithheld(error))
    return <Blank icon="eye-off-outline" title={messageOf(error)} action={{ label: t('back'), onPress: goBack }} />;
  if (!error && !isPaused) return <Skeleton bare={bare} shape={skeleton} />;
  return (
    <Blank
      icon={!error || error instanceof NetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={error ? messageOf(error) : t('unreachable')}
      action={isPaused ? undefined : { label: t('retry'), onPress: () => retry(query) }}
    />
  );
}

/** Renders a query's data, or why there is none. */
export function Loaded<Data>({
  query,
  skeleton,
  children,
}: {
  query: Query<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = shownData(query);
  return data === undefined ? <Waiting query={query} skeleton={skeleton} /> : children(data);
}
