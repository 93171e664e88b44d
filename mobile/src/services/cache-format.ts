import { memberRoutes, type Me } from '@hanin/contract/members';
import { regionRoutes } from '@hanin/contract/regions';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** Raise this when a screen starts to need a field that the answers saved so far lack. */
const CACHE_FORMAT = 3;

/** Saved with the offline cache. It includes the app's version, in case a release forgets to raise the format. */
export const CACHE_VERSION = `${Constants.expoConfig?.version}/${CACHE_FORMAT}`;

/** The fields that `Me` had in version 1.0.0. */
type FirstAccountFields =
  | 'id'
  | 'nickname'
  | 'photoUrl'
  | 'standing'
  | 'participationScore'
  | 'hostingScore'
  | 'ratingAvg'
  | 'ratingCount'
  | 'bio'
  | 'homeRegionId'
  | 'currentRegionId'
  | 'status'
  | 'role'
  | 'badges'
  | 'createdAt'
  | 'homeSince'
  | 'newInTown'
  | 'email'
  | 'birthDate'
  | 'language'
  | 'hasPassword'
  | 'accountState'
  | 'suspendedUntil'
  | 'trip'
  | 'moveMonth'
  | 'recentRegionIds'
  | 'homeLockedUntil';

/** Each field that `Me` has gained since then needs a value here, which it holds until the server answers. */
const NEW_ACCOUNT_FIELDS: Omit<Me, FirstAccountFields> = {
  // No stored profile has version 0, so an edit form fetches the real one before it saves.
  version: 0,
  emailConfirmed: false,
  gender: null,
  genderLockedUntil: null,
  trips: [],
  pastTrips: [],
  destinations: [],
  showsTrip: false,
  publicRegionId: '',
};

function upgradeAnswer(path: unknown, answer: unknown): unknown {
  if (path === memberRoutes.me.path) return { ...NEW_ACCOUNT_FIELDS, ...(answer as object) };
  return path === regionRoutes.list.path ? answer : undefined;
}

/**
 * Drops the answers that another version saved, because screens would miss fields in them. The member's account and
 * the regions are kept, since the app cannot start offline without them.
 */
export function upgradeCache(saved: PersistedClient): PersistedClient {
  if (saved.buster === CACHE_VERSION) return saved;
  const queries = saved.clientState.queries.flatMap((query) => {
    const data = upgradeAnswer(query.queryKey[1], query.state.data);
    return data ? { ...query, state: { ...query.state, data, isInvalidated: true } } : [];
  });
  return { ...saved, buster: CACHE_VERSION, clientState: { mutations: [], queries } };
}
