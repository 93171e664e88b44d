import { homeRoutes, type Home as HomeData } from '@hanin/contract/home';
import type { Standing } from '@hanin/contract/members';
import type { Trip } from '@hanin/contract/plans';
import { useState, type ComponentType, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/state/Loaded';
import { EmailPrompt } from '@/features/auth/EmailPrompt';
import { Articles, HousingAndJobs, NewPosts, UrgentPosts } from '@/features/home/CommunitySections';
import { MyMeetups, TodayMeetups, UpcomingMeetups } from '@/features/home/MeetupSections';
import { Advice, Arrival, Checklist } from '@/features/home/PlannerSections';
import { PlansCard } from '@/features/home/PlansCard';
import { GuideInvitation, PeerQuestions, WaitingQuestions } from '@/features/home/QuestionSections';
import { CountryQuestions, FirstMeetup, NearbyMeetups } from '@/features/home/QuietCity';
import { CompanionPosts, LoungeLink } from '@/features/home/TravellerSections';
import { TripOffer } from '@/features/home/TripOffer';
import { useMe } from '@/features/members/me';
import { Bell } from '@/features/notifications/Bell';
import { RegionSwitcher } from '@/features/regions/RegionSwitcher';
import { useSwitchRegion } from '@/features/regions/switching';
import { AfterSession } from '@/features/trust/AfterSession';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { useAfterFirstFrame } from '@/lib/useAfterFirstFrame';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { push } from '@/navigation/navigate';
import { refreshResources } from '@/services/query-client';
import { spacing } from '@/theme/metrics';

/** Each audience's front page, top to bottom. A section with nothing to show draws nothing. */
const SECTIONS: Record<Standing, ComponentType<{ home: HomeData }>[]> = {
  resident: [
    MyMeetups,
    FirstMeetup,
    TodayMeetups,
    UpcomingMeetups,
    NearbyMeetups,
    WaitingQuestions,
    CountryQuestions,
    NewPosts,
    Articles,
    GuideInvitation,
  ],
  traveller: [
    CompanionPosts,
    MyMeetups,
    TodayMeetups,
    UpcomingMeetups,
    LoungeLink,
    FirstMeetup,
    NearbyMeetups,
    PeerQuestions,
    NewPosts,
    Articles,
    WaitingQuestions,
    CountryQuestions,
  ],
  planning: [
    Checklist,
    Advice,
    HousingAndJobs,
    PeerQuestions,
    Arrival,
    ({ home }) => home.stay && <CompanionPosts home={home} />,
    MyMeetups,
    TodayMeetups,
    UpcomingMeetups,
    LoungeLink,
    NearbyMeetups,
    Articles,
    NewPosts,
    WaitingQuestions,
    CountryQuestions,
  ],
};

/** The first frame has only this many sections, which fill the screen wherever there is much to draw. */
const FIRST_SECTIONS = 4;

function Sections({ home }: { home: HomeData }): ReactElement[] {
  const shown = SECTIONS[home.standing].slice(0, useAfterFirstFrame() ? undefined : FIRST_SECTIONS);
  return shown.map((Part, index) => <Part key={index} home={home} />);
}

export function Home(): ReactElement {
  const { currentRegionId: regionId, trips } = useMe();
  const switchTo = useSwitchRegion();
  const [pickedTripId, setPickedTripId] = useState<string>();
  // The server takes the next trip to the city by itself, so only a later one has to be named.
  const laterTrips = trips.filter((trip) => trip.regionId === regionId).slice(1);
  const tripId = laterTrips.find(({ id }) => id === pickedTripId)?.id;
  const query = useApi(homeRoutes.read, { query: { regionId, tripId } });
  const { refetch } = query;
  const [isPulled, setPulled] = useState(false);
  useRefetchOnReturn(query);

  function pull(): void {
    setPulled(true);
    void refreshResources(['me', 'destinations']);
    void refetch().finally(() => setPulled(false));
  }

  function pickTrip(trip: Trip): void {
    setPickedTripId(trip.id);
    switchTo(trip.regionId);
  }

  const actions = (
    <>
      <IconButton icon="search-outline" label={useStrings(commonStrings)('search')} onPress={() => push('Search')} />
      <Bell />
    </>
  );
  return (
    <Screen header={<PageHeader title={<RegionSwitcher />} actions={actions} />}>
      <Loaded query={query}>
        {(home) => (
          <ScrollView
            key={regionId}
            contentContainerStyle={styles.page}
            refreshControl={<RefreshControl refreshing={isPulled && !query.isPaused} onRefresh={pull} />}
          >
            <UrgentPosts home={home} />
            <TripOffer />
            <PlansCard home={home} onPickTrip={pickTrip} />
            <EmailPrompt />
            <AfterSession />
            <Sections home={home} />
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.block, gap: spacing.lg },
});
