import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Scene } from './Scene.web';

interface Props {
  children: ReactNode;
  tabBar(props: { state: NavigationState; navigation: NavigationHelpers<ParamListBase> }): ReactNode;
}

/** The phone's tab navigator would add a tenth to the first download, for headers and animations that we do not use. */
function TabNavigator({ children, tabBar }: Props): ReactElement {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const current = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  return (
    <NavigationContent>
      <div style={{ flex: 1, position: 'relative' }}>
        {state.routes.map(({ key }) => (
          <Scene key={key} isShown={key === current}>
            {visited.includes(key) && descriptors[key]?.render()}
          </Scene>
        ))}
      </div>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const Tabs = createNavigatorFactory(TabNavigator)();
