import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { OpenItemContext, PaneContext, type Pane } from '@/components/layout/pane';
import { TABS_ROUTE } from '@/navigation/addresses';
import { listIn, screenOf } from '@/navigation/lists';
import { usePalette } from '@/theme/styles';
import { isWideNow, useIsWide } from '@/theme/window-width';
import { NothingOpen } from './NothingOpen';
import { Scene } from './Scene.web';
import { SideRail } from './SideRail';

export { useIsWide as useHasSideRail } from '@/theme/window-width';

const LIST_WIDTH = 380;
const FRAME: CSSProperties = { flex: 1, display: 'flex', width: '100%', maxWidth: 1360, alignSelf: 'center' };

/** A stack in which opening an item beside its list closes what was open there, so that screens do not pile up. */
const PaneRouter: typeof StackRouter = (options) => {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const list = isWideNow() ? listIn(state.routes) : undefined;
      const base =
        list && action.type === 'PUSH' && list.opens(action.payload.name)
          ? { ...state, index: list.index, routes: state.routes.slice(0, list.index + 1) }
          : state;
      return router.getStateForAction(base, action, config);
    },
  };
};

/**
 * Shows the stack's top screen. A wide window adds the side rail, and keeps the nearest list in view beside it.
 * The elements are the same at every width, so resizing the window loses nothing that was typed or scrolled.
 */
function PaneNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    object,
    Record<never, never>
  >(PaneRouter, props);
  const { hairline } = usePalette();
  const isWide = useIsWide();
  const [first] = state.routes;
  const list = isWide ? listIn(state.routes) : undefined;
  const beside = { left: LIST_WIDTH };
  const places: Record<Pane, CSSProperties> = {
    whole: {},
    list: { width: LIST_WIDTH - 1, borderRight: `1px solid ${hairline}` },
    detail: beside,
    overDetail: beside,
  };

  function paneOf(index: number, screen: string): Pane {
    if (!list || index < list.index) return 'whole';
    if (index === list.index) return 'list';
    return index === list.index + 1 && list.opens(screen) ? 'detail' : 'overDetail';
  }

  return (
    <NavigationContent>
      <div style={FRAME}>
        {isWide && first?.name === TABS_ROUTE && <SideRail active={screenOf(first)} />}
        <div style={{ flex: 1, position: 'relative' }}>
          {state.routes.map(({ key, name }, index) => {
            const pane = paneOf(index, name);
            return (
              <Scene key={key} isShown={index === state.index || pane === 'list'} style={places[pane]}>
                <PaneContext value={pane}>
                  <OpenItemContext value={pane === 'list' ? list?.openId : undefined}>
                    {descriptors[key]?.render()}
                  </OpenItemContext>
                </PaneContext>
              </Scene>
            );
          })}
          {list?.index === state.index && (
            <Scene isShown style={{ ...beside, justifyContent: 'center' }}>
              <NothingOpen list={list.name} />
            </Scene>
          )}
        </div>
      </div>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(PaneNavigator)();
