import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/styles';
import { TINTS, type Tint } from '@/theme/tints';
import { Touchable } from './Touchable';

interface Props {
  onPress?: () => void;
  /** A fill in place of the outline. */
  tint?: Tint;
  /** Runs from edge to edge across the top. */
  picture?: ReactNode;
  children: ReactNode;
}

/** A box for the one thing on a screen that should stand out. Lists use `HairlineRow`. */
export function Card({ onPress, tint, picture, children }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const fill = tint && palette[TINTS[tint][1]];
  const style = [styles.card, !!fill && { backgroundColor: fill, borderColor: fill }];
  const content = (
    <>
      {!!picture && <View style={styles.picture}>{picture}</View>}
      {children}
    </>
  );
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  picture: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: corner.large - 1,
    borderTopRightRadius: corner.large - 1,
  },
}));
