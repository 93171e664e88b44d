import { hueOf, inksFor } from '@hanin/contract/drawings/inks';
import type { MemberCard } from '@hanin/contract/members';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Photo } from '@/features/media/Photo';
import { corner } from '@/theme/metrics';
import { themedStyles, useScheme } from '@/theme/styles';

type Face = Pick<MemberCard, 'nickname' | 'photoUrl'>;

/** A member's photo, or their initial on one of seven tints, which follows from the nickname. */
export function Avatar({ member, size = 40 }: { member: Face | null; size?: number }): ReactElement {
  const styles = useStyles();
  const hue = hueOf(member?.nickname ?? '');
  const day = inksFor(hue, 'light');
  const [color, backgroundColor] = useScheme() === 'dark' ? [day.sky, inksFor(hue, 'dark').far] : [day.near, day.sky];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, !!member?.nickname && { backgroundColor }]}>
      {member?.photoUrl ? (
        <Photo url={member.photoUrl} thumbnail style={StyleSheet.absoluteFill} />
      ) : member?.nickname ? (
        <Text as="kicker" allowFontScaling={false} style={{ color, fontSize: size * 0.42, lineHeight: size * 0.7 }}>
          {excerpt(member.nickname, 1).replace('…', '')}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} tone="muted" />
      )}
    </View>
  );
}

interface FacesProps {
  members: readonly Face[];
  size?: number;
  max?: number;
}

/** A few overlapping avatars. They are decoration, so the words beside them should give the count. */
export function Faces({ members, size = 22, max = 3 }: FacesProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.faces}>
      {members.slice(0, max).map((member, index) => (
        <View key={index} style={[styles.rim, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.round,
    backgroundColor: palette.sunken,
  },
  faces: { flexDirection: 'row' },
  rim: { padding: 1.5, borderRadius: corner.round, backgroundColor: palette.page },
}));
