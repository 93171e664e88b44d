import { expect, test } from '@jest/globals';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Waiting } from '@/components/state/Loaded';
import { currentTarget, goBack } from '@/navigation/navigate';
import { SCREENS } from '@/navigation/screens';
import { componentOf } from '@/screens/deferred';
import { endSignIn } from '@/services/sign-in';
import { tourOf } from '../../e2e/support/tour';
import { launchApp, sampleMember, visit } from './app';

function describeStop(stop) {
  const drawn = screen.UNSAFE_queryByType(componentOf(stop.screen));
  return {
    address: stop.href,
    inFront: currentTarget()?.[0],
    hasText: !!drawn && within(drawn).queryAllByText(/\S/).length > 0,
    // `Waiting` stands in for data that is still loading, has failed or was refused.
    lacksData: !!drawn && within(drawn).UNSAFE_queryAllByType(Waiting).length > 0,
  };
}

test('every address shows its own screen, with its data from the real server', async () => {
  const stops = await tourOf(SCREENS, async (name) => (await sampleMember(name)).call);
  for (const as of new Set(stops.map((stop) => stop.as))) {
    const app = await launchApp(as && (await sampleMember(as)).token);
    await screen.findAllByRole('heading');
    for (const stop of stops.filter((each) => each.as === as)) {
      await visit(stop.href);
      await waitFor(() =>
        expect(describeStop(stop)).toEqual({
          address: stop.href,
          inFront: stop.screen,
          hasText: true,
          lacksData: false,
        }),
      );
      await act(async () => goBack());
    }
    app.unmount();
    await endSignIn({ forget: true });
  }
});
