import type { Resource } from '@hanin/contract/resources';
import { resourceOf, type Page, type Route, type RouteInput, type RouteOutput } from '@hanin/contract/route';
import {
  focusManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, messageOf } from '@/services/api';
import { playSuccessHaptic } from '@/services/haptics';
import { queryClient, refreshResources } from '@/services/query-client';
import { toast } from '@/services/toast';
import { afterFrame } from './after-frame';
import { showOptimistically, type CacheChange } from './optimistic';
import { readUntilItems } from './read-until-items';

const call = api as (route: Route, input: object) => Promise<never>;

/** A screen that has a saved copy draws it first, and asks for the fresh one straight after. */
async function load(
  route: Route,
  input: object,
  context: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
): Promise<never> {
  if (context.client.getQueryData(context.queryKey) !== undefined && focusManager.isFocused()) await afterFrame();
  return call(route, input);
}

/** A key starts with the route's resource, which is what the server names when something changes. */
export function keyOf<R extends Route>(route: R, input: RouteInput<R>): readonly unknown[] {
  return [resourceOf(route), route.path, input];
}

/** `meta.persist: false` keeps a result off the disk; `meta.constant` stops it being refetched after a reconnect. */
type Options<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'staleTime' | 'meta' | 'placeholderData' | 'gcTime'>;

function queryFor<R extends Route>(route: R, input: RouteInput<R>): UseQueryOptions<RouteOutput<R>> {
  return { queryKey: keyOf(route, input), queryFn: (context) => load(route, input, context) };
}

export function useApi<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: Options<RouteOutput<R>>,
): UseQueryResult<RouteOutput<R>> {
  return useQuery({ ...queryFor(route, input), ...options });
}

/** Starts a query before the screen that shows it is drawn. */
export function prefetch<R extends Route>(route: R, input: RouteInput<R>, options?: Options<RouteOutput<R>>): void {
  void queryClient.prefetchQuery({ ...queryFor(route, input), ...options });
}

/** Asks the server for the current copy, and gives it to the screens that show the same query too. */
export function fetchFresh<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
  return queryClient.fetchQuery({ queryKey: keyOf(route, input), queryFn: () => call(route, input), staleTime: 0 });
}

export type PagesQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;

/** A keyset-paged list, for `PagedList`. */
export function usePagedApi<R extends Route & { query: object }>(
  route: R,
  input: RouteInput<R>,
  options?: Pick<Options<unknown>, 'meta' | 'gcTime'> & { enabled?: boolean },
): PagesQuery<RouteOutput<R>> {
  return useInfiniteQuery({
    queryKey: [...keyOf(route, input), 'pages'],
    async queryFn({ pageParam, client, queryKey }): Promise<RouteOutput<R>> {
      const read = (cursor: string): Promise<never> =>
        load(route, { ...input, query: { ...(input as { query: object }).query, cursor } }, { client, queryKey });
      return readUntilItems(await read(pageParam), read);
    },
    initialPageParam: '',
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    ...options,
  });
}

/**
 * Describes a change to a route's cached answers, for `useAction`'s `optimistic`. It reaches every answer whose input
 * includes `input`, and every page of a list. `change` may be given an answer that already has the change in it, so
 * it should set values rather than toggle or add to them.
 */
export function changeCached<R extends Route>(
  route: R,
  input: Partial<RouteInput<R>>,
  change: (answer: RouteOutput<R>) => RouteOutput<R>,
): CacheChange {
  return {
    queryKey: keyOf(route, input as RouteInput<R>),
    apply(data, fullKey) {
      if (fullKey.at(-1) !== 'pages') return change(data as RouteOutput<R>);
      const list = data as InfiniteData<RouteOutput<R>>;
      return { ...list, pages: list.pages.map(change) };
    },
  };
}

interface ActionOptions<R extends Route> {
  /** Resources to refetch afterwards, besides the route's own. */
  refresh?: readonly Resource[];
  /** Changes to show at once, each made with `changeCached`. They are rolled back if the write fails. */
  optimistic?: (input: RouteInput<R>) => CacheChange[];
  onDone?: (result: RouteOutput<R>) => void;
}

/** Runs a write for a button. A failure shows as a toast. Whether it succeeds or fails, its data is refetched. */
export function useAction<R extends Route>(
  route: R,
  { refresh = [], optimistic, onDone }: ActionOptions<R> = {},
): UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> {
  return useMutation<RouteOutput<R>, Error, RouteInput<R>>({
    async mutationFn(input) {
      const finish = showOptimistically(optimistic?.(input) ?? []);
      const result = await call(route, input).catch((error: unknown) => {
        finish(false);
        throw error;
      });
      finish(true);
      return result;
    },
    onSuccess(result) {
      playSuccessHaptic();
      onDone?.(result);
    },
    onError: (error) => toast(messageOf(error)),
    onSettled: () => refreshResources([resourceOf(route), ...refresh]),
  });
}
