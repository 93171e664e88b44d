import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  size?: number;
  danger?: boolean;
}

export function IconDisc({ name, size = 36, danger }: Props): ReactElement {
  const backgroundColor = usePalette()[danger ? 'dangerFill' : 'accentFill'];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size / 2)} tone={danger ? 'danger' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
});
