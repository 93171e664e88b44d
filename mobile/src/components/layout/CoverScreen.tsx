import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { FieldScroller } from './Keyboard';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

/** How far the page scrolls before the cover's lower edge nears the bar, on the narrowest phone. */
const SOLID_FROM = 100;

interface Props {
  /** A `Cover` in its `hero` shape. */
  cover: ReactNode;
  /** Shows in the bar once the cover has scrolled away. */
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling page that opens with a picture from edge to edge, under round buttons. */
export function CoverScreen({ cover, title, actions, footer, children }: Props): ReactElement {
  const [isPastCover, setPastCover] = useState(false);
  return (
    <Screen footer={footer}>
      <View style={styles.bar}>
        <TitleBar overPicture={!isPastCover} title={isPastCover ? title : undefined} actions={actions} />
      </View>
      <FieldScroller
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPastCover(nativeEvent.contentOffset.y > SOLID_FROM)}
      >
        {cover}
        <View style={styles.body}>{children}</View>
      </FieldScroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  body: { padding: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.block, gap: spacing.lg },
});
