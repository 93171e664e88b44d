import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTotalUnread } from '@/features/chat/rooms';
import { defineStrings, useStrings } from '@/i18n/strings';
import { TAB_SCREENS } from '@/navigation/addresses';
import { playSelectionHaptic } from '@/services/haptics';
import { READING_WIDTH, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { sceneLayout } from './scenes';
import { componentOf } from './screen-components';

const strings = defineStrings({
  Home: ['홈', 'Home'],
  Community: ['커뮤니티', 'Community'],
  Meetups: ['모임', 'Meetups'],
  Chats: ['채팅', 'Chats'],
  OwnProfile: ['프로필', 'Profile'],
  unread: ['{label}, 안 읽은 메시지 {count}개', '{label}, {count} unread'],
});

const ICONS = {
  Home: 'home',
  Meetups: 'people',
  Community: 'newspaper',
  Chats: 'chatbubbles',
  OwnProfile: 'person',
} as const;

const Tabs = createBottomTabNavigator();

function SectionBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const unread = useTotalUnread();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_SCREENS.map((name) => {
          const icon = ICONS[name];
          const isActive = state.routes[state.index]?.name === name;
          const count = name === 'Chats' ? unread : 0;
          const tone = isActive ? 'accentStrong' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={count > 0 ? t('unread', { label: t(name), count }) : t(name)}
              style={styles.tab}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(name);
              }}
            >
              {isActive && <View style={styles.line} />}
              <Icon name={isActive ? icon : `${icon}-outline`} size={23} tone={tone} />
              <Text
                as={isActive ? 'kicker' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {t(name)}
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
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={(props) => <SectionBar {...props} />}
    >
      {TAB_SCREENS.map((name) => (
        <Tabs.Screen key={name} name={name} getComponent={() => componentOf(name)} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10, paddingBottom: spacing.sm, gap: 2 },
  label: { fontSize: 11, letterSpacing: -0.2 },
  line: { position: 'absolute', top: -1, width: 42, height: 2, backgroundColor: palette.accent },
  badge: { position: 'absolute', top: 4, left: '55%' },
}));
