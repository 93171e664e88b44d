import { homeRoutes, type Home as HomeData } from '@hanin/contract/home';
import type { Standing } from '@hanin/contract/members';
import { useState, type ComponentType, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Loaded } from '@/components/state/Loaded';
import { EmailPrompt } from '@/features/auth/EmailPrompt';
import { Articles, HousingAndJobs, NewPosts, UrgentPosts } from '@/features/home/CommunitySections';
import { MyMeetups, NearbyRegions, TodayMeetups, UpcomingMeetups } from '@/features/home/MeetupSections';
import { BackToPlanning, FirstQuestion } from '@/features/home/PlannerPrompts';
import { FirstStep, GuideInvitation } from '@/features/home/Prompts';
import { MovingAdvice, PeerQuestions, WaitingQuestions } from '@/features/home/QuestionSections';
import { TravellerLinks, TripOver } from '@/features/home/TravellerPrompts';
import { WhereaboutsLine } from '@/features/home/WhereaboutsLine';
import { useMe } from '@/features/members/me';
import { Bell } from '@/features/notifications/Bell';
import { RegionSwitcher } from '@/features/regions/RegionSwitcher';
import { AfterSession } from '@/features/trust/AfterSession';
import { useApi } from '@/lib/queries';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { spacing } from '@/theme/metrics';

/** Each audience's front page, top to bottom. A section with nothing to show draws nothing. */
const SECTIONS: Record<Standing, ComponentType<{ home: HomeData }>[]> = {
  resident: [
    BackToPlanning,
    MyMeetups,
    TodayMeetups,
    FirstStep,
    WaitingQuestions,
    NewPosts,
    UpcomingMeetups,
    Articles,
    NearbyRegions,
    GuideInvitation,
  ],
  traveller: [
    MyMeetups,
    TodayMeetups,
    UpcomingMeetups,
    FirstStep,
    TravellerLinks,
    PeerQuestions,
    NewPosts,
    Articles,
    WaitingQuestions,
    NearbyRegions,
  ],
  planning: [
    FirstQuestion,
    MovingAdvice,
    PeerQuestions,
    HousingAndJobs,
    MyMeetups,
    TodayMeetups,
    UpcomingMeetups,
    Articles,
    NewPosts,
    WaitingQuestions,
    NearbyRegions,
  ],
};

export function Home(): ReactElement {
  const regionId = useMe().currentRegionId;
  const query = useApi(homeRoutes.read, { query: { regionId } });
  const { refetch } = query;
  const [isPulled, setPulled] = useState(false);
  useRefetchOnReturn(query);

  function pull(): void {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return (
    <Screen header={<PageHeader title={<RegionSwitcher />} below={<WhereaboutsLine />} actions={<Bell />} />}>
      <Loaded query={query}>
        {(home) => (
          <ScrollView
            key={regionId}
            contentContainerStyle={styles.page}
            refreshControl={<RefreshControl refreshing={isPulled && !query.isPaused} onRefresh={pull} />}
          >
            <UrgentPosts home={home} />
            <EmailPrompt />
            <TripOver />
            <AfterSession />
            {SECTIONS[home.standing].map((Part, index) => (
              <Part key={index} home={home} />
            ))}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.gutter, paddingBottom: spacing.block, gap: spacing.gutter },
});
