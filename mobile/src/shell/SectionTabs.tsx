import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { HasTabBarContext } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { TAB_SCREENS } from '@/navigation/addresses';
import { playSelectionHaptic } from '@/services/haptics';
import { READING_WIDTH, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { componentOf } from './screen-components';
import { useSections } from './sections';
import { useHasSideRail } from './stack';
import { Tabs } from './tabs';

function SectionBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sections = useSections(state.routes[state.index]?.name);
  if (useHasSideRail()) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {sections.map(({ name, label, spokenLabel, icon, isActive, count }) => {
          const tone = isActive ? 'accentStrong' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={spokenLabel}
              style={styles.tab}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(name);
              }}
            >
              {isActive && <View style={styles.line} />}
              <Icon name={icon} size={23} tone={tone} />
              <Text
                as={isActive ? 'kicker' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
              <CountBadge count={count} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function SectionTabs(): ReactElement {
  return (
    <HasTabBarContext value>
      {' '}
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <SectionBar {...props} />}>
        {TAB_SCREENS.map((name) => (
          <Tabs.Screen key={name} name={name} getComponent={() => componentOf(name)} />
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10, paddingBottom: spacing.sm, gap: 2 },
  label: { fontSize: 11, letterSpacing: -0.2 },
  line: { position: 'absolute', top: -1, left: 0, right: 0, height: 2, backgroundColor: palette.accentStrong },
  badge: { position: 'absolute', top: 4, left: '55%' },
}));
