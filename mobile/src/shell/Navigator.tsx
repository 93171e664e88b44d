import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { use, useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FIRST_SCREEN, mayOpen, type Viewer } from '@/navigation/access';
import {
  LINKING_CONFIG,
  STACK_SCREENS,
  stackFor,
  TABS_ROUTE,
  targetOf,
  type StackParams,
} from '@/navigation/addresses';
import { navigationRef, postponedTarget, startNavigating } from '@/navigation/navigate';
import { SCREENS } from '@/navigation/screens';
import { useMotionReduced } from '@/theme/motion';
import { DARK } from '@/theme/palette';
import { PaletteContext } from '@/theme/styles';
import { componentOf } from './screen-components';
import { SectionTabs } from './SectionTabs';
import { Stack } from './stack';

/** On a phone a form slides up as a modal, where a page is pushed from the side. */
const FORM: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** With reduced motion, pages and forms fade in where they are. */
const STILL: NativeStackNavigationOptions = { animation: 'fade' };

/** Keeps a browser's address bar and history in step with the stack. A phone's links arrive through `openLink`. */
function linkingFor(viewer: Viewer): LinkingOptions<StackParams> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: LINKING_CONFIG,
    getStateFromPath: (path) => stackFor(viewer, targetOf(path)),
  };
}

/** One stack of all the screens that the viewer may open. It is mounted afresh for each viewer. */
export function Navigator({ viewer }: { viewer: Viewer }): ReactElement {
  const palette = use(PaletteContext);
  const isMotionReduced = useMotionReduced();
  const [initialState] = useState(() => stackFor(viewer, postponedTarget() ?? [FIRST_SCREEN[viewer]]));
  useEffect(() => startNavigating(viewer), [viewer]);

  const theme = palette === DARK ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      linking={linkingFor(viewer)}
      documentTitle={{ enabled: false }}
      theme={{ ...theme, colors: { ...theme.colors, background: palette.page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {viewer === 'member' && <Stack.Screen name={TABS_ROUTE} component={SectionTabs} />}
        {STACK_SCREENS.filter((name) => mayOpen(viewer, name)).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => componentOf(name)}
            options={{ ...(SCREENS[name].kind === 'form' && FORM), ...(isMotionReduced && STILL) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
