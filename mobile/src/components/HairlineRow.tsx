import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** A `Cover`, `Avatar`, `DateTile` or `IconTile`. */
  start?: ReactNode;
  /** The small green line over the title. */
  kicker?: string;
  title?: string;
  /** Sets the title in the serif face, for the name of a meetup or an article. */
  serif?: boolean;
  detail?: string;
  /** Further lines under the detail. */
  children?: ReactNode;
  /** Stays outside the link, so it can hold controls of its own. */
  end?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Keeps `start` beside the first line of a tall row. */
  alignTop?: boolean;
  /** Leaves out the hairline, and packs the rows closer. */
  unlined?: boolean;
}

/** The row that lists are made of: a picture, a few lines of words and perhaps a control, on a hairline. */
export function HairlineRow({
  start,
  kicker,
  title,
  serif,
  detail,
  children,
  end,
  onPress,
  onLongPress,
  alignTop,
  unlined,
}: Props): ReactElement {
  const styles = useStyles();
  const mainStyle = [styles.main, alignTop && styles.top, unlined && styles.close];
  const content = (
    <>
      {start}
      <View style={styles.words}>
        {!!kicker && (
          <Text as="kicker" tone="accent">
            {kicker}
          </Text>
        )}
        {!!title && (
          <Text as={serif ? 'rowTitle' : 'label'} numberOfLines={onPress ? 3 : undefined}>
            {title}
          </Text>
        )}
        {!!detail && (
          <Text as="detail" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, !unlined && styles.lined]}>
      {onPress ? (
        <Touchable role="link" feedback="row" onPress={() => onPress()} onLongPress={onLongPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // When large text leaves the words less than their basis, the controls drop to a line of their own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  lined: { borderBottomWidth: 1, borderColor: palette.hairline },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  top: { alignItems: 'flex-start' },
  close: { paddingVertical: 6 },
  words: { flex: 1, minWidth: 0, gap: 1 },
  end: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
