import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useSections } from './sections';

/** The tabs of a wide window. Unlike the tab bar, they stay in view on every screen. */
export function SideRail({ active }: { active: string }): ReactElement {
  const styles = useStyles();
  const sections = useSections(active);
  return (
    <View role="navigation" style={styles.rail}>
      <Text as="title" tone="accentStrong" style={styles.name}>
        {useStrings(commonStrings)('appName')}
      </Text>
      <Column role="tablist" gap="xs">
        {sections.map(({ name, label, spokenLabel, icon, isActive, count }) => {
          const tone = isActive ? 'accentStrong' : 'text';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={spokenLabel}
              feedback={isActive ? 'dim' : 'wash'}
              style={[styles.tab, isActive && styles.active]}
              onPress={() => push(name)}
            >
              <Icon name={icon} size={21} tone={tone} />
              <Text as={isActive ? 'label' : 'body'} tone={tone} fill>
                {label}
              </Text>
              <CountBadge count={count} />
            </Touchable>
          );
        })}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rail: { width: 200, padding: spacing.md, gap: spacing.sm, borderRightWidth: 1, borderColor: palette.hairline },
  name: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tab: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: corner.small,
  },
  active: { backgroundColor: palette.accentFill },
}));
