import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={26} tone="accent" />
      </View>
      <Text as="label" center>
        {title}
      </Text>
      {!!hint && (
        <Text as="detail" tone="muted" center>
          {hint}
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

const useStyles = themedStyles((palette) => ({
  box: { alignItems: 'center', padding: space.section, gap: space.xs },
  disc: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.pill, backgroundColor: palette.accentSoft },
  action: { marginTop: space.md },
}));
