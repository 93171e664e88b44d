import type { MemberCard } from '@hanin/contract/members';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

interface Props {
  text: string;
  /** Left out for the viewer's own message. */
  from?: MemberCard | null;
  /** The time, or the state of sending. */
  aside: ReactNode;
}

export function Bubble({ text, from, aside }: Props): ReactElement {
  const styles = useStyles();
  const nameOf = useNameOf();
  const isOwn = from === undefined;
  return (
    <View style={styles.row}>
      {!isOwn && <Avatar member={from} size={32} />}
      <Column fill>
        {!isOwn && (
          <Text as="caption" tone="muted">
            {nameOf(from)}
          </Text>
        )}
        <View style={[styles.line, isOwn && styles.ownLine]}>
          <View style={[styles.bubble, isOwn && styles.ownBubble]}>
            <Text tone={isOwn ? 'onAccent' : 'text'}>{text}</Text>
          </View>
          {aside}
        </View>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.warm,
  },
  ownBubble: { backgroundColor: palette.accent },
}));
