import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { endSession } from '@/services/session';
import { tourOf } from '../../e2e/support/tour';
import { launchApp, sampleMember } from './app';

test('every route renders its content on the real server', async () => {
  const stops = await tourOf('app', async (name) => (await sampleMember(name)).call);
  for (const as of new Set(stops.map((stop) => stop.as))) {
    const app = await launchApp(as && (await sampleMember(as)).token, as ? '/' : '/welcome');
    await screen.findAllByRole('heading');
    for (const { href } of stops.filter((stop) => stop.as === as)) {
      await act(async () => router.push(href));
      await waitFor(() => expect(screen.queryAllByLabelText('불러오는 중')).toHaveLength(0));
      // The error boundary's words would show here in place of a screen that threw.
      expect([href, screen.queryAllByText(/문제가 생겼어요/).length]).toEqual([href, 0]);
      expect(screen.getAllByText(/[가-힣]/).length).toBeGreaterThan(0);
      if (router.canGoBack()) await act(async () => router.back());
    }
    app.unmount();
    await endSession({ forget: true });
  }
});
