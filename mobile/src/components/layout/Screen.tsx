import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Overlays } from '../overlays/Overlays';
import { OfflineBanner } from '../state/OfflineBanner';
import { AboveKeyboard, FieldScroller } from './Keyboard';
import { PaneContext } from './pane';

/** A banner about the member's account, which every screen shows under its header. */
export const AccountBannerContext = createContext<ReactNode>(null);

/** The tab bar keeps clear of the phone's home bar, so a screen above it need not. */
export const HasTabBarContext = createContext(false);

interface Props {
  header?: ReactNode;
  /** Stays under the content and above the keyboard, such as a `BottomBar`. */
  footer?: ReactNode;
  isForm?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, reading width, offline banner, toasts and dialogs. */
export function Screen({ header, footer, isForm, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(HasTabBarContext);
  const fillsPane = use(PaneContext) !== 'whole' && !isForm;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      <AboveKeyboard>
        <View style={[styles.column, !fillsPane && styles.narrow]}>
          {header}
          <OfflineBanner isForm={isForm} />
          {use(AccountBannerContext)}
          <View style={styles.content}>
            {children}
            {/* Each screen hosts its own, because iOS draws a modal screen over anything at the root. */}
            {isFocused && <Overlays />}
          </View>
          {footer}
        </View>
      </AboveKeyboard>
    </View>
  );
}

/** Scrolling content within the gutter. */
export function Body({ children }: { children: ReactNode }): ReactElement {
  return (
    <FieldScroller keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().body}>
      {children}
    </FieldScroller>
  );
}

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().bottomBar}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: READING_WIDTH },
  content: { flex: 1 },
  body: { flexGrow: 1, padding: spacing.gutter, paddingBottom: spacing.block, gap: spacing.lg },
  bottomBar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
