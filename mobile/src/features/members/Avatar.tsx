import type { MemberCard } from '@hanin/contract/members';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Photo } from '@/features/media/Photo';
import { corner } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

export function Avatar({
  member,
  size = 40,
}: {
  member: Pick<MemberCard, 'nickname' | 'photoUrl'> | null;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {member?.photoUrl ? (
        <Photo url={member.photoUrl} thumbnail style={StyleSheet.absoluteFill} />
      ) : member?.nickname ? (
        <Text
          as="kicker"
          tone="accentStrong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {excerpt(member.nickname, 1).replace('…', '')}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} tone="muted" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.round,
    backgroundColor: palette.accentFill,
  },
}));
