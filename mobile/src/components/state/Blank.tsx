import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

export interface BlankProps {
  icon: IconName;
  title: string;
  /** What to do next. Left out, it is whatever follows the title's first sentence. */
  hint?: string;
  action?: ButtonProps;
}

export function Blank({ icon, title, hint, action }: BlankProps): ReactElement {
  const [headline, ...rest] = title.split('. ');
  const advice = hint ?? rest.join('. ');
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <IconDisc name={icon} size={56} />
      </View>
      <Text as="label" center>
        {hint ? title : headline}
      </Text>
      {!!advice && (
        <Text as="detail" tone="muted" center>
          {advice}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button kind="outline" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: spacing.block, gap: spacing.xs },
  disc: { marginBottom: spacing.sm },
  action: { marginTop: spacing.md, maxWidth: '100%' },
});
