import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { goBack } from '@/navigation/go-back';
import { messageOf } from '@/services/api';
import { isWithheld } from '@/services/query-client';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type Query<Data> = Pick<UseQueryResult<Data>, 'error' | 'isPaused'> & { data: Data | undefined; refetch(): unknown };

/** A query's data, unless the server has since said that the member may not have it. */
export function shownData<Data>({ data, error }: Query<Data>): Data | undefined {
  return isWithheld(error) ? undefined : data;
}

/** Renders a query's data, or its loading, offline or failed state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const t = useStrings(commonStrings);
  const data = shownData(query);
  if (data !== undefined) return children(data);
  if (isWithheld(query.error))
    return (
      <EmptyState
        icon="eye-off-outline"
        title={messageOf(query.error)}
        action={{ label: t('back'), onPress: goBack }}
      />
    );
  if (!query.error && !query.isPaused) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={query.error ? messageOf(query.error) : t('unreachable')}
      action={query.isPaused ? undefined : { label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}
